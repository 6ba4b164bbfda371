// Millions of nodes in typed arrays: as objects they would take ten times the memory.
import type { Point } from "@ride-cargo/core";
import { units, UNITS_PER_DEGREE, type OsmNode } from "../osmWriter";
import { lowerBound } from "../places/collections";

/** A list of numbers that grows outside the JavaScript heap. */
export class NumberList {
  length = 0;
  private room = new Float64Array(1024);

  push(value: number): void {
    if (this.length === this.room.length) {
      const larger = new Float64Array(this.length * 2);
      larger.set(this.room);
      this.room = larger;
    }
    this.room[this.length++] = value;
  }

  get values(): Float64Array {
    return this.room.subarray(0, this.length);
  }
}

/** The ids of at least two nodes, all of them in the extract. */
export type Run = [number, number, ...number[]];

/** No latitude is this low. */
const UNKNOWN = -(2 ** 31);

/** The positions of just the nodes asked for, in 16 bytes each. */
export class NodeTable {
  private readonly ids: Float64Array;
  private readonly lats: Int32Array;
  private readonly lngs: Int32Array;

  constructor(wanted: ArrayLike<number>) {
    const ids = new Float64Array(wanted).sort();
    let count = 0;
    for (const id of ids) if (count === 0 || id !== ids[count - 1]) ids[count++] = id;
    this.ids = ids.slice(0, count);
    this.lats = new Int32Array(count).fill(UNKNOWN);
    this.lngs = new Int32Array(count);
  }

  /** Keeps the position if the node was asked for, and says whether it was. */
  offer(id: number, lat: number, lng: number): boolean {
    const row = lowerBound(this.ids, id);
    if (this.ids[row] !== id) return false;
    this.lats[row] = units(lat);
    this.lngs[row] = units(lng);
    return true;
  }

  /** Undefined for a node beyond the edge of the extract. */
  get(id: number): Point | undefined {
    const row = lowerBound(this.ids, id);
    return this.ids[row] === id ? this.pointAt(row) : undefined;
  }

  /** The stretches of a way that lie in the extract. One that leaves and comes back is two. */
  runsOf(refs: number[]): Run[] {
    const gaps = refs.flatMap((ref, i) => (this.get(ref) ? [] : i));
    return [-1, ...gaps]
      .map((gap, i) => refs.slice(gap + 1, gaps[i]))
      .filter((run): run is Run => run.length > 1);
  }

  /** The nodes that were found, in the order of their ids. */
  *[Symbol.iterator](): Generator<OsmNode> {
    let row = 0;
    for (const id of this.ids) {
      const point = this.pointAt(row++);
      if (point) yield { id, lat: point.lat, lng: point.lng };
    }
  }

  private pointAt(row: number): Point | undefined {
    const lat = this.lats[row] ?? UNKNOWN;
    const lng = this.lngs[row] ?? UNKNOWN;
    if (lat === UNKNOWN) return undefined;
    return { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE };
  }
}
