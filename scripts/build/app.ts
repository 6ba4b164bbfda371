import { exportApp } from "../support/expo";
import { ensureBuilt } from "./cached";

const SOURCES = [
  "apps/mobile/{src,assets,public}/**",
  "apps/mobile/{index.ts,global.css,package.json,app.config.ts,{babel,metro,tailwind}.config.js}",
  "packages/core/src",
  "package-lock.json",
  "scripts/{build/app,support/expo}.ts",
];

export const buildWeb = () =>
  ensureBuilt({ name: "web", sources: SOURCES, make: (outDir) => exportApp("web", outDir) });
