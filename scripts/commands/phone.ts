import { join } from "node:path";
import { buildServer } from "../build/server";
import { serveApp } from "../support/expo";
import { ROOT, SERVER_MAIN, TYPED_IN } from "../support/paths";
import { extraArguments } from "../support/processes";
import { PRIVATE_SERVER, serve } from "../support/serving";

const DATA_DIR = join(ROOT, "data/phone");

await buildServer();
const server = await serve(process.execPath, [SERVER_MAIN], {
  cwd: TYPED_IN,
  env: { ...PRIVATE_SERVER, DATA_DIR },
});
try {
  console.log(`The server keeps its data in ${DATA_DIR}.`);
  console.log("Phones reach it through Expo without TLS: use a network you trust.");
  process.exitCode = await serveApp(server, extraArguments);
} finally {
  await server.stop();
}
