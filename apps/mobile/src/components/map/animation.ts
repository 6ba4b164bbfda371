/** Moving a marker, whose position the map takes only as a prop. */
import type { Point } from "@ride-cargo/core";

const FRAME_MS = 50;
/** Further than anyone drives between two fixes. */
export const JUMP_M = 2000;

export const between = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat * (1 - share) + to.lat * share,
  lng: from.lng * (1 - share) + to.lng * share,
});

/** Calls `onFrame` with the share of the time that has passed, last with 1. Gives the function that stops it. */
export function animate(durationMs: number, onFrame: (share: number) => void) {
  const startedAt = Date.now();
  const timer = setInterval(() => {
    const elapsedMs = Math.abs(Date.now() - startedAt);
    if (elapsedMs >= durationMs) clearInterval(timer);
    onFrame(elapsedMs >= durationMs ? 1 : elapsedMs / durationMs);
  }, FRAME_MS);
  return () => clearInterval(timer);
}
