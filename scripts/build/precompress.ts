import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants } from "node:zlib";
import { glob } from "tinyglobby";

const OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Compresses the browser build once, which the server would otherwise do for each visitor. */
export async function precompress(cwd: string) {
  for (const file of await glob("**/*.{js,css,ttf}", { cwd, absolute: true })) {
    await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), OPTIONS));
  }
}
