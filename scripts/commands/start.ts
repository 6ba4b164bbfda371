import { asTyped, SERVER_MAIN, WEB_BUILD } from "../support/paths";
import { extraArguments, runNode } from "../support/processes";
import "./build";

await runNode([SERVER_MAIN, "--web", WEB_BUILD, ...extraArguments], asTyped());
