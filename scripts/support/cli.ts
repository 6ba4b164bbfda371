import { buildServer } from "../build/server";
import { asTyped, CLI } from "./paths";
import { runNode } from "./processes";

/** Runs the package's `ride-cargo` command from this clone. */
export async function runCli(args: string[]) {
  await buildServer();
  await runNode([CLI, ...args], asTyped());
}
