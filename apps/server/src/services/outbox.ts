/** Where a server on loopback, with no SMTP, leaves its mail. */
import { existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { isInFuture } from "@ride-cargo/core";
import { RESET_CODE } from "../limits";
import { newId } from "./secrets";

const outboxIn = (dataDir: string) => join(dataDir, "outbox");

export async function writeToOutbox(dataDir: string, message: Buffer | Readable, now: number) {
  const folder = outboxIn(dataDir);
  const file = join(folder, `${now}-${newId()}`);
  await mkdir(folder, { recursive: true });
  await writeFile(`${file}.part`, message, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.eml`);
}

/** Each mail holds a reset code, and goes when that has expired. */
export async function deleteExpiredMail(dataDir: string, now: number) {
  const folder = outboxIn(dataDir);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    if (!/^\d{13}-[\w-]+\.(eml|part)$/.test(name)) continue;
    const writtenAt = parseInt(name, 10);
    const expired = now >= writtenAt + RESET_CODE.validMs || isInFuture(writtenAt, now);
    // Forced, as another process that shares the folder may get there first.
    if (expired) await rm(join(folder, name), { force: true });
  }
}
