import type { Bounds, Point } from "@ride-cargo/core";

/** About 350 m either way, so that a single point shows its streets. */
const LEAST_HALF_SPAN = 0.003;

function span(values: number[]): [number, number] {
  const [low, high] = [
    values.reduce((a, b) => Math.min(a, b)),
    values.reduce((a, b) => Math.max(a, b)),
  ];
  const middle = (low + high) / 2;
  return [Math.min(low, middle - LEAST_HALF_SPAN), Math.max(high, middle + LEAST_HALF_SPAN)];
}

export function boundsAround(points: Point[]): Bounds | null {
  if (points.length === 0) return null;
  const [south, north] = span(points.map(({ lat }) => lat));
  const [west, east] = span(points.map(({ lng }) => lng));
  return { south, west, north, east };
}
