// Starts the worker from its TypeScript source: a thread doesn't inherit the loader of its parent.
import { register } from "tsx/esm/api";

register();

export const { answerPolls } = await import("./openListWorker.ts");
