import type { z } from "zod";
import { toFormat2 } from "./toFormat2";

/** Each takes the format before it, from 1 on. Never edit one that has been released. */
const MIGRATIONS: z.ZodType[] = [toFormat2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrate(version: number, state: unknown): unknown {
  if (!(version >= 1 && version <= FORMAT_VERSION))
    throw new Error(`Saved data has unknown format ${version}`);
  return MIGRATIONS.slice(version - 1).reduce((older, migration) => migration.parse(older), state);
}
