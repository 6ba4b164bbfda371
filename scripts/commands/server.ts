import { buildServer } from "../build/server";
import { asTyped, SERVER_MAIN } from "../support/paths";
import { extraArguments, runNode } from "../support/processes";

await buildServer();
await runNode([SERVER_MAIN, ...extraArguments], asTyped());
