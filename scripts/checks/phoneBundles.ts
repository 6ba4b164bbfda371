/** The phones' bundles, made by the commands that a release build runs. */
import { mkdtempSync, rmSync } from "node:fs";
import { stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runMetro } from "../support/expo";
import { MOBILE, ROOT } from "../support/paths";
import { run } from "../support/processes";
import { inScratch } from "../support/scratch";

const ANDROID_LIMIT_MB = 5.5;

const HERMESC = join(
  ROOT,
  "node_modules/hermes-compiler/hermesc",
  process.platform === "darwin" ? "osx-bin/hermesc" : "linux64-bin/hermesc",
);
const HAS_HERMESC = process.platform === "darwin" || process.arch === "x64";

let sharedFolder: string | undefined;

/** Where the first bundle leaves its work for the second. It outlasts both steps. */
function makeSharedFolder() {
  const folder = mkdtempSync(join(tmpdir(), "ride-cargo-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Gives the bytecode's size in megabytes, or null where nothing can compile it. */
const bundle = (platform: "ios" | "android", hermesFlags: string[]) =>
  inScratch(async (folder) => {
    const [script, bytecode] = [join(folder, "index.bundle"), join(folder, "index.hbc")];
    const files = ["--entry-file", join(MOBILE, "index.ts"), "--bundle-output", script];
    const release = ["--platform", platform, "--dev", "false", "--minify", "false"];
    sharedFolder ??= makeSharedFolder();
    await runMetro(["export:embed", ...release, ...files], { SHARE_TRANSFORMS_IN: sharedFolder });
    if (!HAS_HERMESC) return null;
    await run(HERMESC, ["-w", "-emit-binary", "-out", bytecode, script, ...hermesFlags]);
    return (await stat(bytecode)).size / 1e6;
  });

const NOT_COMPILED = { passed: 1, failed: 0, note: "bundled only: no Hermes for Linux on Arm" };

export async function android() {
  // Gradle's flags. The second moves the debug information out of the bytecode.
  const megabytes = await bundle("android", ["-O", "-output-source-map"]);
  if (megabytes === null) return NOT_COMPILED;
  const note = `${megabytes.toFixed(2)} MB`;
  if (megabytes < ANDROID_LIMIT_MB) return { passed: 1, failed: 0, note };
  throw new Error(`The bundle is ${note}: keep it under ${ANDROID_LIMIT_MB} MB.`);
}

export async function ios() {
  // It only has to compile, and optimising is most of Hermes' time.
  if ((await bundle("ios", ["-O0"])) === null) return NOT_COMPILED;
}
