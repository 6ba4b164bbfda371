import type { OrderPage, Place } from "@ride-cargo/core";

const SHOWN = 5;

/** The last places of these orders, newest first, each once. */
export const recentPlacesOf = ({ items }: OrderPage): Place[] =>
  items
    .flatMap(({ dropoff, pickup }) => [dropoff, pickup])
    .filter((place) => place !== null)
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index)
    .slice(0, SHOWN);
