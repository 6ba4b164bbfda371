import { build } from "esbuild";
import manifest from "../../package.json";
import { ROOT } from "../support/paths";
import { ensureBuilt } from "./cached";

const COMMANDS = ["apps/server/src/commands/main.ts", "apps/server/src/commands/cli.ts"];

/** Core and what only it needs go into the bundle; the package's dependencies stay outside. */
export const buildServer = () =>
  ensureBuilt({
    name: "server",
    sources: ["apps/server/src", "packages/core/src", "package*.json", "scripts/build/server.ts"],
    async make(outdir) {
      await build({
        absWorkingDir: ROOT,
        // Side by side, as a thread's worker is looked for next to the code that starts it.
        entryPoints: [...COMMANDS, "apps/server/src/**/*Worker.ts"],
        entryNames: "[name]",
        outdir,
        bundle: true,
        splitting: true,
        format: "esm",
        platform: "node",
        target: "node20",
        external: Object.keys(manifest.dependencies),
        logLevel: "warning",
      });
    },
  });
