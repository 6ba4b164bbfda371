/** The demo's server without its simulation, on data that outlasts it: `demoServer.ts <folder>`. */
import { z } from "zod";
import { demoSettings } from "../../apps/server/demo/settings";
import { runServer } from "../../apps/server/src/commands/runServer";
import { startServer } from "../../apps/server/src/server";

await runServer(() => startServer(demoSettings(z.string().parse(process.argv[2])), { demo: true }));
