import { join, resolve } from "node:path";

export const ROOT = resolve(import.meta.dirname, "../..");
export const MOBILE = join(ROOT, "apps/mobile");
export const DIST = join(ROOT, "dist");
export const WEB_BUILD = join(DIST, "web");
export const SERVER_MAIN = join(DIST, "server/main.js");
export const CLI = join(DIST, "server/cli.js");

/** Where the command was typed: npm runs scripts in the project's root wherever that was. */
export const TYPED_IN = process.env.INIT_CWD ?? process.cwd();

/** For a program that reads the server's settings: paths mean what they meant where typed. */
export const asTyped = () => ({
  cwd: TYPED_IN,
  env: { DATA_DIR: process.env.DATA_DIR?.trim() || join(ROOT, "data") },
});
