import { fork } from "node:child_process";
import { once } from "node:events";
import type { Point } from "@ride-cargo/core";
import { workerFile } from "../../services/workerFile";
import type { ProgressListener } from "../types";
import type { ImportPaths } from "./importThreadWorker";
import { HOW_TO_CUT, RegionFileProblem } from "./problem";
import type { RegionFacts } from "./store";

export interface ImportResult extends Pick<RegionFacts, "mainTown" | "bounds" | "center"> {
  /** Short trips along central roads, to try the graph with. */
  trips: [Point, Point][];
}

/** A `problem` lies in the operator's file, and a `failure` anywhere else. */
export type ImportMessage =
  { progress: string } | { result: ImportResult } | { problem: string } | { failure: string };

/** The import has a process of its own, since a thread leaves freed memory with the server. */
export async function runImport(paths: ImportPaths, onProgress: ProgressListener) {
  const program = workerFile(new URL("importProcessWorker", import.meta.url));
  const child = fork(program, [JSON.stringify(paths)], { execArgv: [] });
  let outcome: ImportResult | Error | undefined;
  child.on("message", (message: ImportMessage) => {
    if ("progress" in message) onProgress(message.progress);
    if ("result" in message) outcome = message.result;
    if ("problem" in message) outcome = new RegionFileProblem(message.problem);
    if ("failure" in message) outcome = new Error(`The region's import failed: ${message.failure}`);
  });
  await once(child, "close");
  outcome ??= stoppedWith(child.signalCode ?? `exit code ${child.exitCode}`);
  if (outcome instanceof Error) throw outcome;
  return outcome;
}

function stoppedWith(ending: string) {
  const advice = ending === "SIGKILL" ? ` The machine may be out of memory. ${HOW_TO_CUT}` : "";
  return new Error(`The region's import stopped with ${ending}.${advice}`);
}
