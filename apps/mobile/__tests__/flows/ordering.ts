import { DAY_MS, HOUR_MS, MINUTE_MS, TIMING } from "@ride-cargo/core";
import { formEdited, tripEdited } from "../../src/state/slices/drafts";
import { clockTime, dayAndTime } from "../../src/wording/times";
import { launch, relaunch, screen, tap, wait } from "../support/app";
import {
  answer,
  button,
  chooseDropoff,
  expectScreen,
  expectText,
  field,
  openTab,
  release,
  type,
} from "../support/screens";
import {
  makeCustomer,
  makeJob,
  makeOrder,
  PLACES,
  server,
  skip,
  uploadPhoto,
} from "../support/world";

const TRIP = { pickup: PLACES.station, dropoff: PLACES.airfield };
const PRICE = "Your price (EUR)";

const timeIn = (ms) => new Date(Date.now() + ms).toISOString();
const summary = () => screen.getByTestId("order-summary");
const newestOrder = async (customer) => (await customer.call("history", { query: {} })).items[0];

async function orderAgainFromHistory() {
  await openTab("History");
  await tap(/^Cancelled/);
  await tap("Order again");
}

describe("Order Details", () => {
  test("shows a draft's time and comment after its stop changes, and locks while it is sent", async () => {
    const customer = await makeCustomer(server);
    const values = { scheduledAt: timeIn(DAY_MS), comment: "Two suitcases" };
    const link = await launch(customer, tripEdited(TRIP), formEdited({ form: "order", values }));
    await chooseDropoff(PLACES.market);
    await tap("Continue");
    expect(summary()).toHaveTextContent(`${dayAndTime(values.scheduledAt)} · €4.00 · With comment`);
    expectText(/no other order until this booking is done/);
    expect(link.calls("route").at(-1).query.at).toBe(values.scheduledAt);

    link.next("placeOrder", { hold: "request" });
    await tap("Place order");
    for (const control of [
      field(PRICE),
      field("Now"),
      button("More passengers"),
      button("Go back"),
    ])
      expect(control).toBeDisabled();
    await release(link);
    expectText("No driver has accepted yet.");
    expect(screen.queryByText(/nearby/i)).toBeNull();
  });

  test("keeps a typed price, and points out a new suggestion", async () => {
    await launch(await makeCustomer(server), tripEdited({ ...TRIP, kind: "cargo" }));
    await tap("Continue");
    await type(PRICE, "40");
    expect(screen.queryByText("Use it")).toBeNull();
    await type("Weight (kg)", "120");
    await tap("Go back");
    await tap("Cargo", "radio");
    await tap("Continue");
    expect(field(PRICE)).toHaveDisplayValue("40");
    expectText("The suggested price is now €33.50.");
    await tap("Use it");
    expect(summary()).toHaveTextContent("Now · €33.50 · No comment");
  });

  test("prices in the region's currency, and reads rupiah as it is written", async () => {
    const customer = await makeCustomer(server);
    const region = { ...(await customer.call("region")), currency: "IDR", priceScale: 25_000 };
    const link = await launch(customer, tripEdited(TRIP));
    link.next("region", answer(region));
    await relaunch();
    await tap("Continue");
    expect(field("Your price (IDR)")).toHaveDisplayValue("500000");
    await type("Your price (IDR)", "Rp 1.250.000");
    expect(summary()).toHaveTextContent("Now · IDR 1,250,000 · No comment");
    await type("Your price (IDR)", "600000,37");
    expectText(/no decimals/);
  });
});

describe("Order again", () => {
  test("keeps a cancelled booking's time and every detail", async () => {
    const customer = await makeCustomer(server);
    const details = {
      kind: "cargo",
      cargoWeightKg: 1.125,
      cargoDescription: "A cake",
      cargoPhotoUrl: await uploadPhoto(server),
      comment: "Keep it level",
      scheduledAt: timeIn(DAY_MS),
      offeredPrice: 31.5,
    };
    await customer.step((await makeOrder(customer, details)).id, "cancelled");
    await launch(customer);
    await orderAgainFromHistory();
    await tap("Place order");
    expectScreen("order-tracking");
    expect(await newestOrder(customer)).toMatchObject({ ...TRIP, ...details, status: "open" });
  });

  test("asks for a new time when the booking's is past", async () => {
    const customer = await makeCustomer(server);
    const { id } = await makeOrder(customer, { scheduledAt: timeIn(HOUR_MS) });
    await customer.step(id, "cancelled");
    await skip(2 * HOUR_MS);
    await launch(customer);
    await orderAgainFromHistory();
    expectText("The pickup time is in the past");
    expect(button("Place order")).toBeDisabled();
  });

  test("after an expiry keeps the pickup of a customer who has moved, and suggests more", async () => {
    const customer = await makeCustomer(server);
    await makeOrder(customer);
    // The phone is at the harbour by now.
    await launch(customer);
    await skip(10 * MINUTE_MS);
    await wait(TIMING.pollMs);
    await tap("Order again");
    expectText(/No driver accepted €20.00/);
    await tap("Offer €24.00");
    await tap("Place order");
    expect(await newestOrder(customer)).toMatchObject({
      ...TRIP,
      offeredPrice: 24,
      status: "open",
    });
  });
});

describe("Order Tracking", () => {
  test("says why a started trip can't be cancelled, and closes it once it is overdue", async () => {
    const { customer, provider, id } = await makeJob(server, "arrived");
    await launch(customer);
    await tap("Cancel order");
    await provider.step(id, "in_progress");
    await wait(TIMING.pollMs);
    expectText(/just started it, so it can't be cancelled/);
    await tap("OK");

    // Twice the trip's 21 minutes, and 30 more.
    await skip(71 * MINUTE_MS);
    await wait(TIMING.pollMs);
    expect(screen.queryByText("Close this overdue trip")).toBeNull();
    await skip(MINUTE_MS);
    await wait(TIMING.pollMs);
    await tap("Close this overdue trip");
    await tap("Yes, close it");
    expect(await customer.read(id)).toMatchObject({ status: "cancelled", cancelledBy: "system" });
  });

  test("says when a booked driver appears, and counts no waiting before the booked time", async () => {
    const scheduledAt = timeIn(2 * HOUR_MS);
    const { customer, provider, id } = await makeJob(server, "accepted", { scheduledAt });
    await launch(customer);
    expectText(/appears on the map from an hour before/);
    await skip(80 * MINUTE_MS);
    await provider.step(id, "arrived");
    await wait(TIMING.pollMs);
    expect(screen.getByTestId("booked-for")).toHaveTextContent(
      `Booked for${clockTime(Date.parse(scheduledAt))}`,
    );
    await skip(42 * MINUTE_MS);
    await wait(TIMING.pollMs);
    expect(screen.getByTestId("waiting-timer")).toHaveTextContent(/^Waiting2:/);
  });

  test("takes a position that is dated in the future for stale", async () => {
    const { customer, id } = await makeJob(server);
    const order = await customer.read(id);
    const link = await launch(customer);
    const tracking = { ...order.tracking, etaMin: 6, updatedAt: timeIn(HOUR_MS) };
    link.next("order", answer({ ...order, tracking }));
    await wait(TIMING.pollMs);
    expect(screen.queryByTestId("eta")).toBeNull();
    expect(screen.getByTestId("last-seen")).toHaveTextContent(/A while ago/);
  });
});
