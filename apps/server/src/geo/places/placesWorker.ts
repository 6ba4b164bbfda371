// What the worker thread can be asked to do. A bundle takes this file as a second entry point.
import type { Point } from "@ride-cargo/core";
import { accessPointOf } from "./accessPoint";
import { namePoint } from "./reverse";
import { createSearch } from "./search/createSearch";
import { openStore } from "./store";

function open(dir: string) {
  const store = openStore(dir);
  return { store, search: createSearch(store) };
}

// Every call names the folder, so a thread that replaces a failed one loads it again by itself.
let opened: ReturnType<typeof open> | undefined;
const placesIn = (dir: string) => (opened ??= open(dir));

export function load({ dir }: { dir: string }) {
  placesIn(dir);
}

export const search = ({ dir, text, near }: { dir: string; text: string; near: Point | null }) =>
  placesIn(dir).search(text, near);

export const reverse = ({ dir, point }: { dir: string; point: Point }) =>
  namePoint(point, placesIn(dir).store);

export const accessPoints = ({ dir, stops }: { dir: string; stops: Point[] }) =>
  stops.map((stop) => accessPointOf(stop, placesIn(dir).store));
