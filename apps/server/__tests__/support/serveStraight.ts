/** The real server as a process, set by its environment, with fixed places for a region. */
import { runServer } from "../../src/commands/runServer";
import { startServer } from "../../src/server";
import { readSettings } from "../../src/settings";
import { straightGeo } from "./straightGeo";

await runServer(() => startServer(readSettings(process.env), { geo: straightGeo() }));
