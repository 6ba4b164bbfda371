import { Exited } from "./processes";

/** Runs a file of ../commands. A program that failed has already said why. */
export async function runCommand(name: string) {
  try {
    await import(`../commands/${name}.ts`);
  } catch (error) {
    if (!(error instanceof Exited)) console.error(error instanceof Error ? error.message : error);
    process.exitCode = error instanceof Exited ? error.code : 1;
  }
}
