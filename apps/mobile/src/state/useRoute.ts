import { decodePath, toPointPair, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useDeferredValue, useMemo } from "react";
import { api } from "./api";
import { isCallFailure } from "./failures";

const { useQueryState, useQuerySubscription } = api.endpoints.route;

/** The road between two points, once both are known. While `paused`, it is not asked for. */
export function useRoute(
  start: Point | null | undefined,
  end: Point | null | undefined,
  paused = false,
) {
  const [from, to] = [start && toPointPair(start), end && toPointPair(end)];
  const call = useMemo(() => (from && to ? { query: { from, to } } : skipToken), [from, to]);
  // A known route shows at once, but asking the server waits until the tap has been answered.
  const asked = useDeferredValue<typeof call>(paused ? skipToken : call, skipToken);
  const { refetch } = useQuerySubscription(asked);
  const { currentData: route, error, isFetching } = useQueryState(call);
  const polyline = route?.polyline;
  const path = useMemo(
    () => (polyline === undefined ? undefined : decodePath(polyline)),
    [polyline],
  );
  const failure = asked === call && !route && !isFetching && isCallFailure(error) ? error : null;
  return { route, path, failure, retry: () => void refetch() };
}
