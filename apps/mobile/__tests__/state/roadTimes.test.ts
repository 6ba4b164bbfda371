import { SECOND_MS, TIMING } from "@ride-cargo/core";
import { offset, ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import { selectOpenOrders, selectRoadTime } from "../../src/state/selectors";
import { refusal } from "../support/link";
import { driverOnline } from "../support/phone";
import { makeCustomer, makeOrder, pass, PLACES, server } from "../support/world";

const DOWN_THE_ROAD = { ...offset(PLACES.harbour, 400, 0), label: "Down the road" };

const orderAt = async (pickup) => makeOrder(await makeCustomer(server), { pickup });
const pickups = (phone) => selectOpenOrders(phone.state()).map(({ pickup }) => pickup.label);
const targetsAsked = (phone) =>
  phone.link.calls("routeTimes").map(({ query }) => query.to.split(";").length);

test("One pickup 70 m away across a river, another 400 m down the road: the second comes first", async () => {
  await Promise.all([ROAD_PLACES.quay, DOWN_THE_ROAD].map(orderAt));
  const { phone } = await driverOnline();
  expect(pickups(phone)).toEqual(["Down the road", "Opposite Quay"]);
});

test("a pickup that the truck can't reach comes last", async () => {
  await Promise.all([ROAD_PLACES.depot, PLACES.harbour].map(orderAt));
  const { phone } = await driverOnline({ at: PLACES.station, vehicle: { type: "truck" } });
  expect(pickups(phone)).toEqual(["Harbour Gate", "Low Bridge Depot"]);
});

test("times are asked for again only for a new order, or after real movement", async () => {
  await Promise.all([ROAD_PLACES.quay, DOWN_THE_ROAD].map(orderAt));
  const { phone } = await driverOnline();
  await phone.moveTo(offset(PLACES.harbour, 100, 0));
  await pass(2 * TIMING.presenceMs);
  expect(targetsAsked(phone)).toEqual([2]);

  await orderAt(PLACES.station);
  await pass(TIMING.presenceMs);
  await phone.moveTo(offset(PLACES.harbour, 600, 0));
  await pass(2 * TIMING.presenceMs);
  expect(targetsAsked(phone)).toEqual([2, 1, 3]);
});

test("a refusal leaves no time from an earlier spot, and the server is left alone for a while", async () => {
  const order = await orderAt(PLACES.station);
  const { phone } = await driverOnline();
  phone.link.next("routeTimes", refusal(429, "rate_limited"));
  await phone.moveTo(PLACES.market);
  await pass(2 * TIMING.presenceMs);
  expect([selectRoadTime(phone.state(), order), targetsAsked(phone)]).toEqual([undefined, [1, 1]]);
  await pass(10 * SECOND_MS);
  expect(selectRoadTime(phone.state(), order)).toEqual({ distanceKm: 1, durationMin: 2 });
});
