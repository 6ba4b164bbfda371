/** The quick part of ./test.ts. */
import { runSteps } from "../checks/runSteps";
import { format, lint, types } from "../checks/source";
import { jest } from "../checks/suites";
import { ensureCompiled } from "../support/nativeModules";
import { extraArguments } from "../support/processes";

process.exitCode = await runSteps(
  {
    lint,
    state: () => ensureCompiled().then(() => jest("apps/mobile", "--selectProjects=state")),
    types,
    core: () => jest("packages/core"),
    format,
  },
  extraArguments,
);
