// Starts the import's process from its TypeScript source.
import "tsx/esm";

await import("./importProcessWorker.ts");
