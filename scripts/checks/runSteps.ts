import pLimit from "p-limit";
import { captureOutput, print } from "../support/output";
import { interrupted } from "../support/processes";
import type { Tally } from "./suites";

/** A step that has no tests to count is one check, which fails by throwing. */
export type Step = () => Promise<Tally | void>;

/** Keeps two cores busy: most steps can use only one, and tests often wait. */
const STEPS_AT_ONCE = 3;

async function attempt(step: Step): Promise<Tally> {
  try {
    return (await step()) ?? { passed: 1, failed: 0 };
  } catch (error) {
    print(error instanceof Error ? error.message : String(error));
    return { passed: 0, failed: 1 };
  }
}

/** A step that runs `alone` prints as it goes, and any other all at once as it ends. */
async function runStep(name: string, step: Step, alone: boolean, log: (text: string) => void) {
  log(`--- ${name} started`);
  const began = performance.now();
  const { result, output } = alone
    ? { result: await attempt(step), output: "" }
    : await captureOutput(() => attempt(step));
  const took = `${Math.round((performance.now() - began) / 1000)} s`;
  if (output) log(`\n=== ${name}\n${output.trimEnd()}`);
  log(`=== ${name} took ${took}\n`);
  const verdict = result.failed > 0 ? `FAILED ${result.failed}` : "ok";
  const columns = [name.padEnd(8), took.padStart(6), verdict.padEnd(9), result.note ?? ""];
  return { ...result, summary: columns.join("  ").trimEnd() };
}

/**
 * Starts the chosen steps, or all, in their order and past any failure, then prints a summary.
 * Gives the exit code.
 */
export async function runSteps(steps: Record<string, Step>, chosen: string[], log = console.log) {
  const names = Object.keys(steps);
  const unknown = chosen.find((name) => !names.includes(name));
  if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${names.join(" ")}`);

  const due = Object.entries(steps).filter(
    ([name]) => chosen.length === 0 || chosen.includes(name),
  );
  const ended = await pLimit(STEPS_AT_ONCE).map(due, ([name, step]) =>
    interrupted() ? null : runStep(name, step, due.length === 1, log),
  );
  if (interrupted()) throw new Error("Stopped before every step had ended.");

  const results = ended.filter((result) => result !== null);
  const total = (key: "passed" | "failed") => results.reduce((sum, step) => sum + step[key], 0);
  const closing = `${total("passed")} passed, ${total("failed")} failed`;
  log([...results.map(({ summary }) => summary), "", closing].join("\n"));
  return total("failed") > 0 ? 1 : 0;
}
