// Built regions on disk, one folder each. A folder counts only once it has a manifest, which is
// written last and removed first, so a crash at any moment leaves whole builds or plain litter.
import { existsSync, statSync } from "node:fs";
import { mkdir, mkdtemp, open, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { boundsSchema, pointSchema } from "@ride-cargo/core";
import { z } from "zod";
import { tryLock, type FileLock } from "../../services/fileLock";

const BUILD_PREFIX = "build-";
const MANIFEST = "manifest.json";
const LOCK_POLL_MS = 100;

const manifestSchema = z.object({
  /** Names the source's content and the build format. */
  key: z.string(),
  mainTown: z.string().nullable(),
  center: pointSchema,
  bounds: boundsSchema,
  /** A trip that the graph is known to route. */
  probe: z.tuple([pointSchema, pointSchema]),
  fileSizes: z.record(z.string(), z.number()),
});
export type RegionFacts = Omit<z.output<typeof manifestSchema>, "fileSizes">;

export interface Build extends RegionFacts {
  dir: string;
}

/** Runs `work` while no other process builds or removes anything under `root`. */
export async function withStore<Result>(
  root: string,
  onWait: () => void,
  work: () => Promise<Result>,
): Promise<Result> {
  await mkdir(root, { recursive: true });
  const attempt = () => tryLock(join(root, "lock"), "exclusive");
  let lock = attempt();
  if (!lock) onWait();
  while (!lock) {
    // Two that try at the same instant can both be refused, so they must not stay in step.
    await sleep(LOCK_POLL_MS * (1 + Math.random()));
    lock = attempt();
  }
  try {
    return await work();
  } finally {
    lock.release();
  }
}

/** Each build gets a new name: a killed server's builder may still be writing to the last one. */
export const newBuildDir = (root: string) => mkdtemp(join(root, BUILD_PREFIX));

const buildDirs = async (root: string) =>
  (await readdir(root))
    .filter((name) => name.startsWith(BUILD_PREFIX))
    .map((name) => join(root, name));

const isSealed = (dir: string) => existsSync(join(dir, MANIFEST));

const sizeOf = (path: string) => statSync(path, { throwIfNoEntry: false })?.size;

/** A finished build for `key` that has lost none of its files. */
export async function findBuild(root: string, key: string): Promise<Build | null> {
  for (const dir of (await buildDirs(root)).filter(isSealed)) {
    const json: unknown = JSON.parse(await readFile(join(dir, MANIFEST), "utf8"));
    const { data: manifest } = manifestSchema.safeParse(json);
    if (manifest?.key !== key) continue;
    const { fileSizes, ...facts } = manifest;
    const whole = Object.entries(fileSizes).every(
      ([file, size]) => sizeOf(join(dir, file)) === size,
    );
    if (whole) return { ...facts, dir };
  }
  return null;
}

async function flush(path: string): Promise<number> {
  const file = await open(path);
  try {
    await file.sync();
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}

export async function sealBuild(dir: string, facts: RegionFacts): Promise<Build> {
  const fileSizes: Record<string, number> = {};
  for (const entry of await readdir(dir, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) fileSizes[relative(dir, path)] = await flush(path);
  }
  const draft = join(dir, `${MANIFEST}.draft`);
  await writeFile(draft, JSON.stringify({ ...facts, fileSizes }), { flush: true });
  await rename(draft, join(dir, MANIFEST));
  await flush(dir);
  return { ...facts, dir };
}

const useLock = (dir: string) => join(dir, "in-use");

/** The router reads its graph as it goes, so a running server's build must outlive a newer one. */
export function markInUse(dir: string): FileLock {
  const lock = tryLock(useLock(dir), "shared");
  if (!lock) throw new Error(`Another program has locked the region in ${dir}.`);
  return lock;
}

export async function removeBuild(dir: string): Promise<void> {
  await rm(join(dir, MANIFEST), { force: true });
  await rm(dir, { recursive: true, force: true, maxRetries: 5 });
}

export async function removeUnfinishedBuilds(root: string): Promise<void> {
  for (const dir of await buildDirs(root)) if (!isSealed(dir)) await removeBuild(dir);
}

export async function removeUnusedBuilds(root: string): Promise<void> {
  for (const dir of await buildDirs(root)) {
    const lock = tryLock(useLock(dir), "exclusive");
    if (!lock) continue;
    lock.release();
    await removeBuild(dir);
  }
}
