import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { modeChosen } from "../../src/state/slices/session";
import { takeStep } from "../../src/state/thunks/trips";
import { selectJob, selectLooking } from "../../src/state/selectors";
import { noticeRead } from "../../src/state/slices/notices";
import { refusal } from "../support/link";
import { driverOnJob, phoneOf } from "../support/phone";
import { pass, settle } from "../support/world";

const NOTHING_PENDING = { customer: null, provider: null };

async function bothAtPickup() {
  const job = await driverOnJob();
  await job.phone.run(takeStep("provider", "arrived"));
  const phones = { provider: job.phone, customer: await phoneOf(job.customer) };

  /** Both tap before either hears of the other, and the server gets `first`'s tap first. */
  async function cross(first, taps) {
    for (const role of ["provider", "customer"]) {
      phones[role].link.next("changeStatus", { hold: "request" });
      await phones[role].run(takeStep(role, taps[role], "Plans changed"));
    }
    for (const role of [first, first === "provider" ? "customer" : "provider"]) {
      phones[role].link.release();
      await settle();
    }
    await pass(TIMING.pollMs);
    expect(phones.provider.state().trips.pending).toEqual(NOTHING_PENDING);
    expect(phones.customer.state().trips.pending).toEqual(NOTHING_PENDING);
    return [
      (await job.customer.read(job.id)).status,
      phones.provider.state().trips.latest.provider.status,
      phones.customer.state().trips.latest.customer.status,
    ];
  }
  return { ...job, phones, cross };
}

test.each(["reply", "request"])(
  "Tap Complete, lose the %s, restart the app: completed once",
  async (lose) => {
    const { phone, provider, id } = await driverOnJob();
    await phone.run(takeStep("provider", "arrived"));
    await phone.run(takeStep("provider", "in_progress"));
    phone.link.next("changeStatus", { lose });
    phone.link.cut();
    await phone.run(takeStep("provider", "completed"));

    await phone.launch();
    expect(phone.state().trips.pending.provider).toMatchObject({ status: "completed" });
    await phone.reconnect();

    expect(phone.state().trips.latest.provider).toMatchObject({ id, status: "completed" });
    expect(phone.state().trips.pending).toEqual(NOTHING_PENDING);
    expect(phone.notices()).toEqual(["Job completed"]);
    expect(selectLooking(phone.state())).toBe(true);
    const query = { since: "2020-01-01T00:00:00.000Z" };
    expect(await provider.call("takings", { query })).toMatchObject({ jobs: 1, amount: 20 });
  },
);

describe("Start and the customer's cancel cross", () => {
  const taps = { provider: "in_progress", customer: "cancelled" };

  test("Start is first: the trip goes on, and the customer is told why", async () => {
    const { cross, phones } = await bothAtPickup();
    expect(await cross("provider", taps)).toEqual(["in_progress", "in_progress", "in_progress"]);
    expect(phones.customer.notices()).toContain("It couldn't be cancelled");
  });

  test("the cancel is first: the driver is told just that", async () => {
    const { cross, phones } = await bothAtPickup();
    expect(await cross("customer", taps)).toEqual(["cancelled", "cancelled", "cancelled"]);
    expect(phones.provider.notices()).toEqual(["The customer cancelled"]);
  });

  test("the driver is told just that when the poll after the refusal is lost", async () => {
    const { phone, customer, id } = await bothAtPickup();
    await customer.step(id, "cancelled");
    phone.link.next("order", { lose: "reply" });
    await phone.run(takeStep("provider", "in_progress"));
    await pass(TIMING.pollMs);
    expect(phone.notices()).toEqual(["The customer cancelled"]);
  });
});

test.each(["provider", "customer"])("Both sides cancel, the %s first: cancelled", async (first) => {
  const { cross } = await bothAtPickup();
  const statuses = await cross(first, { provider: "cancelled", customer: "cancelled" });
  expect(statuses).toEqual(["cancelled", "cancelled", "cancelled"]);
});

test("a withdrawal tells the customer that a new driver is being sought", async () => {
  const { phones } = await bothAtPickup();
  await phones.provider.run(takeStep("provider", "cancelled", "Flat tyre"));
  await pass(TIMING.pollMs);
  expect(phones.customer.notices()).toEqual(["Your driver left"]);
  expect(phones.provider.state().openOrders.listing.orders).toEqual([]);
});

test("Accept, switch mode, restart: same job, same step, position still sent", async () => {
  const { phone, customer, id } = await driverOnJob();
  await phone.run(takeStep("provider", "arrived"));
  await phone.run(modeChosen("customer"));
  await pass(40 * SECOND_MS);
  expect((await customer.read(id)).tracking.stale).toBe(false);

  await phone.launch();
  await pass(40 * SECOND_MS);
  expect(selectJob(phone.state())).toMatchObject({ id, status: "arrived" });
  expect(phone.state().session.mode).toBe("provider");
  expect((await customer.read(id)).tracking.stale).toBe(false);
});

test("a job that ends in customer mode leaves the driver offline", async () => {
  const { phone, customer, id } = await driverOnJob();
  await phone.run(modeChosen("customer"));
  await customer.step(id, "cancelled");
  await pass(TIMING.pollMs);
  await phone.run(modeChosen("provider"));
  expect(selectLooking(phone.state())).toBe(false);
});

test("a customer's cancel leaves a notice that outlasts a restart, until it is read", async () => {
  const { phone, customer, id } = await driverOnJob();
  await customer.step(id, "cancelled");
  await pass(TIMING.pollMs);
  await phone.launch();
  await pass(TIMING.pollMs);
  expect(phone.notices()).toEqual(["The customer cancelled"]);
  expect(phone.buzzes).toBe(1);

  await phone.run(noticeRead(id));
  await phone.launch();
  expect(phone.notices()).toEqual([]);
});

test("a step is delivered from the background, and through a 503", async () => {
  const { phone, customer, id } = await driverOnJob();
  phone.link.next("changeStatus", refusal(503, "unavailable"));
  await phone.run(takeStep("provider", "arrived"));
  await phone.setForeground(false);
  await pass(TIMING.pollMs);
  expect((await customer.read(id)).status).toBe("arrived");
});

test("a tap while offline is not stored", async () => {
  const { phone } = await driverOnJob();
  await phone.disconnect();
  await phone.run(takeStep("provider", "arrived"));
  expect(phone.state().trips.pending).toEqual(NOTHING_PENDING);
});

test.each(["arrived", "cancelled"])(
  "an older answer after a newer one doesn't undo %s",
  async (step) => {
    const { phone } = await driverOnJob();
    phone.link.next("order", { hold: "reply" });
    await pass(TIMING.pollMs);
    await phone.run(takeStep("provider", step, "Flat tyre"));
    phone.link.release();
    await settle();
    expect(phone.state().trips.latest.provider.status).toBe(step);
  },
);
