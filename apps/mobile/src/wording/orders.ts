import type { Order, OrderStatus, ProviderCard, VehicleCard } from "@ride-cargo/core";
import { counted, distance, minutes, money } from "./quantities";

export const KIND_NAMES = { passenger: "Passenger", cargo: "Cargo" } as const;

export const END_NAMES = { pickup: "From", dropoff: "To" } as const;

export const VEHICLE_NAMES = { car: "Car", van: "Van", truck: "Truck" } as const;

export const STATUS_NAMES: Record<OrderStatus, string> = {
  open: "Open",
  accepted: "Accepted",
  arrived: "Arrived",
  in_progress: "In progress",
  completed: "Completed",
  cancelled: "Cancelled",
  expired: "Expired",
};

export const load = ({ kind, passengers, cargoWeightKg }: Order) =>
  kind === "passenger"
    ? counted(passengers ?? 0, "seat")
    : cargoWeightKg === null
      ? null
      : `${cargoWeightKg} kg`;

export const kindAndLoad = (order: Order) =>
  [KIND_NAMES[order.kind], load(order)].filter(Boolean).join(" · ");

export const fare = (order: Order) => money(order.offeredPrice, order.currency);

export const farePerKm = ({ offeredPrice, distanceKm, currency }: Order) =>
  distanceKm > 0 ? `${money(offeredPrice / distanceKm, currency)}/km` : null;

/** The drive to the pickup counts, as it is unpaid. */
export const farePerHour = ({ offeredPrice, durationMin, currency }: Order, toPickupMin: number) =>
  `${money(Math.round((offeredPrice * 60) / (durationMin + toPickupMin)), currency)}/h`;

export const tripLength = (trip: { distanceKm: number; durationMin: number }) =>
  `${distance(trip.distanceKm)} · ${minutes(trip.durationMin)}`;

export const vehicleName = ({ colour, make, model }: VehicleCard) =>
  [colour, make, model].filter(Boolean).join(" ");

export const ratingSummary = ({
  ratingAvg,
  ratingCount,
}: Pick<ProviderCard, "ratingAvg" | "ratingCount">) =>
  ratingCount === 0 ? "New" : `${ratingAvg.toFixed(1)} (${ratingCount})`;
