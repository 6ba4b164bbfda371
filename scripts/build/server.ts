import { ensureCompiled } from "../support/nativeModules";
import { bundleServer } from "./bundleServer";
import { ensureBuilt } from "./cached";

const PROGRAMS = ["apps/server/src/commands/main.ts", "apps/server/src/commands/cli.ts"];

export async function buildServer() {
  await ensureCompiled();
  return ensureBuilt({
    name: "server",
    sources: ["apps/server/src", "packages/core/src", "package*.json", "scripts/build"],
    make: (outDir) => bundleServer(PROGRAMS, outDir),
  });
}
