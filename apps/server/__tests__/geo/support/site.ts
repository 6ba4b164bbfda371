import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openGeo } from "../../../src/geo";
import { afterFile } from "../../support/afterFile";
import { bundled } from "../../support/bundled";

/** An operator's folder, with spaces in its path: a region file and a data folder. */
export function newSite(content?, fileName = "my region.osm.pbf") {
  const dir = mkdtempSync(join(tmpdir(), "geo site "));
  afterFile(() => rmSync(dir, { recursive: true, force: true }));
  const regionFile = join(dir, fileName);
  const dataDir = join(dir, "my data");
  const root = join(dataDir, "region");
  const save = (bytes) => writeFileSync(regionFile, bytes);
  if (content) save(content);

  return {
    dir,
    regionFile,
    dataDir,
    save,
    builds: () =>
      readdirSync(root, { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map((entry) => join(root, entry.name)),

    async open(options = {}) {
      const progress = [];
      const onProgress = (message) => progress.push(message);
      const geo = await openGeo({ regionFile, dataDir, trafficFactor: 1, onProgress, ...options });
      let closed;
      const close = () => (closed ??= geo.close());
      afterFile(close);
      return { ...geo, close, progress };
    },

    /** Opens the region in a process of its own, which dies at the progress message `killAt`. */
    async openInChild({ trip = [], killAt = null }) {
      const task = JSON.stringify({ regionFile, dataDir, trip, killAt });
      const child = fork(bundled("child.ts"), [task], { execArgv: [] });
      let report;
      child.on("message", (message) => (report = message));
      const [code, signal] = await once(child, "close");
      return { code, signal, ...report };
    },
  };
}
