import { join } from "node:path";
import { asTyped, ROOT, WEB_BUILD } from "../support/paths";
import { extraArguments, runTypeScript } from "../support/processes";
import "./build";

const demo = join(ROOT, "apps/server/demo/main.ts");
await runTypeScript([demo, "--web", WEB_BUILD, ...extraArguments], asTyped());
