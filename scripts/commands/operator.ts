import { runCli } from "../support/cli";
import { extraArguments } from "../support/processes";

// With no arguments the package's command serves, which in a clone is the job of `npm start`.
await runCli(extraArguments.length > 0 ? extraArguments : ["--help"]);
