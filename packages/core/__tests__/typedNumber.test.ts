import fc from "fast-check";
import {
  newVehicleSchema,
  currencyDecimals,
  describeOfferBounds,
  offerBounds,
  typedNumber,
  typedPrice,
  weightField,
} from "../src";
import { holds, outcome, problem } from "./support";

const price = (typed, currency = "EUR") => outcome(typedPrice(currency), typed);
const weight = (typed) => outcome(typedNumber(weightField), typed);
const capacity = (typed) =>
  outcome(typedNumber(newVehicleSchema.shape.capacityKg, { whole: true }), typed);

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

  // With a zero too many, 12.500 is a valid price.
  test("is ambiguous in a price with decimals too", () => {
    expect(price("12.500")).toEqual(problem("12500 or 12.5."));
  });

  test.each(["1,000", "1.000", "1 000", "1,000 kg"])(
    "makes the capacity %j a thousand",
    (typed) => {
      expect(capacity(typed)).toBe(1000);
    },
  );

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
      expect(price(written)).toBe(cents / 100);
    }),
  );
});

test.each([
  ["1.250.000", "IDR", 1_250_000],
  ["1,250,000", "IDR", 1_250_000],
  ["Rp1.250.000", "IDR", 1_250_000],
  ["Rp. 1.250.000,00", "IDR", 1_250_000],
  ["Rp 25.000,-", "IDR", 25_000],
  ["IDR 25,000", "IDR", 25_000],
  ["25.000 rupiah", "IDR", 25_000],
  ["¥1,120", "JPY", 1120],
  ["１１２０円", "JPY", 1120],
  ["₹1,25,000.50", "INR", 125_000.5],
  ["Rs. ५००/-", "INR", 500],
  ["R$ 12,50", "BRL", 12.5],
  ["120,- Kč", "CZK", 120],
  ["95 kr.", "DKK", 95],
  ["€.50", "EUR", 0.5],
])("%j in %s is %d", (typed, currency, value) => expect(price(typed, currency)).toBe(value));

test.each(["25rb", "25k", "1,2 jt", "1万", "12 USD"])("%j is not guessed at in rupiah", (typed) => {
  expect(price(typed, "IDR")).toEqual(problem("Enter a number"));
});

test("a price and its bounds can be typed as they are shown", () => {
  holds(
    fc.property(fc.constantFrom("EUR", "IDR"), fc.nat(1e9), (currency, units) => {
      const tariff = { currency, priceScale: 1 };
      const suggested = units / 10 ** currencyDecimals(currency);
      const [min, max] = describeOfferBounds(suggested, tariff).split("–");
      expect({ min: price(min, currency), max: price(max, currency) }).toEqual(
        offerBounds(suggested, tariff),
      );
    }),
  );
});
