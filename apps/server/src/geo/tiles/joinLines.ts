import type { Point } from "@ride-cargo/core";

/**
 * Joins lines where one ends and the next begins. OpenStreetMap splits a street at every change of
 * tags, into pieces too short to carry a name or to survive simplifying at low zooms.
 */
export function joinLines(lines: Point[][]): Point[][] {
  const linesAt = new Map<Point | undefined, Point[][]>();
  for (const line of lines) {
    for (const end of [line[0], line.at(-1)]) linesAt.set(end, [...(linesAt.get(end) ?? []), line]);
  }

  const unused = new Set(lines);
  const extend = (path: Point[]) => {
    for (;;) {
      const end = path.at(-1);
      const next = linesAt.get(end)?.find((line) => unused.has(line));
      if (!next) return path;
      unused.delete(next);
      for (const point of (next[0] === end ? next : next.toReversed()).slice(1)) path.push(point);
    }
  };

  const joined: Point[][] = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend([...line]).reverse()));
  }
  return joined;
}
