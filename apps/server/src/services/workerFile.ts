import { fileURLToPath } from "node:url";

// A bundle has each worker as an entry point of its own; the sources need a TypeScript loader.
const ENDING = import.meta.url.endsWith(".ts") ? ".source.mjs" : ".js";

/** The file that starts `worker`, a module named without its ending, in a thread or a process. */
export const workerFile = (worker: URL) => fileURLToPath(worker) + ENDING;
