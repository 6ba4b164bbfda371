import { interrupted } from "../support/processes";
import type { Tally } from "./suites";

/** A step that has no tests to count is one check, which fails by throwing. */
export type Steps = Record<string, () => Promise<Tally | void>>;

const describe = ({ passed, failed }: Tally) => `${passed} passed, ${failed} failed`;

async function attempt(step: Steps[string]): Promise<Tally> {
  try {
    return (await step()) ?? { passed: 1, failed: 0 };
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    return { passed: 0, failed: 1 };
  }
}

/** Runs the chosen steps, or all, past any failure, then prints a summary. Gives the exit code. */
export async function runSteps(steps: Steps, chosen: string[], print = console.log) {
  const names = Object.keys(steps);
  const unknown = chosen.find((name) => !names.includes(name));
  if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${names.join(" ")}`);

  const total = { passed: 0, failed: 0 };
  const summary = [];
  for (const [name, step] of Object.entries(steps)) {
    if (chosen.length > 0 && !chosen.includes(name)) continue;
    print(`\n=== ${name}`);
    const began = performance.now();
    const tally = await attempt(step);
    if (interrupted()) throw new Error(`Stopped during "${name}".`);
    const seconds = `${Math.round((performance.now() - began) / 1000)} s`;
    print(`=== ${name} took ${seconds}`);
    total.passed += tally.passed;
    total.failed += tally.failed;
    const verdict = tally.failed > 0 ? `FAILED ${tally.failed}` : "ok";
    const columns = [name.padEnd(8), seconds.padStart(6), verdict.padEnd(9), tally.note ?? ""];
    summary.push(columns.join("  ").trimEnd());
  }
  print(["", ...summary, "", describe(total)].join("\n"));
  return total.failed > 0 ? 1 : 0;
}
