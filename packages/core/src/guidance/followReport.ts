import type { Fix } from "./fix";
import { followRoute, type RouteProgress } from "./followRoute";
import type { MeasuredRoute } from "./prepareRoute";

/**
 * `followRoute` for a reported position. Null when that is off the route: reports are too far apart
 * to wait for a second one that confirms it.
 */
export function followReport(
  route: MeasuredRoute,
  last: RouteProgress | null,
  { lat, lng, heading, at }: Omit<Fix, "accuracyM" | "speedMps">,
): RouteProgress | null {
  function followFrom(from: RouteProgress | null) {
    const next = followRoute(route, from, {
      lat,
      lng,
      heading,
      at,
      accuracyM: null,
      speedMps: null,
    });
    return next.strayedAt === null ? next : null;
  }
  // After a jump in the position or the clock, the provider may still be somewhere on the route.
  return (last && at > last.at ? followFrom(last) : null) ?? followFrom(null);
}
