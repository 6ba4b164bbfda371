import fc from "fast-check";
import { currencyDecimals, offerBounds, offerProblem, priceField, suggestPrice } from "../src";
import { holds, outcome, problem } from "./support";

const price = (kind, distanceKm, durationMin, cargoWeightKg?) =>
  suggestPrice({ kind, distanceKm, durationMin, cargoWeightKg });

describe("the suggested price", () => {
  test.each([
    ["a ride", "passenger", 10, 20, null, 19.5],
    ["the base fare", "passenger", 0, 0, null, 2.5],
    ["a ride, whatever weight is left in the form", "passenger", 10, 20, 900, 19.5],
    ["120 kg, with multiplier and surcharge", "cargo", 10, 20, 120, 33],
    ["50 kg, with no surcharge", "cargo", 10, 22, 50, 30],
    ["1 kg, with no discount", "cargo", 10, 22, 1, 30],
    ["a surcharge that isn't multiplied", "cargo", 10, 22, 250, 40],
    ["the heaviest load", "cargo", 10, 22, 20_000, 1027.5],
    ["a half, rounded up", "passenger", 10, 21, null, 20],
    ["just under a half", "passenger", 9.99, 21, null, 19.5],
    ["a half made by the surcharge", "cargo", 10, 22, 55, 30.5],
    ["a gram under that half", "cargo", 10, 22, 54.999, 30],
    ["a fare that isn't rounded before the multiplier", "cargo", 1, 1, 10, 6],
  ])("of %s", (_, kind, km, minutes, kg, expected) => {
    expect(price(kind, km, minutes, kg)).toBe(expected);
  });

  test("is the nearest 0.50 to the tariff, with halves going up", () => {
    const trips = [fc.nat(50_000), fc.nat(600), fc.integer({ min: 1, max: 20_000 })] as const;
    holds(
      fc.property(fc.boolean(), ...trips, (cargo, tensOfMetres, minutes, kg) => {
        const fare = 2500 + 12 * tensOfMetres + 250 * minutes;
        const thousandths = cargo ? fare * 1.5 + 50 * Math.max(0, kg - 50) : fare;
        const suggested = price(cargo ? "cargo" : "passenger", tensOfMetres / 100, minutes, kg);
        expect(suggested % 0.5).toBe(0);
        expect(suggested * 1000 - thousandths).toBeGreaterThan(-250);
        expect(suggested * 1000 - thousandths).toBeLessThanOrEqual(250);
      }),
    );
  });
});

describe("an offer", () => {
  test("of 5.00 against 20.00 is refused with the range", () => {
    expect(offerProblem(5, 20)).toBe("Offer a price in the range 10.00–60.00");
  });

  test("is bounded by the rounded suggestion, inclusively", () => {
    expect(offerBounds(20.5)).toEqual({ min: 10.25, max: 61.5 });
    const allowed = [10.24, 10.25, 61.5, 61.51, NaN].map((offer) => !offerProblem(offer, 20.5));
    expect(allowed).toEqual([false, true, true, false, false]);
  });

  test("may be any whole number of cents, and nothing finer", () => {
    holds(fc.property(fc.nat(1e8), (cents) => outcome(priceField, cents / 100) === cents / 100));
    expect(outcome(priceField, 19.999)).toEqual(problem("two decimals"));
  });
});

describe("a tariff", () => {
  const SEVEN = { kind: "passenger", distanceKm: 2.5, durationMin: 6 } as const;
  const YEN = { currency: "JPY", priceScale: 160 };

  test.each([
    ["EUR", 1, 7],
    ["JPY", 160, 1120],
    ["JPY", 160.5, 1124],
    ["IDR", 17_500, 122_500],
    ["USD", 1.005, 7.04],
    ["KWD", 0.333, 2.33],
    ["JPY", 0.01, 1],
  ])("in %s at %d turns 7.00 into %d", (currency, priceScale, expected) => {
    expect(suggestPrice(SEVEN, { currency, priceScale })).toBe(expected);
  });

  test("has its currency's decimals, and at most two", () => {
    expect(["JPY", "IDR", "EUR", "KWD", "XYZ"].map(currencyDecimals)).toEqual([0, 0, 2, 2, 2]);
  });

  test("refuses decimals that the currency lacks, by name", () => {
    expect(offerProblem(1120.37, 1120, YEN)).toBe("A price in JPY has no decimals");
    expect(offerProblem(1121, 1120, YEN)).toBeNull();
  });

  test("has bounds that can be offered", () => {
    expect(offerBounds(1125, YEN)).toEqual({ min: 563, max: 3375 });
    expect(offerProblem(562, 1125, YEN)).toBe("Offer a price in the range 563–3375");
    expect(offerProblem(1250, 1_250_000, { currency: "IDR", priceScale: 17_500 })).toBe(
      "Offer a price in the range 625,000–3,750,000",
    );
  });
});
