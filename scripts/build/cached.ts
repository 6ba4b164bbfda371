import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { lock } from "proper-lockfile";
import { glob } from "tinyglobby";
import { print } from "../support/output";
import { ROOT } from "../support/paths";
import { interrupted } from "../support/processes";

export interface Build {
  /** Its folder in `dist`. */
  name: string;
  /** Globs of everything that decides its content. */
  sources: string[];
  make(outDir: string): Promise<void>;
}

async function fingerprint(root: string, sources: string[]) {
  const files = await glob(sources, { cwd: root, ignore: ["**/node_modules"] });
  const hash = createHash("sha256");
  for (const file of files.sort()) {
    const content = await readFile(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest("hex");
}

/** Gives the function that unlocks. The lock of a killed build lapses after some seconds. */
async function waitForLock(path: string) {
  while (!interrupted()) {
    try {
      return await lock(path, { realpath: false });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ELOCKED") throw error;
    }
    await sleep(200);
  }
  throw new Error("Stopped while waiting for another build.");
}

/**
 * Makes a build unless its sources are those it was last made from. It is made aside and moved into
 * place whole, so a killed or failed build leaves the previous one as it was.
 */
export async function ensureBuilt({ name, sources, make }: Build, root = ROOT) {
  const target = join(root, "dist", name);
  const workDir = join(root, "dist/.work", name);
  const stampIn = (folder: string) => join(folder, ".sources");
  await mkdir(workDir, { recursive: true });

  const unlock = await waitForLock(target);
  try {
    const wanted = await fingerprint(root, sources);
    const stamp = stampIn(target);
    if (existsSync(stamp) && (await readFile(stamp, "utf8")) === wanted) return target;

    print(`Building dist/${name}…`);
    await mkdir(workDir, { recursive: true });
    // A folder of its own, as the tools of a killed build may still be writing to theirs.
    const outDir = join(await mkdtemp(join(workDir, "try-")), name);
    await make(outDir);
    await writeFile(stampIn(outDir), wanted);
    if (existsSync(target)) await rename(target, `${outDir}.previous`);
    await rename(outDir, target);
    return target;
  } finally {
    await rm(workDir, { recursive: true, force: true, maxRetries: 3 });
    await unlock();
  }
}
