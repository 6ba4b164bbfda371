import { build } from "esbuild";
import manifest from "../../package.json";
import { ROOT } from "../support/paths";

/** Core and what only it needs go into the bundle. Of the package's dependencies, only `inlined` do. */
export async function bundleServer(programs: string[], outdir: string, inlined: string[] = []) {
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
    external: [...Object.keys(manifest.dependencies), "@fastify/*"].filter(
      (name) => !inlined.includes(name),
    ),
    logLevel: "warning",
  });
}
