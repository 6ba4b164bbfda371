import {
  followReport,
  metresBetween,
  positionAlong,
  TIMING,
  type Point,
  type PreparedRoute,
  type RouteProgress,
  type Tracking,
} from "@ride-cargo/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { animate, between, JUMP_M } from "./animation";

interface Pose {
  point: Point;
  heading: number;
  /** On the route, the index of the last point passed. */
  segment?: number;
}

interface Shown extends Pose {
  /** Where on which route, if it is on one. */
  on?: { route: PreparedRoute; alongM: number };
}

/** The way is this far done when the next fix is due. The rest is spun out, should that be a poll late. */
const SHARE_WHEN_DUE = 0.9;
const DUE = TIMING.presenceMs / (TIMING.presenceMs + TIMING.pollMs);

const ease = (time: number) =>
  time < DUE ? (SHARE_WHEN_DUE * time) / DUE : 1 - ((1 - SHARE_WHEN_DUE) * (1 - time)) / (1 - DUE);

function place(
  route: PreparedRoute,
  last: RouteProgress | null,
  point: Point,
  heading: number | null,
  at: number,
) {
  const progress = followReport(route, last, { ...point, heading, at });
  return { progress, on: progress?.matched ? { route, alongM: progress.alongM } : undefined };
}

/** By the road where both ends are on it. A new route is first joined where it starts. */
function wayBetween(from: Shown, to: Shown): (share: number) => Shown {
  if (!to.on)
    return (share) => ({ point: between(from.point, to.point, share), heading: to.heading });
  const { route, alongM: endM } = to.on;
  const start = positionAlong(route, 0).point;
  const startM = from.on?.route === route ? from.on.alongM : -metresBetween(from.point, start);
  return (share) => {
    const alongM = startM + (endM - startM) * share;
    if (alongM >= 0) return { ...positionAlong(route, alongM), on: { route, alongM } };
    return { point: between(from.point, start, 1 - alongM / startM), heading: from.heading };
  };
}

/** Where to show a tracked driver, who drives on from fix to fix without a stop. */
export function useDriveAlong(
  { lat, lng, heading, updatedAt }: Tracking,
  route: PreparedRoute | null,
): Pose {
  const [pose, setPose] = useState<Shown>({ point: { lat, lng }, heading: heading ?? 0 });
  const shown = useRef<Shown | null>(null);
  const followed = useRef<{
    route: PreparedRoute | null;
    progress?: RouteProgress | null;
    at: number;
  }>({
    route: null,
    at: 0,
  });

  // A covered map gets no fixes, so the first one after that is no next step.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return void (shown.current = null);
    const [point, at, last] = [{ lat, lng }, Date.parse(updatedAt), followed.current];
    const placed =
      route && place(route, (last.route === route && last.progress) || null, point, heading, at);
    followed.current = { route, progress: placed?.progress, at };
    const to: Shown = { point, heading: heading ?? shown.current?.heading ?? 0, on: placed?.on };

    let from = shown.current;
    if (!from || at - last.at > TIMING.staleAfterMs || metresBetween(from.point, point) > JUMP_M)
      from = to;
    else if (route && from.on?.route !== route)
      from = { ...from, on: place(route, null, from.point, null, at).on };
    const way = wayBetween(from, to);
    const durationMs =
      metresBetween(from.point, way(1).point) < 1 || from === to
        ? 0
        : TIMING.presenceMs + TIMING.pollMs;
    return animate(durationMs, (time) => setPose((shown.current = way(ease(time)))));
  }, [lat, lng, heading, updatedAt, route, isFocused]);

  return pose.on?.route === route ? pose : { point: pose.point, heading: pose.heading };
}
