import { spawnSync } from "node:child_process";
import { readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { makeCustomer } from "../../apps/server/__tests__/support/makers";
import { encodeOsm } from "../../apps/server/src/geo/osmWriter";
import { watchServer } from "../dev/watchServer";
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

/** A region of one street, which builds far sooner than the demo's. */
async function smallRegion() {
  const nodes = [1, 2].map((id) => ({ id, lat: 0.1, lng: id / 200 }));
  const ways = [{ id: 1, refs: [1, 2], tags: { highway: "residential", name: "Only Street" } }];
  const REGION_FILE = join(await folderWith(), "street.osm.pbf");
  await writeFile(REGION_FILE, encodeOsm({ nodes, ways }));
  return { REGION_FILE };
}

test("paths count from where npm was typed, and a signal ends the server cleanly", async () => {
  const cwd = await folderWith();
  const settings = { ...env, ...(await smallRegion()) };
  // Ctrl-C goes to the whole process group, and `kill` to npm alone.
  for (const signal of ["SIGINT", "SIGTERM"] as const) {
    const detached = signal === "SIGINT";
    const server = await serve("npm", npmRun("server"), { cwd, env: settings, detached });
    onTestFinished(async () => void (await server.stop()));
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    const backup = detached ? ["backup", "--"] : ["operator", "--", "backup"];
    expect(runToEnd(cwd, [...backup, signal]).status).toBe(0);

    expect(await server.stop(signal)).toBe(0);
    // SQLite removes its log only when it is closed.
    const files = await readdir(join(cwd, "my data"));
    expect(files.filter((name) => name.includes(".sqlite"))).toEqual(["ride-cargo.sqlite"]);
  }
  expect((await readdir(cwd)).sort()).toEqual(["SIGINT", "SIGTERM", "my data"]);
});

test("a save restarts the development server, at its address and with its accounts", async () => {
  const server = await watchServer(await folderWith(), await smallRegion());
  onTestFinished(async () => void (await server.stop()));
  const customer = await makeCustomer(server);
  let printed = "";
  server.child.stdout?.on("data", (text) => (printed += text));

  await utimes(join(ROOT, "scripts/dev/demoServer.ts"), new Date(), new Date());
  await vi.waitUntil(() => printed.includes(`is at ${server.url}`), 100_000);
  expect(await customer.send("me")).toMatchObject({ status: 200 });
});

test.each([
  [["server"], { REGION_FILE: "town.osm.pbf" }, "town.osm.pbf is empty"],
  [["server", "--", "--nonsense"], {}, "--nonsense"],
  [["backup"], {}, "ride-cargo backup FILE"],
])("npm run %j with %j fails and says why", async (args, more, reason) => {
  const { status, stderr } = runToEnd(await folderWith({ "town.osm.pbf": "" }), args, more);
  expect(status).toBe(1);
  expect(stderr).toContain(reason);
});
