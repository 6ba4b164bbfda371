import { decodePath, toPointPair } from "@ride-cargo/core";
import { beforeEach, expect, test, vi } from "vitest";
import { makeCustomer } from "./support/makers";
import { AREA, PLACES } from "./support/places";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn({
  env: { CURRENCY: "sek", PRICE_SCALE: "11", SUPPORT_CONTACT: "help@example.com" },
});
let customer;
beforeEach(async () => {
  customer = await makeCustomer(server);
});

test("a guest reads health and region", async () => {
  expect(await server.guest.call("health")).toEqual({ status: "ok" });
  expect(await server.guest.call("region")).toEqual({
    ...AREA,
    currency: "SEK",
    priceScale: 11,
    supportContact: "help@example.com",
    demo: false,
  });
});

test("search is ranked by the position, if one is given", async () => {
  const search = (query) => customer.call("searchPlaces", { query });
  expect(await search({ q: " ar " })).toEqual([PLACES.harbour, PLACES.market, PLACES.farm]);
  expect((await search({ q: "ar", lat: 57.7, lng: 12.3 }))[0]).toEqual(PLACES.farm);
  expect(await search({ q: "" })).toEqual([]);
  expect((await customer.send("searchPlaces", { query: { q: "x".repeat(201) } })).status).toBe(400);
});

test("a point is labelled and kept", async () => {
  const query = { lat: 57.709, lng: 11.973 };
  expect(await customer.call("namePoint", { query })).toEqual({
    ...query,
    label: "Central Station",
    nearRoad: true,
  });
});

test("a point that no road reaches says so", async () => {
  const { lat, lng } = PLACES.island;
  expect((await customer.call("namePoint", { query: { lat, lng } })).nearRoad).toBe(false);
});

test("a route is given, or refused with its cause", async () => {
  const route = (to) =>
    customer.send("route", { query: { from: toPointPair(PLACES.station), to } });
  const { result } = await route(toPointPair(PLACES.harbour));
  expect(result).toMatchObject({ distanceKm: 3, durationMin: 6 });
  expect(decodePath(result.polyline)).toHaveLength(2);
  expect(await route(toPointPair(PLACES.island))).toMatchObject({ status: 404, code: "no_route" });
  expect((await route("57,367")).fields).toEqual({ to: "Longitude must be between -180 and 180" });
});

test("a tile is sent compressed and may be cached", async () => {
  const bytes = new Uint8Array(4000).fill(7);
  vi.spyOn(server.geo, "tile").mockResolvedValue(bytes);
  const { result, headers } = await server.guest.send("tile", { params: { z: 1, x: 1, y: 0 } });
  expect(result).toEqual(bytes);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-encoding": expect.any(String),
    "cache-control": "public, max-age=3600",
  });
  expect((await server.guest.send("tile", { params: { z: 1, x: 2, y: 0 } })).status).toBe(400);
});
