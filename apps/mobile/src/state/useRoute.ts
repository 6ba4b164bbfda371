import { decodePath, toPointPair, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { api } from "./api";
import { failureOf } from "./failures";

type End = Point | null | undefined;

/** The road between two points, once both are known. A booking's is the one that is open at its time. */
export function useRoute(start: End, end: End, scheduledAt?: string | null) {
  const at = scheduledAt ?? undefined;
  const result = api.useRouteQuery(
    start && end ? { query: { from: toPointPair(start), to: toPointPair(end), at } } : skipToken,
  );
  const route = result.currentData;
  const failure = route ? null : failureOf(result);
  const polyline = route?.polyline;
  const path = useMemo(
    () => (polyline === undefined ? undefined : decodePath(polyline)),
    [polyline],
  );
  return {
    route,
    /** Can stay on screen while the next one is found. */
    lastRoute: failure ? undefined : result.data,
    path,
    failure,
    retry: () => void result.refetch(),
  };
}
