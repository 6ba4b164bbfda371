import { build } from "esbuild";
import manifest from "../../package.json";
import { ROOT } from "../support/paths";
import { ensureBuilt } from "./cached";

/** Core and what only it needs go into the bundle; the package's dependencies stay outside. */
export const buildServer = () =>
  ensureBuilt({
    name: "server",
    sources: ["apps/server/src", "packages/core/src", "package*.json", "scripts/build/server.ts"],
    async make(outdir) {
      await build({
        absWorkingDir: ROOT,
        entryPoints: {
          main: "apps/server/src/commands/main.ts",
          cli: "apps/server/src/commands/cli.ts",
          gzipWorker: "apps/server/src/services/gzipWorker.ts",
          placesWorker: "apps/server/src/geo/places/placesWorker.ts",
        },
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
