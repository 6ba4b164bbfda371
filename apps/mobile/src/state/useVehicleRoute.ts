import { decodePath, toPointPair, type Place, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { isCallFailure } from "./failures";
import { providerApi } from "./providerApi";
import { useRetryOptions } from "./useRetryOptions";

const { useQueryState, useQuerySubscription } = providerApi.endpoints.vehicleRoute;

/** The road that the provider's own vehicle can take from a position or a stop, on a booking's date. */
export function useVehicleRoute(start: Point | Place | null, end: Place, at: string | null) {
  const call = start
    ? {
        from: toPointPair(start),
        fromStop: "label" in start ? ("true" as const) : undefined,
        to: toPointPair(end),
        at: at ?? undefined,
      }
    : skipToken;
  const { currentData: route, error } = useQueryState(call);
  useQuerySubscription(call, useRetryOptions(error));
  const path = useMemo(() => route && decodePath(route.polyline), [route]);
  const refusal = isCallFailure(error) && error.code === "no_route" ? error.message : null;
  const unanswered = start !== null && !route && !refusal;
  return {
    route,
    path,
    refusal,
    isLoading: unanswered && !error,
    failed: unanswered && Boolean(error),
  };
}
