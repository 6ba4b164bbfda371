import { decodePath, toPointPair, type Place, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { isCallFailure } from "./failures";
import { providerApi } from "./providerApi";

/** The road that the provider's own vehicle can take from a position or a stop, on a booking's date. */
export function useVehicleRoute(start: Point | Place | null, end: Place, at: string | null) {
  const {
    currentData: route,
    error,
    isLoading,
  } = providerApi.useVehicleRouteQuery(
    start
      ? {
          from: toPointPair(start),
          fromStop: "label" in start ? "true" : undefined,
          to: toPointPair(end),
          at: at ?? undefined,
        }
      : skipToken,
  );
  const path = useMemo(() => route && decodePath(route.polyline), [route]);
  const refusal = isCallFailure(error) && error.code === "no_route" ? error.message : null;
  return { route, path, refusal, isLoading };
}
