import { isInside, type Fix } from "@ride-cargo/core";
import type { RootState } from "../reducer";
import { selectRegion, serverTime } from "./session";

export const selectPoint = (state: RootState) => state.position.point;

/** A fix is dated by the phone's clock, right or wrong, or on Android perhaps by the satellites'. */
export const ageOf = (state: RootState, { at }: Fix) =>
  Math.min(Math.abs(Date.now() - at), Math.abs(serverTime(state) - at));

export function selectOutsideRegion(state: RootState): boolean {
  const [point, region] = [selectPoint(state), selectRegion(state)];
  return point !== null && region !== null && !isInside(point, region.bounds);
}

/** The user's position, if it is still known and one that the service covers. */
export const selectPointInRegion = (state: RootState) =>
  state.position.problem || selectOutsideRegion(state) ? null : selectPoint(state);
