import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat, writeFile } from "node:fs/promises";
import { basename, join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import { DEMO_REGION_NAME, demoSourceFile, encodeDemoRegion } from "./demo";
import { checkOsmFile } from "./osmReader";
import { HOW_TO_CUT, RegionFileProblem } from "./problem";

/** docs/regions.md gives the time and memory that a file near this size takes. */
const MAX_REGION_MB = 400;

/** Where a region comes from: the operator's file, or the demo's data. */
export interface RegionSource {
  file: string;
  name(mainTown: string | null): string;
  /** The path of the region as .osm.pbf, which is written to `scratchDir` if need be. */
  asOsmFile(scratchDir: string): Promise<string>;
}

export function regionSource(regionFile: string | null): RegionSource {
  if (regionFile === null) {
    return {
      file: demoSourceFile(),
      name: () => DEMO_REGION_NAME,
      async asOsmFile(scratchDir) {
        const path = join(scratchDir, "demo.osm.pbf");
        await writeFile(path, await encodeDemoRegion());
        return path;
      },
    };
  }
  const file = resolve(regionFile);
  return {
    file,
    name: (mainTown) => mainTown ?? basename(file).replace(/(-latest)?(\.osm)?\.pbf$/i, ""),
    asOsmFile: () => checkOsmFile(file).then(() => file),
  };
}

async function checkFile(file: string): Promise<void> {
  const stats = await stat(file);
  if (stats.isDirectory()) throw new RegionFileProblem("is a folder, not a file.");
  const megabytes = Math.ceil(stats.size / 1e6);
  if (megabytes <= MAX_REGION_MB) return;
  const size = `${megabytes.toLocaleString("en")} MB`;
  throw new RegionFileProblem(`is ${size}, and the limit is ${MAX_REGION_MB} MB. ${HOW_TO_CUT}`);
}

export async function contentHash(file: string): Promise<string> {
  const hash = createHash("sha256");
  try {
    await checkFile(file);
    await pipeline(createReadStream(file), hash);
  } catch (cause) {
    if (cause instanceof RegionFileProblem) throw cause;
    const { code, message } = cause as NodeJS.ErrnoException;
    const problem = code === "ENOENT" ? "does not exist." : `can't be read: ${message}`;
    throw new RegionFileProblem(problem, { cause });
  }
  return hash.digest("hex");
}
