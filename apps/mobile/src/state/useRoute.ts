import { decodePath, toPointPair, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { api } from "./api";
import { isCallFailure } from "./failures";

/** The road between two points, once both are known. */
export function useRoute(start: Point | null | undefined, end: Point | null | undefined) {
  const {
    currentData: route,
    error,
    isFetching,
    refetch,
  } = api.useRouteQuery(
    start && end ? { query: { from: toPointPair(start), to: toPointPair(end) } } : skipToken,
  );
  const polyline = route?.polyline;
  const path = useMemo(
    () => (polyline === undefined ? undefined : decodePath(polyline)),
    [polyline],
  );
  const failure = !route && !isFetching && isCallFailure(error) ? error : null;
  return { route, path, failure, retry: () => void refetch() };
}
