import { MINUTE_MS, TIMING, SECOND_MS } from "@ride-cargo/core";
import { placeOrder, rateTrip } from "../../src/state/thunks/orders";
import { takeStep } from "../../src/state/thunks/trips";
import { selectActiveOrder, selectShownOrder } from "../../src/state/selectors";
import { formEdited, tripEdited } from "../../src/state/slices/drafts";
import { orderClosed } from "../../src/state/slices/trips";
import { phoneOf } from "../support/phone";
import {
  driveTo,
  makeCustomer,
  makeJob,
  makeOrder,
  makeProvider,
  pass,
  PLACES,
  RIDE,
  server,
  settle,
  skip,
} from "../support/world";

const SOFA = {
  ...RIDE,
  kind: "cargo",
  passengers: undefined,
  cargoDescription: "Sofa",
  cargoWeightKg: 60,
  cargoPhotoUrl: "file:///sofa.jpg",
};

async function customerAtHome() {
  const customer = await makeCustomer(server);
  const statuses = async () =>
    (await customer.call("history", { query: {} })).items.map(({ status }) => status);
  return { phone: await phoneOf(customer), customer, statuses };
}

async function placeUnheard(phone, order) {
  phone.link.next("placeOrder", { lose: "reply" });
  phone.link.cut();
  await expect(phone.run(placeOrder(order))).rejects.toMatchObject({ code: "unreachable" });
  await settle();
}

describe("a lost reply to Place order", () => {
  test("gives one order, which the app finds by itself", async () => {
    const { phone, statuses } = await customerAtHome();
    phone.link.next("placeOrder", { lose: "reply" });
    await expect(phone.run(placeOrder(RIDE))).rejects.toMatchObject({ code: "unreachable" });
    await settle();
    expect(selectActiveOrder(phone.state()).status).toBe("open");
    expect([await statuses(), phone.notices()]).toEqual([["open"], []]);
  });

  test.each([
    ["price", { offeredPrice: 25 }],
    ["stop", { dropoff: PLACES.farm }],
    ["comment", { comment: "Side door" }],
  ])("says which order stands when the retry has another %s", async (_, correction) => {
    const { phone, statuses } = await customerAtHome();
    await placeUnheard(phone, RIDE);
    phone.link.mend();
    await phone.run(placeOrder({ ...RIDE, ...correction }));
    expect(await statuses()).toEqual(["open"]);
    expect(phone.state().notices).toMatchObject([
      {
        title: "Your earlier order stands",
        body: expect.stringMatching(/€20.00.*North Airfield/),
        lasting: true,
      },
    ]);
  });

  test("keeps a correction that wasn't sent yet, for after the earlier order is cancelled", async () => {
    const { phone } = await customerAtHome();
    await placeUnheard(phone, RIDE);
    await phone.run(tripEdited({ dropoff: PLACES.farm }));
    await phone.reconnect();
    expect(phone.notices()).toEqual(["Your earlier order stands"]);
    await phone.run(takeStep("customer", "cancelled"));
    expect(phone.notices()).toEqual(["Order cancelled"]);
    expect(phone.state().drafts.trip.dropoff).toEqual(PLACES.farm);
  });

  test("gives one order and one upload when it is tapped again after a restart", async () => {
    const { phone, statuses } = await customerAtHome();
    phone.link.next("upload");
    await placeUnheard(phone, SOFA);
    await phone.launch();
    phone.link.next("placeOrder");
    await phone.run(placeOrder(SOFA));
    expect(phone.link.calls("placeOrder").map(({ status }) => status)).toEqual([201, 200]);
    expect(phone.link.calls("upload")).toHaveLength(1);
    expect(await statuses()).toEqual(["open"]);
  });

  test("gives a new order when the first has expired unseen", async () => {
    const { phone, statuses } = await customerAtHome();
    await placeUnheard(phone, RIDE);
    await skip(11 * MINUTE_MS);
    await phone.reconnect();
    await phone.run(placeOrder(RIDE));
    expect(await statuses()).toEqual(["open", "expired"]);
    expect(selectActiveOrder(phone.state()).status).toBe("open");
  });

  test("gives no second order when the first has been driven unseen", async () => {
    const { phone, statuses } = await customerAtHome();
    await placeUnheard(phone, RIDE);
    const provider = await makeProvider(server);
    await driveTo(provider, (await provider.list())[0].id, "completed");
    phone.link.next("placeOrder");
    await phone.run(placeOrder(RIDE));
    expect(await statuses()).toEqual(["completed"]);
    expect(selectShownOrder(phone.state()).status).toBe("completed");
  });
});

test("a failed upload places nothing, says so, and can be tried again", async () => {
  const { phone, statuses } = await customerAtHome();
  phone.link.next("upload", { lose: "request" });
  await expect(phone.run(placeOrder(SOFA))).rejects.toMatchObject({
    message: expect.stringContaining("The photo couldn't be uploaded"),
  });
  expect(await statuses()).toEqual([]);
  await phone.run(placeOrder(SOFA));
  expect(selectActiveOrder(phone.state()).cargoPhotoUrl).toMatch(/^\/uploads\//);
});

test("a photo is sent with the token, so that it counts against the account and not the address", async () => {
  const { phone } = await customerAtHome();
  await phone.run(placeOrder(SOFA));
  expect(phone.link.calls("upload")).toMatchObject([{ token: phone.state().session.token }]);
});

test("expiry is pushed as a notice that lasts, and polling stops", async () => {
  const { phone } = await customerAtHome();
  await phone.run(placeOrder(RIDE));
  await skip(10 * MINUTE_MS);
  await pass(2 * TIMING.pollMs);
  expect(phone.state().notices).toMatchObject([{ title: "Your order expired", lasting: true }]);
  const polls = phone.link.calls("order").length;
  await pass(2 * TIMING.pollMs);
  expect(phone.link.calls("order")).toHaveLength(polls);
});

test("a missed rating is offered on return, and a lost reply to it can be retried", async () => {
  const { customer, provider, id } = await makeJob(server, "completed");
  const phone = await phoneOf(customer);
  expect(selectShownOrder(phone.state())).toMatchObject({ id, status: "completed" });

  phone.link.next("rateTrip", { lose: "reply" });
  await expect(phone.run(rateTrip({ orderId: id, stars: 4 }))).rejects.toMatchObject({
    code: "unreachable",
  });
  await phone.run(rateTrip({ orderId: id, stars: 5 }));
  expect(selectShownOrder(phone.state())).toBeNull();
  expect(await provider.call("me")).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test("a skipped rating doesn't come back after the next order, nor does giving it bring that back", async () => {
  const { customer, id } = await makeJob(server, "completed");
  const phone = await phoneOf(customer);
  await phone.run(orderClosed(id));
  await phone.run(placeOrder(RIDE));
  await phone.run(takeStep("customer", "cancelled"));
  await pass(10 * SECOND_MS);
  expect(selectShownOrder(phone.state())).toBeNull();

  await phone.run(rateTrip({ orderId: id, stars: 4 }));
  expect(selectShownOrder(phone.state())).toBeNull();
});

describe("a draft", () => {
  async function withDraft() {
    const home = await customerAtHome();
    const values = { comment: "Door code 1234", cargoPhotoUrl: SOFA.cargoPhotoUrl };
    await home.phone.run(tripEdited({ kind: "cargo", dropoff: PLACES.airfield }));
    await home.phone.run(formEdited({ form: "order", values }));
    return { ...home, values };
  }

  test("goes with its order, so nothing of it rides along after a cancel", async () => {
    const { phone, values } = await withDraft();
    await phone.run(placeOrder({ ...SOFA, ...values }));
    await phone.run(takeStep("customer", "cancelled"));
    const { forms, trip, attempt } = phone.state().drafts;
    expect([forms, trip, attempt]).toEqual([
      {},
      { kind: "passenger", pickup: null, dropoff: null },
      null,
    ]);
  });

  test("stays when an order is placed on another phone", async () => {
    const { phone, customer, values } = await withDraft();
    await makeOrder(customer);
    await phone.launch();
    expect(selectActiveOrder(phone.state())).not.toBeNull();
    expect(phone.state().drafts.forms.order).toEqual(values);
  });
});
