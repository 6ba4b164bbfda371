// Many short lists of numbers in two flat arrays, which load at once and take little memory.
import { NumberList } from "../region/nodeTable";

/** List number n holds the items from `starts[n]` up to `starts[n + 1]`. */
export interface Lists {
  starts: Uint32Array;
  items: Int32Array;
}

export const listAt = ({ starts, items }: Lists, id: number) =>
  items.subarray(starts[id] ?? 0, starts[id + 1] ?? 0);

/** Takes items for any list in any order. Each list keeps the order of its own. */
export function collectLists() {
  const ids = new NumberList();
  const added = new NumberList();
  return {
    add(id: number, item: number) {
      ids.push(id);
      added.push(item);
    },
    /** `renumbered` maps the ids that were given to the ones wanted. */
    finish(count: number, renumbered = (id: number) => id): Lists {
      const starts = new Uint32Array(count + 1);
      const owners = Uint32Array.from(ids.values).map(renumbered);
      for (const id of owners) starts[id + 1] = (starts[id + 1] ?? 0) + 1;
      starts.forEach((size, id) => (starts[id] = size + (starts[id - 1] ?? 0)));

      const items = new Int32Array(added.length);
      const next = starts.slice();
      const { values } = added;
      owners.forEach((id, position) => {
        const at = next[id] ?? 0;
        items[at] = values[position] ?? 0;
        next[id] = at + 1;
      });
      return { starts, items };
    },
  };
}

/** Takes whole lists, one after the other. */
export function appendLists() {
  const ends = new NumberList();
  const items = new NumberList();
  ends.push(0);
  return {
    add(list: Iterable<number>) {
      for (const item of list) items.push(item);
      ends.push(items.length);
      return ends.length - 2;
    },
    finish: (): Lists => ({
      starts: new Uint32Array(ends.values),
      items: new Int32Array(items.values),
    }),
  };
}
