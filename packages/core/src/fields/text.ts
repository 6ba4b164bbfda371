import { z } from "zod";
import { visible } from "./plain";

// PostgreSQL can't store NUL, and UTF-8 can't carry half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

// Composed first, since some keyboards send a letter and its accent apart.
const characterCount = (value: string) => Array.from(value.normalize("NFC")).length;

/** Text kept exactly as typed, but for the spaces around it. Lengths count characters, not bytes. */
export function text(subject: string, min: number, max: number) {
  const tooShort =
    min > 1 ? `${subject} needs at least ${min} characters` : `${subject} is required`;
  return z
    .string(`${subject} is required`)
    .trim()
    .refine((value) => characterCount(visible(value)) >= min, tooShort)
    .refine((value) => characterCount(value) <= max, `${subject} holds at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), `${subject} holds a character that can't be saved`)
    .meta({ minLength: min, maxLength: max });
}

/** Missing, null and blank all mean "none". */
export function optionalText(subject: string, max: number) {
  return text(subject, 0, max)
    .nullish()
    .transform((value) => (value && visible(value) ? value : null));
}
