/** The quick part of ./test.ts. */
import { runSteps } from "../checks/runSteps";
import { lint, types } from "../checks/source";
import { jest, vitest } from "../checks/suites";
import { ensureCompiled } from "../support/nativeModules";
import { extraArguments } from "../support/processes";

/** The tests that start no server and build no routes. */
const SERVER_UNITS = ["geo/places/", "geo/region/", "settings.test"];

process.exitCode = await runSteps(
  {
    lint,
    server: () => ensureCompiled().then(() => vitest("apps/server", SERVER_UNITS)),
    types,
    core: () => jest("packages/core"),
  },
  extraArguments,
);
