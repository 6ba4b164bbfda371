/** What Provider Home says of the provider and of the list. */
import { LIMITS } from "@ride-cargo/core";
import { counted } from "./quantities";

export const FILTER_NAMES = {
  all: "All",
  passenger: "Passenger",
  cargo: "Cargo",
  later: "Later",
} as const;

export const STATUS_HEADINGS = {
  starting: { title: "Finding your position…", text: "You go online as soon as it is known." },
  offline: { title: "You're offline", text: "Your position isn't shared." },
  booked: { title: "You have a booking", text: "No other orders until it is done." },
  paused: { title: "Orders are paused", text: "New orders can't reach you. Trying again…" },
  outside: { title: "No orders out here", text: "They appear once you are nearer." },
} as const;

export function onlineHeading(count: number | undefined, filter: keyof typeof FILTER_NAMES) {
  const text =
    filter === "all"
      ? "You're online."
      : `You're online, with the ${FILTER_NAMES[filter]} filter on.`;
  if (count === undefined) return { title: "Looking for orders…", text };
  if (count === LIMITS.openOrdersListed) return { title: `The first ${count} orders nearby`, text };
  if (count > 0) return { title: `${counted(count, "order")} nearby`, text };
  const nothingFits = `Nothing within ${LIMITS.matchRadiusKm} km fits right now.`;
  return { title: "Waiting for orders", text: filter === "all" ? nothingFits : text };
}
