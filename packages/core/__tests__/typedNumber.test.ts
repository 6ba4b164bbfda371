import fc from "fast-check";
import { newVehicleSchema, priceField, readTypedNumber, typedNumber, weightField } from "../src";
import { holds, outcome, problem } from "./support";

const price = (typed) => outcome(typedNumber(priceField), typed);
const weight = (typed) => outcome(typedNumber(weightField), typed);
const capacity = (typed) => outcome(typedNumber(newVehicleSchema.shape.capacityKg), typed);

test.each([
  ["12,50", 12.5],
  ["12.5", 12.5],
  [" 12.50 ", 12.5],
  ["12.", 12],
  [",5", 0.5],
  ["012", 12],
  ["€12", 12],
  ["12,50\u00a0€", 12.5],
  ["€  12", 12],
  ["12.50 EUR", 12.5],
  ["EUR 12.50", 12.5],
  ["12 euros", 12],
  ["12,-", 12],
  ["€ 12,–", 12],
  ["1 200,50", 1200.5],
  ["1\u202f200,50", 1200.5],
  ["1.234,56", 1234.56],
  ["1,234.56", 1234.56],
  ["1’234.50", 1234.5],
  ["１２．５０", 12.5],
  ["١٢٫٥", 12.5],
  ["۱۲", 12],
  ["\u200f12.50\u00a0\u200f€", 12.5],
])("the price %j is %d", (typed, value) => expect(price(typed)).toBe(value));

test.each([
  ["1 200", 1200],
  ["1\u00a0200", 1200],
  ["12,5 kg", 12.5],
  ["120KG", 120],
  ["120 kgs", 120],
  ["120 kilos", 120],
  ["120㎏", 120],
  ["0,500", 0.5],
  ["1200.500", 1200.5],
  ["20 000", 20_000],
])("the weight %j is %d", (typed, value) => expect(weight(typed)).toBe(value));

test.each([
  "",
  " ",
  ",",
  "kg",
  "1e3",
  "0x10",
  "12 50",
  "1,2,3",
  "10-20",
  "2 t",
  "120 lbs",
  "12½",
  "5²",
])("%j is not read as a number", (typed) =>
  expect(weight(typed)).toEqual(problem("Enter a number")),
);

test.each(["0", "-5", "−5", "20 001"])("the weight %j is refused with the range", (typed) => {
  expect(weight(typed)).toEqual(problem("above 0 and at most 20,000 kg"));
});

test("a capacity is whole, and a price has two decimals", () => {
  expect([capacity("0"), capacity("1 200 kg"), capacity("800,0")]).toEqual([0, 1200, 800]);
  expect(capacity("12,5")).toEqual(problem("whole number"));
  expect(price("0,125")).toEqual(problem("two decimals"));
});

describe("one mark before three digits", () => {
  test.each(["1,200", "1.200", "1,200 kg"])("makes the weight %j ambiguous", (typed) => {
    expect(weight(typed)).toEqual(problem("ambiguous: it could mean 1200 or 1.2."));
  });

  // With a zero too many, 12.500 is a valid price and 2.000 a valid capacity.
  test("is ambiguous in a price and a capacity too", () => {
    expect(price("12.500")).toEqual(problem("12500 or 12.5."));
    expect(capacity("2.000")).toEqual(problem("2000 or 2."));
  });

  test("is answered with two spellings that are both accepted", () => {
    holds(
      fc.property(fc.integer({ min: 1000, max: 999_999 }), (digits) => {
        const { problem } = price(digits.toLocaleString("en"));
        const [whole, fraction] = problem.split("mean")[1].match(/\d+(\.\d+)?/g);
        expect(price(whole)).toBe(digits);
        expect(Math.abs(price(fraction) - digits / 1000)).toBeLessThan(0.006);
      }),
    );
  });
});

test("an amount reads the same however a country writes it", () => {
  const locale = fc.constantFrom("en-IE", "de", "de-CH", "fr", "sv", "nl", "es", "he", "ar-EG");
  holds(
    fc.property(locale, fc.nat(99_999_999), (locale, cents) => {
      const written = (cents / 100).toLocaleString(locale, { style: "currency", currency: "EUR" });
      expect(readTypedNumber(written)).toEqual({ value: cents / 100 });
    }),
  );
});
