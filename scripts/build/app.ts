import { runMetro } from "../support/expo";
import { ensureBuilt } from "./cached";
import { minify, precompress } from "./shrink";

export const buildWeb = () =>
  ensureBuilt({
    name: "web",
    sources: [
      "apps/mobile/{src,assets,public}/**",
      "apps/mobile/{index.ts,global.css,package.json,app.config.ts,{babel,metro,tailwind}.config.js}",
      "packages/core/src",
      "package-lock.json",
      "scripts/{build/app,build/shrink,support/expo}.ts",
    ],
    async make(outDir) {
      await runMetro(["export", "--platform", "web", "--no-minify", "--output-dir", outDir]);
      await minify(outDir);
      await precompress(outDir);
    },
  });
