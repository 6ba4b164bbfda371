// Starts the worker from its TypeScript source: a thread doesn't inherit the loader of its parent.
import { register } from "tsx/esm/api";

register();

export const { roads, places } = await import("./importThreadWorker.ts");
