import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants } from "node:zlib";
import { transform } from "esbuild";
import { glob } from "tinyglobby";

const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** In a second or two, where Metro's own minifier takes a third of the build. */
export async function minify(cwd: string) {
  for (const loader of ["js", "css"] as const) {
    for (const file of await glob(`**/*.${loader}`, { cwd, absolute: true })) {
      const { code } = await transform(await readFile(file), { loader, minify: true });
      await writeFile(file, code);
    }
  }
}

/** Compresses the browser build once, which the server would otherwise do for each visitor. */
export async function precompress(cwd: string) {
  for (const file of await glob("**/*.{js,css,ttf}", { cwd, absolute: true })) {
    await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), BROTLI));
  }
}
