import type { OrderKind } from "../schemas/order";

export const toCents = (amount: number) => Math.round(amount * 100);
export const fromCents = (cents: number) => cents / 100;

// In thousandths of a cent, so that every term is an integer and a half is exactly a half.
const BASE = 250_000;
const PER_10_METRES = 1_200;
const PER_MINUTE = 25_000;
const PER_EXTRA_GRAM = 5;
const ROUNDING_STEP = 50_000;
const CARGO_MULTIPLIER = 1.5;
const INCLUDED_GRAMS = 50_000;

export interface PricedTrip {
  kind: OrderKind;
  distanceKm: number;
  durationMin: number;
  cargoWeightKg?: number | null;
}

export function suggestPrice({ kind, distanceKm, durationMin, cargoWeightKg }: PricedTrip): number {
  const fare = BASE + PER_10_METRES * Math.round(distanceKm * 100) + PER_MINUTE * durationMin;
  const extraGrams = Math.max(0, Math.round((cargoWeightKg ?? 0) * 1000) - INCLUDED_GRAMS);
  const total = kind === "cargo" ? fare * CARGO_MULTIPLIER + PER_EXTRA_GRAM * extraGrams : fare;
  return fromCents((Math.round(total / ROUNDING_STEP) * ROUNDING_STEP) / 1000);
}

/** Inclusive: half to three times the suggestion. */
export function offerBounds(suggestedPrice: number) {
  const cents = toCents(suggestedPrice);
  return { min: fromCents(cents / 2), max: fromCents(cents * 3) };
}

export function describeOfferBounds(suggestedPrice: number): string {
  const { min, max } = offerBounds(suggestedPrice);
  return `${min.toFixed(2)}–${max.toFixed(2)}`;
}

export function offerProblem(offeredPrice: number, suggestedPrice: number): string | null {
  const { min, max } = offerBounds(suggestedPrice);
  if (offeredPrice >= min && offeredPrice <= max) return null;
  return `Offer a price in the range ${describeOfferBounds(suggestedPrice)}`;
}
