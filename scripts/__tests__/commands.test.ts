import { spawnSync } from "node:child_process";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { ROOT } from "../support/paths";
import { PRIVATE_SERVER, serve } from "../support/serving";
import { folderWith } from "./folders";

const npmRun = (...args: string[]) => ["--prefix", ROOT, "--silent", "run", ...args];
const env = { ...PRIVATE_SERVER, DATA_DIR: "my data", REGION_FILE: "" };

const runToEnd = (cwd: string, args: string[], more = {}) =>
  spawnSync("npm", npmRun(...args), {
    cwd,
    env: { ...process.env, ...env, ...more },
    encoding: "utf8",
  });

test("paths count from where npm was typed, and a signal ends the server cleanly", async () => {
  const cwd = await folderWith();
  // Ctrl-C goes to the whole process group, and `kill` to npm alone.
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    const detached = signal === "SIGINT";
    const server = await serve("npm", npmRun("server"), { cwd, env, detached });
    onTestFinished(async () => void (await server.stop()));
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect(runToEnd(cwd, ["backup", "--", signal]).status).toBe(0);

    expect(await server.stop(signal)).toBe(0);
    // SQLite removes its log only when it is closed.
    expect((await readdir(join(cwd, "my data"))).sort()).toEqual(["region", "ride-cargo.sqlite"]);
  }
  expect((await readdir(cwd)).sort()).toEqual(["SIGINT", "SIGTERM", "my data"]);
});

test.each([
  [["server"], { REGION_FILE: "town.osm.pbf" }, "town.osm.pbf is empty"],
  [["server", "--", "--nonsense"], {}, "--nonsense"],
  [["backup"], {}, "ride-cargo backup <file>"],
])("npm run %j with %j fails and says why", async (args, more, reason) => {
  const { status, stderr } = runToEnd(await folderWith({ "town.osm.pbf": "" }), args, more);
  expect(status).toBe(1);
  expect(stderr).toContain(reason);
});
