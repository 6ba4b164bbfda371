import { decodePath, toPointPair, type Point } from "@ride-cargo/core";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { api } from "./api";
import { isCallFailure } from "./failures";

/** The road between two points, once both are known. */
export function useRoute(from: Point | null | undefined, to: Point | null | undefined) {
  const call = from && to ? { query: { from: toPointPair(from), to: toPointPair(to) } } : skipToken;
  const { currentData: route, error, isFetching, refetch } = api.useRouteQuery(call);
  const polyline = route?.polyline;
  const path = useMemo(
    () => (polyline === undefined ? undefined : decodePath(polyline)),
    [polyline],
  );
  const failure = !route && !isFetching && isCallFailure(error) ? error : null;
  return { route, path, failure, retry: () => void refetch() };
}
