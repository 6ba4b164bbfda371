import { buildWeb } from "../build/app";
import { buildServer } from "../build/server";

await Promise.all([buildServer(), buildWeb()]);
