import { buildServer } from "../build/server";
import { asTyped, CLI } from "../support/paths";
import { extraArguments, runNode } from "../support/processes";

await buildServer();
await runNode([CLI, "backup", ...extraArguments], asTyped());
