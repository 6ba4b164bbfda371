import { MINUTE_MS, NEXT_STEP, SECOND_MS } from "@ride-cargo/core";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { placeOrder, rateTrip } from "../../src/state/thunks/orders";
import { acceptOrder, takeStep } from "../../src/state/thunks/trips";
import { isCallFailure } from "../../src/state/failures";
import { selectJob, selectOffline, selectShownOrder } from "../../src/state/selectors";
import { driverOnline, phoneOf } from "../support/phone";
import { makeCustomer, pass, RIDE, server, trueTime } from "../support/world";

const TRIPS = 20;
const FAULT_PERCENT = 30;

/** Some delays outlast the client's time-out, so the server hears what the app gave up on. */
function badWeather(seed: number) {
  const random = xoroshiro128plus(seed);
  return () => {
    if (uniformInt(random, 1, 100) > FAULT_PERCENT) return undefined;
    const ms = uniformInt(random, 1, 20) * SECOND_MS;
    return [
      { lose: "request" },
      { lose: "reply" },
      { hold: "request", ms },
      { hold: "reply", ms },
      { repeatAfterMs: ms },
    ][uniformInt(random, 0, 4)];
  };
}

/** Someone who presses whatever `choose` finds on screen, unless it is disabled or busy. */
function user(phone, choose) {
  let busy = false;
  return () => {
    const action = !busy && !selectOffline(phone.state()) && choose(phone.state());
    if (!action) return;
    busy = true;
    phone
      .run(action)
      .catch((failure) => isCallFailure(failure) || console.warn(failure))
      .finally(() => (busy = false));
  };
}

test("with 30% of calls dropped, delayed or repeated, twenty trips each end once", async () => {
  const { phone: driverPhone, provider } = await driverOnline();
  const customer = await makeCustomer(server);
  const customerPhone = await phoneOf(customer);
  driverPhone.link.weather = badWeather(1);
  customerPhone.link.weather = badWeather(2);

  const seenCompleted = { customer: new Set(), provider: new Set() };
  const order = user(customerPhone, (state) => {
    const shown = selectShownOrder(state);
    if (!shown) return seenCompleted.customer.size < TRIPS && placeOrder(RIDE);
    return shown.status === "completed" && rateTrip({ orderId: shown.id, stars: 4 });
  });
  const drive = user(driverPhone, (state) => {
    const job = selectJob(state);
    if (job) return !state.trips.pending.provider && takeStep("provider", NEXT_STEP[job.status]);
    const offer = state.openOrders.listing?.orders[0];
    return offer && acceptOrder(offer.id);
  });

  const finished = () =>
    seenCompleted.customer.size === TRIPS &&
    seenCompleted.provider.size === TRIPS &&
    !selectShownOrder(customerPhone.state());
  for (const limit = trueTime() + TRIPS * 3 * MINUTE_MS; !finished() && trueTime() < limit;) {
    order();
    drive();
    await pass(SECOND_MS);
    for (const [role, phone] of Object.entries({
      customer: customerPhone,
      provider: driverPhone,
    })) {
      const trip = phone.state().trips.latest[role];
      if (trip?.status === "completed") seenCompleted[role].add(trip.id);
      else expect(seenCompleted[role]).not.toContain(trip?.id);
    }
  }
  // Whatever is still on its way must change nothing.
  await pass(25 * SECOND_MS);

  const trips = [];
  for (let cursor; cursor !== null;) {
    const page = await customer.call("history", { query: { cursor } });
    trips.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(trips.map(({ status }) => status)).toEqual(Array(TRIPS).fill("completed"));
  const ids = new Set(trips.map(({ id }) => id));
  expect(seenCompleted).toEqual({ customer: ids, provider: ids });
  expect(await provider.call("me")).toMatchObject({ ratingCount: TRIPS, activeJobId: null });

  for (const phone of [driverPhone, customerPhone]) {
    expect(phone.state().trips.pending).toEqual({ customer: null, provider: null });
    expect(phone.state().notices.filter(({ lasting }) => lasting)).toEqual([]);
    const calls = phone.link.calls();
    expect(calls.filter(({ fault }) => fault).length / calls.length).toBeGreaterThan(0.25);
  }
});
