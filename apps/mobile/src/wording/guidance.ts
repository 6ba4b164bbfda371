import type { RouteStep } from "@ride-cargo/core";
import { distance } from "./quantities";

export const STOP_NAMES = { pickup: "pickup", dropoff: "drop-off" } as const;

/** What the turn card says when it has no turn to show. */
export const GUIDANCE_NOTICES = {
  routing: { title: "Finding the route…", text: "Directions start in a moment." },
  notRouted: { title: "No route yet", text: "Directions start when the connection is back." },
  rerouting: { title: "Off the route", text: "Finding a new one…" },
  offRoute: {
    title: "Off the route",
    text: "No connection for a new one. Head back to the red line.",
  },
  noRoute: { title: "No route for your vehicle", text: "It is looked for again as you drive on." },
  gpsLost: { title: "GPS lost", text: "Directions go on when it is back." },
} as const;

export const SPOKEN_STATUSES: Partial<Record<string, string>> = {
  offRoute: "You are off the route, with no connection. Head back to it.",
  noRoute: "There is no route for your vehicle from here.",
  gpsLost: "GPS lost.",
} satisfies Partial<Record<keyof typeof GUIDANCE_NOTICES, string>>;

/** In steps coarse enough to be read at a glance. */
export const distanceToTurn = (metres: number) =>
  distance((metres > 300 ? Math.round(metres / 50) * 50 : metres) / 1000);

/** The turn card's line under the distance. The arrow beside it gives the direction. */
export function stepName({ type, modifier, exit, street, text }: RouteStep, stopLabel: string) {
  if (type === "arrive") return stopLabel;
  if (!street || modifier === "uturn") return text;
  return exit ? `Exit ${exit} · ${street}` : street;
}

export function thenStep({ type, text }: RouteStep) {
  return type === "arrive"
    ? "Then your stop"
    : `Then ${text.charAt(0).toLowerCase()}${text.slice(1)}`;
}
