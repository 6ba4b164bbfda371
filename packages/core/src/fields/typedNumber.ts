import { z } from "zod";
import { plain } from "./plain";

export type NumberReading = { value: number } | { problem: string };

const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const UNIT = /^(?:\p{Sc}|eur)|(?:\p{Sc}|eur(?:os?)?|kgs?|kilos?|[.,:]-)$/giu;
/** Powers and fractions, which normalising would turn into further digits. */
const RAISED = /\p{No}/u;

/** Reads a number with either decimal mark and any common grouping, and refuses to guess. */
export function readTypedNumber(typed: string): NumberReading {
  const signed = plain(typed).replace(UNIT, "").trim().replace("٫", ".").replace(/٬/g, " ");
  const bare = signed.replace(/^-/, "");
  if (ONE_MARK_THREE_DIGITS.test(bare)) return { problem: describeAmbiguity(bare) };
  const match = [PLAIN, ...GROUPED].map((shape) => shape.exec(bare)).find(Boolean);
  if (!match || !/\d/.test(bare) || RAISED.test(typed)) {
    return { problem: "Enter a number, like 12 or 12.5" };
  }
  const [, whole = "", fraction = ""] = match;
  const sign = signed === bare ? "" : "-";
  return { value: Number(`${sign}0${whole.replace(/\D/g, "")}.${fraction}`) };
}

function describeAmbiguity(typed: string) {
  const whole = Number(typed.replace(/\D/, ""));
  // With its three decimals, the second reading would be refused in its turn.
  const fraction = `${whole % 10 ? "about " : ""}${Math.round(whole / 10) / 100}`;
  return `${typed} is ambiguous: it could mean ${whole} or ${fraction}. Type the one you mean`;
}

/** The form's version of a numeric field of the API: the same rule, fed with typed text. */
export function typedNumber(rule: z.ZodType<number, number>) {
  return z
    .string()
    .transform((typed, context) => {
      const reading = readTypedNumber(typed);
      if ("value" in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(rule);
}
