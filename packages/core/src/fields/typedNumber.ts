import { z } from "zod";

export type NumberReading = { value: number } | { problem: string };

const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];
const UNIT = /^\p{Sc} ?| ?(?:\p{Sc}|kg)$/giu;

/** Reads a number with either decimal mark and any common grouping, and refuses to guess. */
export function readTypedNumber(typed: string): NumberReading {
  const bare = typed.normalize("NFKC").trim().replace(UNIT, "");
  if (ONE_MARK_THREE_DIGITS.test(bare)) {
    const whole = bare.replace(/\D/, "");
    const fraction = Number(bare.replace(",", "."));
    return {
      problem: `${bare} is ambiguous: it could mean ${whole} or ${fraction}. Type the one you mean`,
    };
  }
  const match = [PLAIN, ...GROUPED].map((shape) => shape.exec(bare)).find(Boolean);
  if (!match || !/\d/.test(bare)) return { problem: "Enter a number, like 12 or 12.5" };
  const [, whole = "", fraction = ""] = match;
  return { value: Number(`0${whole.replace(/\D/g, "")}.${fraction}`) };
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
