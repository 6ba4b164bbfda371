import type { Destination } from "./routes";

/**
 * Names a screen that is likely to be opened next, for the browser to mount ahead of the tap.
 * A phone mounts it on the tap, as its keyboard opens reliably only for a field that has just mounted.
 */
export function Preload(_: Destination) {
  return null;
}
