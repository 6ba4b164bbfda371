import { writeFile } from "node:fs/promises";
import { expect, test, vi } from "vitest";
import { runSteps } from "../checks/runSteps";
import { countTests } from "../checks/suites";
import { run } from "../support/processes";

const STEPS = {
  broken: () => Promise.reject(new Error("A check that fails on purpose")),
  plain: async () => {},
  suite: async () => ({ passed: 5, failed: 0 }),
};

test.each([
  [[], 1, "6 passed, 1 failed"],
  [["suite"], 0, "5 passed, 0 failed"],
])("the steps %j end with code %i and the line %j", async (chosen, code, line) => {
  let last = "";
  expect(await runSteps(STEPS, chosen, (text) => (last = text))).toBe(code);
  expect(last.split("\n").at(-1)).toBe(line);
});

test("a mistyped step is refused with the choices", async () => {
  await expect(runSteps(STEPS, ["suit"])).rejects.toThrow("broken plain suite");
});

test.each([
  ["failed tests", { numPassedTests: 3, numFailedTests: 2 }, 1, { passed: 3, failed: 2 }],
  ["a file that won't load", { numPassedTests: 3, numFailedTests: 0 }, 1, { passed: 3, failed: 1 }],
  ["Playwright's report", { stats: { expected: 4, unexpected: 0 } }, 0, { passed: 4, failed: 0 }],
  ["no report", null, 0, { passed: 0, failed: 1 }],
])("a runner's tally covers %s", async (_, report, code, tally) => {
  const runner = async (file: string) => {
    if (report) await writeFile(file, JSON.stringify(report));
    return code;
  };
  expect(await countTests(runner)).toEqual(tally);
});

test("steps overlap, and each one's output is printed in one piece", async () => {
  const say = (text: string) => run("sh", ["-c", `echo ${text}; echo ${text}! >&2`]);
  let secondHasSpoken = false;
  async function first() {
    await say("one");
    await vi.waitUntil(() => secondHasSpoken, 60_000);
    throw new Error("three");
  }
  async function second() {
    await say("two");
    secondHasSpoken = true;
  }
  const printed: string[] = [];
  await runSteps({ first, second }, [], (text) => printed.push(text.trim()));
  expect(printed).toContain("=== first\none\none!\nthree");
  expect(printed).toContain("=== second\ntwo\ntwo!");
});
