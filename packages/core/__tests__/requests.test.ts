import fc from "fast-check";
import {
  newOrderSchema,
  pointQuerySchema,
  routeQuerySchema,
  toPointPair,
  toWireRequest,
} from "../src";
import { holds, ORIGIN, outcome, pointAt, problem } from "./support";

describe("a call on the wire", () => {
  test("has its path, headers and body", () => {
    const body = { status: "arrived" } as const;
    expect(toWireRequest("changeStatus", { params: { id: "a1" }, body })).toEqual({
      method: "POST",
      url: "/orders/a1/status",
      headers: {},
      body,
    });
    const headers = (key) => toWireRequest("placeOrder", { headers: { "idempotency-key": key } });
    expect(headers("k1").headers).toEqual({ "idempotency-key": "k1" });
    expect(headers(undefined).headers).toStrictEqual({});
  });

  test("leaves out what is undefined, but not a zero or a blank", () => {
    expect(toWireRequest("history", { query: { role: undefined } }).url).toBe("/orders");
    const query = { q: "", lat: 0, lng: undefined };
    expect(toWireRequest("searchPlaces", { query }).url).toBe("/places?q=&lat=0");
  });

  test("escapes what would change the address", () => {
    const url = (name, input) => toWireRequest(name, input).url;
    expect(url("order", { params: { id: "../me?$&#" } })).toBe("/orders/..%2Fme%3F%24%26%23");
    expect(url("searchPlaces", { query: { q: "B&B é 5%" } })).toBe(
      "/places?q=B%26B%20%C3%A9%205%25",
    );
    expect(url("takings", { query: { since: "2030-03-10T00:00:00+01:00" } })).toContain("%2B01");
  });

  test("carries any search text unchanged", () => {
    holds(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (q) => {
        const { url } = toWireRequest("searchPlaces", { query: { q } });
        expect([...new URL(url, "https://example.com").searchParams]).toEqual([["q", q]]);
      }),
    );
  });
});

describe("a point in a query", () => {
  test("survives the trip as a pair", () => {
    const [from, to] = [ORIGIN, { lat: -1e-7, lng: -180 }];
    const query = { from: toPointPair(from), to: toPointPair(to) };
    expect(outcome(routeQuerySchema, query)).toEqual({ from, to });
  });

  test.each([
    [{ lat: "", lng: "1" }, "Give a number"],
    [{ lat: "91", lng: "1" }, "Latitude"],
    [{ lat: "1", lng: "367" }, "Longitude"],
    [{ lat: "1", lng: "east" }, "Longitude"],
  ])("is refused as %j", (query, cause) => {
    expect(outcome(pointQuerySchema, query)).toEqual(problem(cause));
  });
});

describe("a new order", () => {
  const RIDE = {
    kind: "passenger",
    passengers: 8,
    pickup: { ...ORIGIN, label: "A" },
    dropoff: { ...pointAt(1), label: "B" },
    offeredPrice: 10,
  };

  test("drops the other kind's fields and fills what is absent with null", () => {
    const order = outcome(newOrderSchema, { ...RIDE, cargoWeightKg: 5 });
    expect(order).toEqual({ ...RIDE, scheduledAt: null, comment: null });
  });

  test.each([
    [{ passengers: 9 }, "1–8"],
    [{ passengers: 0 }, "1–8"],
    [{ kind: "cargo" }, "Weight"],
    [{ kind: "boat" }, "passenger or cargo"],
    [{ dropoff: { ...ORIGIN, label: "B" } }, "same place"],
    [{ scheduledAt: "2030-03-10T12:00:00" }, "zone"],
  ])("is refused with %j", (change, cause) => {
    expect(outcome(newOrderSchema, { ...RIDE, ...change })).toEqual(problem(cause));
  });
});

test("search text cut in the middle of an emoji is still sent", () => {
  const { url } = toWireRequest("searchPlaces", { query: { q: "Café 😀".slice(0, -1) } });
  expect(url).toBe("/places?q=Caf%C3%A9%20%EF%BF%BD");
});
