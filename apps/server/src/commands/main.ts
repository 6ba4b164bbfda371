import { parseArgs } from "node:util";
import { runServer } from "./runServer";
import { startServer } from "../server";
import { readSettings } from "../settings";

await runServer(() => {
  const { values } = parseArgs({ options: { web: { type: "string" } } });
  return startServer(readSettings(process.env), { webDir: values.web });
});
