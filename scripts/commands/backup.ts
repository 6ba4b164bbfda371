import { runCli } from "../support/cli";
import { extraArguments } from "../support/processes";

await runCli(["backup", ...extraArguments]);
