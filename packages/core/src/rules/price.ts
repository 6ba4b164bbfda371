import type { OrderKind } from "../schemas/order";

export const toCents = (amount: number) => Math.round(amount * 100);
export const fromCents = (cents: number) => cents / 100;

export interface Tariff {
  currency: string;
  /** Multiplies the suggested price. */
  priceScale: number;
}

export const DEFAULT_TARIFF: Tariff = { currency: "EUR", priceScale: 1 };

// As in Unicode CLDR 48. A phone's Intl follows its system's age, and would disagree with the server.
const WHOLE_CURRENCIES =
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PKR PYG RWF SLL
  SOS SYP UGX VND VUV XAF XOF XPF YER`.split(/\s+/);

/** At most 2, since money is stored in hundredths. */
export const currencyDecimals = (currency: string) => (WHOLE_CURRENCIES.includes(currency) ? 0 : 2);

const smallestUnitCents = (currency: string) => 100 / 10 ** currencyDecimals(currency);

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

function unscaledCents({ kind, distanceKm, durationMin, cargoWeightKg }: PricedTrip) {
  const fare = BASE + PER_10_METRES * Math.round(distanceKm * 100) + PER_MINUTE * durationMin;
  const extraGrams = Math.max(0, Math.round((cargoWeightKg ?? 0) * 1000) - INCLUDED_GRAMS);
  const total = kind === "cargo" ? fare * CARGO_MULTIPLIER + PER_EXTRA_GRAM * extraGrams : fare;
  return (Math.round(total / ROUNDING_STEP) * ROUNDING_STEP) / 1000;
}

export function suggestPrice(trip: PricedTrip, { currency, priceScale } = DEFAULT_TARIFF): number {
  const unit = smallestUnitCents(currency);
  // To 15 digits, since in binary 250 × 1.15 falls just short of its half.
  const units = Number(((unscaledCents(trip) * priceScale) / unit).toPrecision(15));
  return fromCents(Math.max(1, Math.round(units)) * unit);
}

/** Inclusive: half to three times the suggestion, in amounts that the currency has. */
export function offerBounds(suggestedPrice: number, { currency } = DEFAULT_TARIFF) {
  const cents = toCents(suggestedPrice);
  const unit = smallestUnitCents(currency);
  return { min: fromCents(Math.ceil(cents / 2 / unit) * unit), max: fromCents(cents * 3) };
}

function describeAmount(amount: number, currency: string) {
  const digits = amount.toFixed(currencyDecimals(currency));
  return amount < 10_000 ? digits : digits.replace(/\B(?=(\d{3})+\b)/g, ",");
}

export function describeOfferBounds(suggestedPrice: number, tariff = DEFAULT_TARIFF): string {
  const { min, max } = offerBounds(suggestedPrice, tariff);
  return `${describeAmount(min, tariff.currency)}–${describeAmount(max, tariff.currency)}`;
}

export function offerProblem(
  offeredPrice: number,
  suggestedPrice: number,
  tariff = DEFAULT_TARIFF,
): string | null {
  if (currencyDecimals(tariff.currency) === 0 && !Number.isInteger(offeredPrice)) {
    return `A price in ${tariff.currency} has no decimals`;
  }
  const { min, max } = offerBounds(suggestedPrice, tariff);
  if (offeredPrice >= min && offeredPrice <= max) return null;
  return `Offer a price in the range ${describeOfferBounds(suggestedPrice, tariff)}`;
}
