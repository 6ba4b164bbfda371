// Changes to the map's tags before the graph is built from them.
import type { OsmTags } from "../osmWriter";
import { closuresOf, closureTags } from "./closures";

const EXPRESSWAY_KMH = 70;
const KM_A_MILE = 1.609;

// Requests carry a day but no true hour, so the builder must see no rule that needs one.
const TIMED_ACCESS = /^(access|motor_vehicle|motorcar|hgv):conditional/;
const TIMED_TURN = /^(restriction:conditional|(hour|day)_(on|off))$/;

export const isTimedTurnRestriction = (tags: OsmTags) =>
  Object.keys(tags).some((key) => TIMED_TURN.test(key));

const speedKmh = (limit = "") => Number.parseFloat(limit) * (limit.endsWith("mph") ? KM_A_MILE : 1);

export function forbidsStopping({
  highway = "",
  tunnel = "no",
  motorroad,
  oneway,
  maxspeed,
}: Partial<OsmTags>) {
  const isExpressway =
    motorroad === "yes" ||
    (highway === "trunk" && oneway === "yes" && speedKmh(maxspeed) >= EXPRESSWAY_KMH);
  return tunnel !== "no" || isExpressway || /^(motorway|motorway_link|trunk_link)$/.test(highway);
}

/**
 * Every road where no vehicle may stop is marked as a tunnel, which costs nothing to drive and
 * which a stop can be kept out of. Valhalla's road classes won't do: it regrades ramps, and has
 * one class for an expressway and a high street.
 */
export function graphTags(tags: OsmTags): OsmTags {
  return {
    ...Object.fromEntries(Object.entries(tags).filter(([key]) => !TIMED_ACCESS.test(key))),
    ...closureTags(closuresOf(tags)),
    ...(forbidsStopping(tags) && { tunnel: "yes" }),
  };
}
