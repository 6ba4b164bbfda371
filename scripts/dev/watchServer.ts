import { join } from "node:path";
import { ROOT, TYPED_IN } from "../support/paths";
import { freePort } from "../support/ports";
import { serve } from "../support/serving";

/** tsx finds what the server imports by itself, but not what its threads do. */
const SOURCES = join(ROOT, "apps/server/src");

/** Starts the demo's server, and again at the same address whenever a source of it is saved. */
export async function watchServer(dataDir: string, env: NodeJS.ProcessEnv = {}) {
  const watch = ["watch", "--clear-screen=false", "--include", SOURCES];
  return serve("tsx", [...watch, join(import.meta.dirname, "demoServer.ts"), dataDir], {
    cwd: TYPED_IN,
    env: { ...env, PORT: await freePort() },
  });
}
