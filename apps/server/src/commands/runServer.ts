import type { RunningServer } from "../server";

function fail(error: unknown) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

const reportLostLog = (error: Error) => console.error(`Log lines are being lost. ${error.message}`);

/** Runs a server as this process's job: prints its address or why it can't start, and heeds signals. */
export async function runServer(start: () => Promise<RunningServer>) {
  // A log on a full disk, or one whose reader has gone, would otherwise end the process.
  process.stdout.once("error", reportLostLog).on("error", () => {});
  try {
    const server = await start();
    // Not `once`: under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
    for (const signal of ["SIGINT", "SIGTERM"]) {
      process.on(signal, () => void server.close().catch(fail));
    }
    console.log(`Ride Cargo is at ${server.url}`);
  } catch (error) {
    fail(error);
  }
}
