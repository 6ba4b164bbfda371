// Every named way, and the unnamed ones on which a vehicle can stop.
import type { Point } from "@ride-cargo/core";
import { openLines, type Lines } from "./lines";
import { listAt, type Lists } from "./lists";

/** From the best place to meet a vehicle to the worst. */
export const GRADE = { street: 0, service: 1, closed: 2, path: 3, motorway: 4, tunnel: 5 };
export const UNNAMED = -1;

export interface RoadIndex {
  lines: Lines;
  /** These have one value for each line. */
  grades: Uint8Array;
  entryIds: Int32Array;
  /** The lines of each street. Streets come first among the entries. */
  linesOf: Lists;
}

/** A path names a point only if it is this much nearer than any street. */
const PATH_LEAD_KM = 0.03;

export function openRoads(index: RoadIndex) {
  const lines = openLines(index.lines);
  const gradeOf = (id: number) => index.grades[id] ?? GRADE.tunnel;
  const entryOf = (id: number) => index.entryIds[id] ?? UNNAMED;
  const allowsStop = (id: number) => gradeOf(id) <= GRADE.service;
  const isAboveGround = (id: number) => gradeOf(id) < GRADE.tunnel;

  /** The street that people would name a point by: never a tunnel, and a motorway last. */
  function streetAt(point: Point, maxKm: number, isWanted = (_entryId: number) => true) {
    const nearestUpTo = (grade: number, km: number) =>
      lines.nearest(
        point,
        km,
        (id) => gradeOf(id) <= grade && entryOf(id) !== UNNAMED && isWanted(entryOf(id)),
      );
    const street = nearestUpTo(GRADE.closed, maxKm);
    const pathKm = street ? street.km - PATH_LEAD_KM : maxKm;
    const path = pathKm > 0 ? nearestUpTo(GRADE.path, pathKm) : undefined;
    const found = path ?? street ?? nearestUpTo(GRADE.motorway, maxKm);
    return found && { entryId: entryOf(found.id), km: found.km };
  }

  return {
    ...lines,
    entryOf,
    allowsStop,
    isAboveGround,
    streetAt,
    linesOf: (entryId: number) => listAt(index.linesOf, entryId),
    isStreet: (entryId: number) => entryId + 1 < index.linesOf.starts.length,
    /** Picks out a street's lines, but for those underground. */
    surfaceOf: (entryId: number) => (id: number) => entryOf(id) === entryId && isAboveGround(id),
    nearestStop: (point: Point, maxKm: number) => lines.nearest(point, maxKm, allowsStop),
  };
}

export type RoadLines = ReturnType<typeof openRoads>;
