import { ensureCompiled } from "./nativeModules";
import { Exited } from "./processes";

/** These have steps to get on with while SQLite compiles, which keeps one core busy for minutes. */
const COMPILING_IN_A_STEP = ["test", "check"];

/** Runs a file of ../commands. A program that failed has already said why. */
export async function runCommand(name: string) {
  try {
    if (!COMPILING_IN_A_STEP.includes(name)) await ensureCompiled();
    await import(`../commands/${name}.ts`);
  } catch (error) {
    if (!(error instanceof Exited)) console.error(error instanceof Error ? error.message : error);
    process.exitCode = error instanceof Exited ? error.code : 1;
  }
}
