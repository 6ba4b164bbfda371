import type { Point } from "@ride-cargo/core";
import { useMemo } from "react";
import { routeColors } from "../../theme";
import { MapLine } from "./MapCanvas";

interface Props {
  path: Point[];
  /** The index of the last point passed. */
  segment: number;
  /** The vehicle, if it is on the route. */
  point: Point | null;
  tint: keyof typeof routeColors;
  width?: number;
}

/** The most points that a move has the map draw again, however long the route. */
const NEAR_POINTS = 32;

/** The whole route faded, under the part that is still ahead. */
export function RouteLines({ path, segment, point, tint, width }: Props) {
  const { ahead, driven } = routeColors[tint];
  const split = (Math.floor(segment / NEAR_POINTS) + 1) * NEAR_POINTS;
  const far = useMemo(() => path.slice(split), [path, split]);
  const near = useMemo(
    () => (point ? [point, ...path.slice(segment + 1, split + 1)] : path.slice(segment, split + 1)),
    [path, point, segment, split],
  );
  return (
    <>
      <MapLine path={path} color={driven} width={width} layer={1} />
      <MapLine path={near} color={ahead} width={width} layer={2} />
      {far.length > 1 && <MapLine path={far} color={ahead} width={width} layer={2} />}
    </>
  );
}
