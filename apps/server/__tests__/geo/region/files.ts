import { randomUUID } from "node:crypto";
import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { readOsm } from "../../../src/geo/region/osmReader";

/** A file that lasts as long as the test. */
export function saved(bytes) {
  const file = join(tmpdir(), randomUUID());
  writeFileSync(file, bytes);
  onTestFinished(() => rmSync(file));
  return file;
}

export async function entitiesOf(file, ...types) {
  const blocks = [];
  for await (const block of readOsm(file, ...types)) blocks.push(block);
  return blocks.flat();
}
