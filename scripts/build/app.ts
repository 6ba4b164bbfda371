import { exportApp } from "../support/expo";
import { ensureBuilt } from "./cached";
import { precompress } from "./precompress";

const SOURCES = [
  "apps/mobile/{src,assets,public}/**",
  "apps/mobile/{index.ts,global.css,package.json,app.config.ts,{babel,metro,tailwind}.config.js}",
  "packages/core/src",
  "package-lock.json",
  "scripts/{build/app,build/precompress,support/expo}.ts",
];

export const buildWeb = () =>
  ensureBuilt({
    name: "web",
    sources: SOURCES,
    async make(outDir) {
      await exportApp("web", outDir);
      await precompress(outDir);
    },
  });

/** The Hermes compiler has no build for Linux on Arm, where a bundle stays JavaScript. */
const BYTECODE = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

export const buildPhoneBundle = (platform: "ios" | "android") =>
  ensureBuilt({
    name: platform,
    sources: SOURCES,
    make: (outDir) => exportApp(platform, outDir, ...BYTECODE),
  });
