import { straightLineKm, type Place, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { api } from "./api";

/** Further than a passenger travels between two fixes. */
const NEARBY_KM = 0.5;

/** A point with its address, or with its coordinates for a label when the lookup fails. */
export function useNamedPoint(point: Point | null, paused = false) {
  const { data, currentData, isFetching } = api.useNamePointQuery(
    point && !paused ? { query: point } : skipToken,
  );
  const naming = isFetching || (paused && point !== null);
  // While a point that just moved is looked up, its previous label is the better guess.
  const found = naming ? data : currentData;
  const label = found?.label;
  const place = useMemo(
    (): Place | null =>
      point && { ...point, label: label ?? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` },
    [point, label],
  );
  const named = Boolean(point && found && straightLineKm(found, point) < NEARBY_KM);
  return { place, naming, named };
}
