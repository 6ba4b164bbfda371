// An addr:interpolation line stands for the houses between its numbered nodes. They are kept as a
// range, since some countries' maps would otherwise hold millions of houses that were never built.
import { UNNAMED } from "../roads";
import { pointAtShare } from "../shapes";
import type { Address } from "./features";
import type { TaggedPoint } from "./readFeatures";
import { postcodeOf, streetOf, type Tags } from "./tags";

const STEPS: Record<string, number> = { all: 1, odd: 2, even: 2 };

export function interpolatedAddresses(tags: Tags, line: TaggedPoint[]): Address[] {
  const rule = tags["addr:interpolation"] ?? "";
  const step = STEPS[rule] ?? Number(rule);
  if (!Number.isInteger(step) || step < 1) return [];

  const numbered = line
    .map((node, at) => ({
      at,
      tags: node.tags,
      number: parseInt(node.tags?.["addr:housenumber"] ?? ""),
    }))
    .filter(({ number }) => Number.isSafeInteger(number));
  return numbered.flatMap((from, position) => {
    const to = numbered[position + 1];
    const shared = { ...tags, ...to?.tags, ...from.tags };
    const street = streetOf(shared);
    if (!to || !street || from.number === to.number) return [];
    const part = line.slice(from.at, to.at + 1).map(({ lat, lng }) => ({ lat, lng }));
    return {
      ...pointAtShare(part, 0.5),
      street,
      number: undefined,
      city: shared["addr:city"],
      postcode: postcodeOf(shared),
      streetId: UNNAMED,
      range: { first: from.number, last: to.number, step, line: part },
    };
  });
}
