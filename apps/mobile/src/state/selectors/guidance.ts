import { headingOf, prepareRoute, straightLineKm, TIMING } from "@ride-cargo/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../reducer";
import { ageOf } from "./position";
import { selectOffline } from "./session";
import { selectActiveJob, type Job } from "./trips";

/** Where the job's next step is taken. Arrived may be tapped early, so the pickup stays until Start. */
export const nextStopOf = ({ status }: Job) => (status === "in_progress" ? "dropoff" : "pickup");

/** Names the stretch of the job being driven, or null when there is none. */
export function selectLegKey(state: RootState): string | null {
  const job = selectActiveJob(state);
  return job && `${job.id}:${nextStopOf(job)}`;
}

export const selectLeg = (state: RootState) =>
  state.trips.leg?.key === selectLegKey(state) ? state.trips.leg : null;

export const selectPreparedRoute = createSelector(
  [(state: RootState) => selectLeg(state)?.route, (state: RootState) => selectLeg(state)?.origin],
  (route, origin) => (route && origin ? prepareRoute(route, origin) : null),
);

export function selectProgress(state: RootState) {
  const leg = selectLeg(state);
  return leg?.route ? (state.guidance.progress ?? leg.progress) : null;
}

/** The way that the vehicle faces. Once it has stopped, only guidance still knows. */
export function selectHeading({ position: { fix }, guidance: { progress } }: RootState) {
  if (!fix) return undefined;
  const isRecent = progress && Math.abs(fix.at - progress.at) < TIMING.staleAfterMs;
  return headingOf(isRecent ? progress.motion.heading : null, fix) ?? undefined;
}

/** Null without a position to trust. The road may end some way from the pin, so the nearer counts. */
export function selectKmFromStop(state: RootState): number | null {
  const job = selectActiveJob(state);
  const { fix, problem } = state.position;
  if (!job || !fix || problem || state.guidance.gpsLost) return null;
  if (ageOf(state, fix) > TIMING.staleAfterMs) return null;
  const ends = [job[nextStopOf(job)], ...(selectPreparedRoute(state)?.path.slice(-1) ?? [])];
  return Math.min(...ends.map((end) => straightLineKm(fix, end)));
}

/** A driver who has tapped Arrived this near is waiting, and needs no more directions. */
const WAITING_KM = 0.1;
/** Leaving the road this near the stop is driving into its yard. */
const YARD_KM = 0.05;

/** What the driver has to be told first. Null when there is no job under way. */
export function selectGuidanceStatus(state: RootState) {
  const job = selectActiveJob(state);
  if (!job) return null;
  const progress = selectProgress(state);
  const kmFromStop = selectKmFromStop(state);
  const isThere = kmFromStop === null ? progress?.arrived : kmFromStop < WAITING_KM;
  if (job.status === "arrived" && isThere) return "atStop";
  if (state.guidance.gpsLost || state.position.problem) return "gpsLost";
  if (selectLeg(state)?.refusal) return "noRoute";
  if (!progress) return selectOffline(state) ? "notRouted" : "routing";
  if (progress.offRoute && kmFromStop !== null && kmFromStop < YARD_KM) return "atStop";
  if (progress.offRoute) return state.connection.link === "online" ? "rerouting" : "offRoute";
  return progress.arrived ? "atStop" : "onRoute";
}

export type GuidanceStatus = NonNullable<ReturnType<typeof selectGuidanceStatus>>;

/** The progress, for as long as its figures are true. A saved one is from some time ago. */
export const selectLiveProgress = (state: RootState) =>
  selectGuidanceStatus(state) === "onRoute" ? state.guidance.progress : null;
