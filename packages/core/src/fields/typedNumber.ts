import { z } from "zod";
import { currencyDecimals } from "../rules/price";
import { priceField } from "../schemas/orderRequests";
import { plain } from "./plain";

export type NumberReading = { value: number } | { problem: string };

const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  // In lakhs, as South Asia writes 12,50,000.
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
];
const KILOGRAMS = /(?:kgs?|kilos?)$/i;
/** Such as $, R$, £, ¥ and Unicode's block of currency symbols. */
const CURRENCY_SIGNS = "[a-z]{0,2}[$¢-¥֏؋৳฿៛\u20a0-\u20cf]";
/** What is written beside a price where the currency has no sign, or none on the keyboard. */
const CURRENCY_WORDS =
  "euros?|rupiah|yen|rp|rs|rm|r|ksh|kr|kč|zł|ft|fr|lei|tl|đ|руб|грн|円|元|원|บาท";
/** Powers and fractions, which normalising would turn into further digits. */
const RAISED = /\p{No}/u;

interface NumberStyle {
  /** The field takes whole numbers only, so 1,200 and 1.200 can only be 1200. */
  whole?: boolean;
  /** What may stand around the number. */
  unit?: RegExp;
}

/** Reads a number with either decimal mark and any common grouping, and refuses to guess. */
export function readTypedNumber(
  typed: string,
  { whole = false, unit = KILOGRAMS }: NumberStyle = {},
): NumberReading {
  const signed = plain(typed).replace(unit, "").trim().replace("٫", ".").replace(/٬/g, " ");
  const bare = signed.replace(/^-/, "");
  const twoReadings = ONE_MARK_THREE_DIGITS.test(bare);
  if (twoReadings && !whole) return { problem: describeAmbiguity(bare) };
  const shapes = twoReadings ? GROUPED : [PLAIN, ...GROUPED];
  const match = shapes.map((shape) => shape.exec(bare)).find(Boolean);
  if (!match || !/\d/.test(bare) || RAISED.test(typed)) {
    return { problem: "Enter a number, like 12 or 12.5" };
  }
  const [, integer = "", fraction = ""] = match;
  const sign = signed === bare ? "" : "-";
  return { value: Number(`${sign}0${integer.replace(/\D/g, "")}.${fraction}`) };
}

function describeAmbiguity(typed: string) {
  const whole = Number(typed.replace(/\D/, ""));
  // With its three decimals, the second reading would be refused in its turn.
  const fraction = `${whole % 10 ? "about " : ""}${Math.round(whole / 10) / 100}`;
  return `${typed} is ambiguous: it could mean ${whole} or ${fraction}. Type the one you mean`;
}

/** The form's version of a numeric field of the API: the same rule, fed with typed text. */
export function typedNumber(rule: z.ZodType<number, number>, style?: NumberStyle) {
  return z
    .string()
    .transform((typed, context) => {
      const reading = readTypedNumber(typed, style);
      if ("value" in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(rule);
}

/** A price as people write it in that currency: "12,50 €", "Rp 1.250.000,-". */
export function typedPrice(currency: string) {
  const name = `(?:${CURRENCY_SIGNS}|(?:${currency}|${CURRENCY_WORDS})(?![a-z])\\.?)`;
  const unit = new RegExp(`^${name}|(?:[.,:/]- ?)?${name}?$`, "gi");
  return typedNumber(priceField, { whole: currencyDecimals(currency) === 0, unit });
}
