import { decodePath, prepareRoute, type Order, type TrackedRoute } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo, useState } from "react";
import { api } from "./api";
import { useRetryOptions } from "./useRetryOptions";

const { useQueryState, useQuerySubscription } = api.injectEndpoints({
  endpoints: (build) => ({
    orderRoute: build.query<TrackedRoute, { id: string; routeId: string }>({
      query: ({ id }) => ({ name: "orderRoute", input: { params: { id } } }),
    }),
  }),
}).endpoints.orderRoute;

/** The road that the order's ETA follows. The last one stays until the driver's leg is over. */
export function useDriverRoute({ id, status, providerId, tracking }: Order) {
  const call = tracking?.routeId ? { id, routeId: tracking.routeId } : skipToken;
  const { currentData, error } = useQueryState(call);
  useQuerySubscription(call, { ...useRetryOptions(error), refetchOnFocus: false });

  const leg = `${providerId} ${status}`;
  const [held, hold] = useState({ leg, polyline: "" });
  const polyline = currentData?.polyline ?? (held.leg === leg ? held.polyline : "");
  if (held.polyline !== polyline) hold({ leg, polyline });

  return useMemo(() => {
    const [start] = decodePath(polyline);
    // Only its line is used, so it needs no figures.
    return start
      ? prepareRoute({ polyline, steps: [], distanceKm: 0, durationMin: 0 }, start)
      : null;
  }, [polyline]);
}
