import { checkInstallFromFile, checkInstallFromGit } from "../checks/packaged";
import { runSteps } from "../checks/runSteps";
import { extraArguments } from "../support/processes";

const steps = { file: checkInstallFromFile, git: checkInstallFromGit };
process.exitCode = await runSteps(steps, extraArguments);
