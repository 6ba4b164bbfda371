/** The demo from its sources. The simulation runs here, so that it outlasts the server's restarts. */
import { setTimeout as sleep } from "node:timers/promises";
import { demoSettings } from "../../apps/server/demo/settings";
import { startSimulation } from "../../apps/server/demo/simulation";
import { welcome } from "../../apps/server/demo/welcome";
import { watchServer } from "../dev/watchServer";
import { serveApp } from "../support/expo";
import { ensureCompiled } from "../support/nativeModules";
import { freePort } from "../support/ports";
import { extraArguments } from "../support/processes";
import { inScratch } from "../support/scratch";

function reportUnlessRestarting(actor: string, error: unknown) {
  const unreachable = error instanceof TypeError && error.message === "fetch failed";
  if (!unreachable) console.error(`${actor}:`, error);
}

async function announceOnceServing(url: string) {
  while (!(await fetch(url, { method: "HEAD" }).catch(() => null)))
    await sleep(200, null, { ref: false });
  console.log(`Ride Cargo is at ${url}`);
}

await ensureCompiled();
await inScratch(async (dataDir) => {
  const port = await freePort(demoSettings(dataDir).port).catch((cause: unknown) => {
    throw new Error(`Choose another PORT. ${String(cause)}`, { cause });
  });
  const server = await watchServer(dataDir);
  try {
    const simulation = await startSimulation({ url: server.url, onError: reportUnlessRestarting });
    console.log(welcome(simulation, dataDir));
    console.log(`The API is at ${server.url}`);
    void announceOnceServing(`http://localhost:${port}`);
    const options = ["--localhost", "--port", port, ...extraArguments];
    process.exitCode = await serveApp(server, options).finally(simulation.stop);
  } finally {
    await server.stop();
  }
});
