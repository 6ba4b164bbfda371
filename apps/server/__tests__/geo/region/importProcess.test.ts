import { fork } from "node:child_process";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { bundled } from "../../support/bundled";
import { OLDTOWN } from "../support/maps";
import { newSite } from "../support/site";

const atFirstMessage = (act) => ({
  onProgress: (message) => message.includes("Reading the region's roads") && act(),
});

test("the import ends with a killed server", async () => {
  const { regionFile, dataDir, builds } = newSite(OLDTOWN);
  const task = JSON.stringify({ regionFile, dataDir, killAt: "Reading the region's roads" });
  // The import shares the server's output, which closes only once both have ended.
  const server = fork(bundled("child.ts"), [task], { execArgv: [], silent: true });
  expect(await once(server, "close")).toEqual([null, "SIGKILL"]);
  expect(existsSync(join(builds()[0], "graph", "tiles.tar"))).toBe(false);
});

test("an import that is killed stops the start, and leaves nothing", async () => {
  const site = newSite(OLDTOWN);
  let child;
  const noteChild = ({ process }) => (child = process);
  subscribe("child_process", noteChild);
  onTestFinished(() => unsubscribe("child_process", noteChild));
  const kill = () => child.kill("SIGKILL");
  await expect(site.open(atFirstMessage(kill))).rejects.toThrow(
    "The region's import stopped with SIGKILL. The machine may be out of memory.",
  );
  expect(site.builds()).toEqual([]);
});

test("an import that can't write gives the cause, and leaves nothing", async () => {
  const site = newSite(OLDTOWN);
  const block = () => mkdirSync(join(site.builds()[0], "places", "words.index"));
  await expect(site.open(atFirstMessage(block))).rejects.toThrow(
    /^The region's import failed: EISDIR.*words\.index/,
  );
  expect(site.builds()).toEqual([]);
});
