import { build, type BuildOptions } from "esbuild";
import manifest from "../../package.json";
import { ROOT } from "../support/paths";

export const DEPENDENCIES = Object.keys(manifest.dependencies);

/** Core and what only it needs go into the bundle; the package's dependencies stay outside. */
export async function bundleServer(programs: string[], outdir: string, changes: BuildOptions = {}) {
  await build({
    absWorkingDir: ROOT,
    // Side by side, as a thread's worker is looked for next to the code that starts it.
    entryPoints: [...programs, "apps/server/src/**/*Worker.ts"],
    entryNames: "[name]",
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    external: DEPENDENCIES,
    logLevel: "warning",
    ...changes,
  });
}
