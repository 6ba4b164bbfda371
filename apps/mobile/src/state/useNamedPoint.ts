import type { Place, Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { api } from "./api";

/** A point with its address, or with its coordinates for a label when the lookup fails. */
export function useNamedPoint(point: Point | null) {
  const { data, currentData, isFetching } = api.useNamePointQuery(
    point ? { query: point } : skipToken,
  );
  // While a point that just moved is looked up, its previous label is the better guess.
  const label = (isFetching ? data : currentData)?.label;
  const place = useMemo(
    (): Place | null =>
      point && { ...point, label: label ?? `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` },
    [point, label],
  );
  return { place, naming: isFetching, named: label !== undefined };
}
