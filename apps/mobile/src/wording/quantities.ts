import { currencyDecimals } from "@ride-cargo/core";

const moneyFormats = new Map<string, Intl.NumberFormat>();

export function money(amount: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  // Building a formatter is slow on phones, and a list asks a hundred times.
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat("en", {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(currency, format);
  return format.format(amount);
}

export function distance(km: number): string {
  const metres = Math.round(km * 100) * 10;
  return metres < 1000 ? `${metres} m` : `${km.toFixed(1)} km`;
}

export function minutes(total: number): string {
  if (total < 60) return `${total} min`;
  return `${Math.floor(total / 60)} h${total % 60 ? ` ${total % 60} min` : ""}`;
}

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;
