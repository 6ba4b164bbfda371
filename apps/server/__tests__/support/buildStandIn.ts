/** Bundles the stand-in for the app's and the browser's tests, and prints the program's path. */
import { join } from "node:path";
import { ensureBuilt } from "../../../../scripts/build/cached";
import { bundleForTests } from "./bundleForTests";

const folder = await ensureBuilt({
  name: "stand-in",
  sources: [
    "apps/server/{src,demo,__tests__/support}/**",
    "packages/core/src",
    "package*.json",
    "scripts/build",
  ],
  make: (outDir) => bundleForTests(["serveStandIn.ts"], outDir),
});
console.log(join(folder, "serveStandIn.js"));
