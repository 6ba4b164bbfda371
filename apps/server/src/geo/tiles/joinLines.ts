import { addTo } from "../places/collections";

/**
 * Joins lines of node ids where one ends and the next begins. OpenStreetMap splits a street at
 * every change of tags, into pieces too short to carry a name or to survive simplifying at low zooms.
 */
export function joinLines(lines: number[][]): number[][] {
  const linesAt = new Map<number | undefined, number[][]>();
  for (const line of lines) {
    for (const end of [line[0], line.at(-1)]) addTo(linesAt, end, line);
  }

  const unused = new Set(lines);
  const extend = (path: number[]) => {
    for (;;) {
      const end = path.at(-1);
      const next = linesAt.get(end)?.find((line) => unused.has(line));
      if (!next) return path;
      unused.delete(next);
      for (const ref of (next[0] === end ? next : next.toReversed()).slice(1)) path.push(ref);
    }
  };

  const joined: number[][] = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend([...line]).reverse()));
  }
  return joined;
}
