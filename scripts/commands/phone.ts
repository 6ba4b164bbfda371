import { join } from "node:path";
import { buildServer } from "../build/server";
import { EXPO, OFFLINE } from "../support/expo";
import { MOBILE, ROOT, SERVER_MAIN, TYPED_IN } from "../support/paths";
import { extraArguments, start } from "../support/processes";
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
  const expo = start(process.execPath, [EXPO, "start", ...extraArguments], {
    cwd: MOBILE,
    env: { ...OFFLINE, ...process.env, NODE_ENV: "development", FORWARD_API_TO: server.url },
  });
  // Neither is of use without the other.
  process.exitCode = await Promise.race([server.ended, expo.ended]);
  await expo.stop();
} finally {
  await server.stop();
}
