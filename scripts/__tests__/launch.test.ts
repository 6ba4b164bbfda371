/** The bootstrap, in a project whose npm and commands only say that they were run. */
import { spawnSync } from "node:child_process";
import { readFile, symlink } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { ROOT } from "../support/paths";
import { folderWith } from "./folders";

const lockfile = (packages: object) => JSON.stringify({ packages });
const WANTED = { "node_modules/a": { version: "1.0.0" }, "node_modules/b": { version: "2.0.0" } };

async function launch(args: string[], installed?: object, env: NodeJS.ProcessEnv = {}) {
  const root = await folderWith({
    "package.json": '{ "type": "module" }',
    "package-lock.json": lockfile({
      "": {},
      ...WANTED,
      "node_modules/for-other-systems": { version: "1.0.0", optional: true },
    }),
    [installed ? "node_modules/.package-lock.json" : "node_modules/half"]: lockfile({
      ...installed,
    }),
    "bin/npm": '#!/bin/sh\necho "npm $*"\nexit ${NPM_FAILS:-0}',
    "scripts/launch.mjs": await readFile(join(ROOT, "scripts/launch.mjs"), "utf8"),
    "scripts/support/command.ts":
      "export const runCommand = (name: string) => console.log(name, ...process.argv.slice(2));",
  });
  await symlink(join(ROOT, "node_modules/tsx"), join(root, "node_modules/tsx"));
  return spawnSync(process.execPath, [join(root, "scripts/launch.mjs"), ...args], {
    encoding: "utf8",
    env: { PATH: join(root, "bin"), npm_config_local_prefix: root, ...env },
  });
}

test("a complete install is left alone, and arguments pass through", async () => {
  const result = await launch(["test", "lint", "--flag"], WANTED);
  expect(result).toMatchObject({ stdout: "test lint --flag\n", stderr: "" });
});

test("a missing or killed install is done from the start, with the dev dependencies", async () => {
  const { stdout, stderr } = await launch(["start"], undefined, { NODE_ENV: "production" });
  expect(stderr).toContain("npm ci --ignore-scripts --include=dev");
  expect(stdout).toBe("start\n");
});

test.each([
  ["is at another version", { ...WANTED, "node_modules/b": { version: "1.9.0" } }],
  ["was left out", { "node_modules/a": WANTED["node_modules/a"] }],
])("the install is brought up to date when a package %s", async (_, installed) => {
  const { stderr } = await launch(["start"], installed);
  expect(stderr).toContain("npm install --no-save --include=dev");
});

test("a failed install ends the command", async () => {
  const result = await launch(["start"], undefined, { NPM_FAILS: "7" });
  expect(result).toMatchObject({ status: 7, stdout: "" });
});

test.each([
  ["npm install in a clone", { npm_command: "install" }, ""],
  ["npm ci in a clone", { npm_command: "ci" }, ""],
  ["npm pack", { npm_command: "pack" }, "build\n"],
  ["an install from git", { npm_command: "install", npm_config_local_prefix: "/app" }, "build\n"],
])("only a package is built when npm prepares: %s", async (_, env, stdout) => {
  expect(await launch(["prepare"], WANTED, env)).toMatchObject({ status: 0, stdout });
});
