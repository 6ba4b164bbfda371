import { Refusal } from "../refusal";
import { readSettings } from "../settings";
import { block, deleteOnRequest, unblock } from "./accounts";
import { backup } from "./backup";
import type { Command, Print } from "./command";
import { cancelOrder, showOrder } from "./orders";
import { restore } from "./restore";
import { status } from "./status";

const COMMANDS: { name: string; argument?: string; summary: string; run: Command }[] = [
  { name: "status", summary: "Count providers online, orders and jobs", run: status },
  {
    name: "order",
    argument: "REFERENCE",
    summary: "Show an order and its parties",
    run: showOrder,
  },
  { name: "cancel-order", argument: "REFERENCE", summary: "Cancel an order", run: cancelOrder },
  { name: "block", argument: "EMAIL", summary: "Sign an account out and keep it out", run: block },
  { name: "unblock", argument: "EMAIL", summary: "Let it sign in again", run: unblock },
  { name: "delete-account", argument: "EMAIL", summary: "Delete its data", run: deleteOnRequest },
  { name: "backup", argument: "FILE", summary: "Copy the SQLite database", run: backup },
  {
    name: "restore",
    argument: "FILE",
    summary: "Put a backup in its place, or into PostgreSQL",
    run: restore,
  },
];

const usageLine = (words: string, summary: string) => `  ride-cargo ${words.padEnd(24)}${summary}`;

export const USAGE = [
  "Usage:",
  usageLine("", "Serve the API and the browser app"),
  ...COMMANDS.map(({ name, argument = "", summary }) => usageLine(`${name} ${argument}`, summary)),
  "",
  "Settings come from the environment: see docs/running.md.",
].join("\n");

/** Throws an error worded for the operator whenever the command does nothing. */
export async function runCommand(
  [name, ...given]: string[],
  environment: Record<string, string | undefined>,
  print: Print,
) {
  const command = COMMANDS.find((known) => known.name === name);
  if (!command || given.length !== (command.argument ? 1 : 0)) throw new Error(USAGE);
  // Only these: a command needs no certificate, whatever HOST is.
  const { DATA_DIR, DATABASE_URL, ORDER_EXPIRY_SECONDS } = environment;
  const settings = readSettings({ DATA_DIR, DATABASE_URL, ORDER_EXPIRY_SECONDS });
  try {
    await command.run(settings, given[0] ?? "", print);
  } catch (error) {
    // A refusal keeps a database's failure from users, but the operator needs it.
    if (!(error instanceof Refusal && error.cause instanceof Error)) throw error;
    throw new Error(`The database failed. ${String(error.cause)}`, { cause: error });
  }
}
