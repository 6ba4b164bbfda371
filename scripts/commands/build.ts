import { buildWeb } from "../build/app";
import { buildServer } from "../build/server";

await buildServer();
await buildWeb();
