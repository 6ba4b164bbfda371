// What the worker thread can be asked to do. A bundle takes this file as a second entry point.
import { parentPort } from "node:worker_threads";
import type { Point } from "@ride-cargo/core";
import { buildStore } from "./build/buildStore";
import { createReverse } from "./reverse";
import { createSearch } from "./search/createSearch";
import { openStore } from "./store";

function open(dir: string) {
  const store = openStore(dir);
  return { search: createSearch(store), reverse: createReverse(store) };
}

// Every call names the folder, so a thread that replaces a failed one loads it again by itself.
let opened: ReturnType<typeof open> | undefined;
const placesIn = (dir: string) => (opened ??= open(dir));

export const build = ({ osmFile, outDir }: { osmFile: string; outDir: string }) =>
  buildStore(osmFile, outDir, (message) => parentPort?.postMessage(message));

export function load({ dir }: { dir: string }) {
  placesIn(dir);
}

export const search = ({ dir, text, near }: { dir: string; text: string; near: Point | null }) =>
  placesIn(dir).search(text, near);

export const reverse = ({ dir, point }: { dir: string; point: Point }) =>
  placesIn(dir).reverse(point);
