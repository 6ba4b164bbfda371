import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat, symlink, writeFile } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { DEMO_REGION_NAME, demoSourceFile, encodeDemoRegion } from "./demo";
import { RegionFileProblem } from "./problem";

/** Where a region comes from: the operator's file, or the demo's data. */
export interface RegionSource {
  file: string;
  name(mainTown: string | null): string;
  /** Makes the region readable as .osm.pbf at `path`. */
  placeAt(path: string): Promise<void>;
}

export function regionSource(regionFile: string | null): RegionSource {
  if (regionFile === null) {
    return {
      file: demoSourceFile(),
      name: () => DEMO_REGION_NAME,
      placeAt: async (path) => writeFile(path, await encodeDemoRegion()),
    };
  }
  const file = resolve(regionFile);
  return {
    file,
    name: (mainTown) => mainTown ?? basename(file).replace(/(-latest)?(\.osm)?\.pbf$/i, ""),
    // The graph builder tells a file's format by its name, which the operator's may not show.
    placeAt: (path) => symlink(file, path),
  };
}

export async function contentHash(file: string): Promise<string> {
  const hash = createHash("sha256");
  try {
    if ((await stat(file)).isDirectory()) throw new RegionFileProblem("is a folder, not a file.");
    await pipeline(createReadStream(file), hash);
  } catch (cause) {
    if (cause instanceof RegionFileProblem) throw cause;
    const { code, message } = cause as NodeJS.ErrnoException;
    const problem = code === "ENOENT" ? "does not exist." : `can't be read: ${message}`;
    throw new RegionFileProblem(problem, { cause });
  }
  return hash.digest("hex");
}
