import { LIMITS, type Point } from "@ride-cargo/core";
import { unique } from "./collections";

const DETAIL_LENGTH = 45;
const NUMBER_FIRST =
  /^(rue|boulevard|impasse|chemin|quai) |\b(street|road|avenue|lane|drive|close|court|way|terrace|crescent|place)\b/i;

function shorten(text: string, length: number) {
  const characters = Array.from(text);
  return characters.length > length ? `${characters.slice(0, length - 1).join("")}…` : text;
}

/** Commas only ever part a label's main text from its details. */
const tidy = (text: string) => text.replace(/[,\s\p{Cc}]+/gu, " ").trim();

/** "Name, detail, Town". A long name is cut before the details that tell it apart are. */
export function toLabel(name: string, ...details: (string | undefined)[]) {
  const main = tidy(name);
  const rest = unique(details.map((detail) => tidy(detail ?? "")))
    .filter((detail) => detail && detail !== main)
    .map((detail) => `, ${shorten(detail, DETAIL_LENGTH)}`)
    .join("");
  return shorten(main, LIMITS.shortText - Array.from(rest).length) + rest;
}

/** English and French addresses start with the number, most others end with it. */
export const streetAndNumber = (street: string, number: string) =>
  NUMBER_FIRST.test(street) ? `${number} ${street}` : `${street} ${number}`;

export const coordinatesOf = ({ lat, lng }: Point) => [lat.toFixed(5), lng.toFixed(5)];

/** A label's main text, then its details. */
export const partsOfLabel = (label: string) => label.split(", ") as [string, ...string[]];
