import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, TIMING } from "@ride-cargo/core";
import {
  selectActiveJob,
  selectActiveOrder,
  selectProviderStatus,
} from "../../src/state/selectors";
import { listingChosen, onlineSet } from "../../src/state/slices/availability";
import { modeChosen } from "../../src/state/slices/session";
import { placeOrder } from "../../src/state/thunks/orders";
import { driverOnJob, driverOnline } from "../support/phone";
import { makeCustomer, makeOrder, pass, RIDE, server, skip, trueTime } from "../support/world";

const bookedIn = (ms) => ({ scheduledAt: new Date(trueTime() + ms).toISOString() });

test("Later lists only the bookings that are more than an hour away", async () => {
  const place = async (changes) => (await makeOrder(await makeCustomer(server), changes)).id;
  const [, , tomorrow] = await Promise.all(
    [{}, bookedIn(30 * MINUTE_MS), bookedIn(DAY_MS)].map(place),
  );
  const { phone } = await driverOnline();
  await phone.run(listingChosen({ filter: "later" }));
  expect(phone.state().openOrders.listing.orders).toMatchObject([{ id: tomorrow }]);
});

test("Holding tomorrow's booking: can go offline, switch mode and order; stays offline if it is cancelled", async () => {
  const { phone, customer, id } = await driverOnJob(bookedIn(DAY_MS));
  expect(selectProviderStatus(phone.state())).toBe("booked");
  await phone.run(onlineSet(false));
  await phone.run(modeChosen("customer"));
  await phone.run(placeOrder({ ...RIDE, scheduledAt: null, comment: null }));
  await phone.launch();
  expect([phone.state().session.mode, selectActiveOrder(phone.state()).status]).toEqual([
    "customer",
    "open",
  ]);

  await phone.run(modeChosen("provider"));
  await customer.step(id, "cancelled");
  await pass(TIMING.pollMs);
  expect([selectProviderStatus(phone.state()), phone.watching()]).toEqual(["offline", false]);
});

test("a booking becomes the active job an hour before, with one sound, in either mode", async () => {
  const { phone, id } = await driverOnJob(bookedIn(3 * HOUR_MS));
  await phone.run(modeChosen("customer"));
  await skip(2 * HOUR_MS - MINUTE_MS);
  await pass(10 * SECOND_MS);
  expect([selectActiveJob(phone.state()), phone.sounds]).toEqual([null, []]);

  await skip(MINUTE_MS);
  await pass(15 * SECOND_MS);
  expect([selectActiveJob(phone.state()).id, phone.sounds]).toEqual([id, ["accepted"]]);
  expect(phone.state().session.mode).toBe("provider");
});

test("a booking cancelled while the app was in the background doesn't begin on its return", async () => {
  const { phone, customer, id } = await driverOnJob(bookedIn(3 * HOUR_MS));
  await phone.setForeground(false);
  await customer.step(id, "cancelled");
  await skip(150 * MINUTE_MS);
  await phone.setForeground(true);
  expect([phone.sounds, phone.notices()]).toEqual([["cancelled"], ["The customer cancelled"]]);
});
