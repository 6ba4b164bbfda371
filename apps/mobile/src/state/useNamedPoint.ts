import { straightLineKm, type Place, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { api } from "./api";

/** Further than a passenger travels between two fixes. */
const NEARBY_KM = 0.5;

const coordinatesOf = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** A point with its address, or with its coordinates for a label when the lookup keeps failing. */
export function useNamedPoint(point: Point | null) {
  const {
    data,
    currentData,
    isFetching: naming,
  } = api.useNamePointQuery(point ? { query: { lat: point.lat, lng: point.lng } } : skipToken);
  // While a point that just moved is looked up, its previous label is the better guess.
  const latest = naming ? data : currentData;
  const found = point && latest && straightLineKm(latest, point) < NEARBY_KM ? latest : null;
  const label = found?.label;
  const place = useMemo(
    (): Place | null => point && { ...point, label: label ?? coordinatesOf(point) },
    [point, label],
  );
  return { place, naming, named: found !== null, farFromRoad: currentData?.nearRoad === false };
}

/** A stop that was chosen while no address could be had gets one as soon as it can. */
export function useNamedStop<S extends Place | null>(stop: S): S | Place {
  return useNamedPoint(stop && stop.label === coordinatesOf(stop) ? stop : null).place ?? stop;
}
