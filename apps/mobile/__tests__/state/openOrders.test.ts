import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { listingChosen, onlineSet } from "../../src/state/slices/availability";
import { driverOnline } from "../support/phone";
import { makeCustomer, makeOrder, pass, server, settle } from "../support/world";

const CARGO = { kind: "cargo", passengers: undefined, cargoDescription: "Sofa", cargoWeightKg: 60 };

const newOrder = async (changes?) => (await makeOrder(await makeCustomer(server), changes)).id;
const listed = (phone) => phone.state().openOrders.listing?.orders.map(({ id }) => id);

test("a new order gives one haptic and a notice", async () => {
  const first = await newOrder();
  const { phone } = await driverOnline();
  expect([listed(phone), phone.buzzes]).toEqual([[first], 0]);

  await newOrder(CARGO);
  await pass(3 * TIMING.pollMs);
  expect([phone.notices(), phone.buzzes]).toEqual([["New order"], 1]);
});

test("a filter change gives neither", async () => {
  const { phone } = await driverOnline();
  await phone.run(listingChosen({ filter: "cargo" }));
  const ride = await newOrder();
  await pass(TIMING.pollMs);
  expect(listed(phone)).toEqual([]);

  await phone.run(listingChosen({ filter: "all" }));
  await pass(TIMING.pollMs);
  expect([listed(phone), phone.notices(), phone.buzzes]).toEqual([[ride], [], 0]);
});

test("a failed refresh keeps the list", async () => {
  const id = await newOrder();
  const { phone } = await driverOnline();
  phone.link.next("openOrders", { lose: "request" });
  await pass(TIMING.pollMs);
  expect([listed(phone), phone.state().openOrders.refreshFailed]).toEqual([[id], true]);
  await pass(TIMING.pollMs);
  expect(phone.state().openOrders.refreshFailed).toBe(false);
});

test("an unchanged list is a 304, and stays the same objects", async () => {
  await newOrder();
  const { phone } = await driverOnline();
  const { orders } = phone.state().openOrders.listing;
  await pass(TIMING.pollMs);
  expect(phone.link.calls("openOrders").at(-1).status).toBe(304);
  expect(phone.state().openOrders).toMatchObject({ refreshFailed: false });
  expect(phone.state().openOrders.listing.orders).toBe(orders);
});

test.each([
  ["a newer list", () => pass(TIMING.pollMs)],
  ["another filter", (phone) => phone.run(listingChosen({ filter: "cargo" }))],
  ["going offline", (phone) => phone.run(onlineSet(false))],
])("an older list doesn't undo %s", async (_, overtake) => {
  await newOrder();
  const { phone } = await driverOnline();
  phone.link.next("openOrders", { hold: "reply" });
  await pass(TIMING.pollMs);
  await newOrder(CARGO);
  await overtake(phone);
  const newer = listed(phone);
  phone.link.release();
  await settle();
  expect(listed(phone)).toEqual(newer);
});

test("the list goes when location has been lost too long to accept, and returns with it", async () => {
  const id = await newOrder();
  const { phone } = await driverOnline();
  phone.locationProblem = "no_signal";
  await pass(TIMING.unavailableAfterMs + TIMING.presenceMs);
  expect(listed(phone)).toBeUndefined();

  phone.locationProblem = null;
  await pass(10 * SECOND_MS);
  expect(listed(phone)).toEqual([id]);
});
