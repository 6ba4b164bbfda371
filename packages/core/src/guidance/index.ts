export { type Fix, headingOf, isPrecise } from "./fix";
export { followReport } from "./followReport";
export { followRoute, minutesLeft, type RouteProgress } from "./followRoute";
export { positionAlong } from "./line";
export { angleBetween, bearing, decodePath, encodePath, metresBetween, pointAlong } from "./path";
export { type MeasuredRoute, type PreparedRoute, prepareRoute } from "./prepareRoute";
