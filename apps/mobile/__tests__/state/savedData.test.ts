import { readFileSync } from "node:fs";
import { join } from "node:path";
import { TIMING } from "@ride-cargo/core";
import { signIn } from "../../src/state/thunks/account";
import { takeStep } from "../../src/state/thunks/trips";
import { selectJob, selectLiveProgress, selectSignedIn } from "../../src/state/selectors";
import { hintDismissed } from "../../src/state/slices/phone";
import { driverOnJob, newPhone } from "../support/phone";
import { makeCustomer, makeOrder, pass, PASSWORD, server, takeFaults } from "../support/world";

const FORMAT_1 = readFileSync(join(__dirname, "../fixtures/savedFormat1.json"), "utf8");

test("data saved in format 1 opens whole", async () => {
  const phone = await newPhone();
  phone.saved = FORMAT_1;
  phone.link.cut();
  await phone.launch();
  const { state } = JSON.parse(FORMAT_1);
  const {
    duty: { kind, ...duty },
    ...unchanged
  } = state;
  expect(phone.state()).toMatchObject({ ...unchanged, availability: { ...duty, filter: kind } });
  expect(selectLiveProgress(phone.state()).leftSec).toBeCloseTo(360);
  expect(selectJob(phone.state()).id).toBe(state.trips.pending.provider.orderId);
});

describe("a placed order's draft, which format 1 kept,", () => {
  const comment = "Ring twice";

  async function upgradedPhone(customer, order) {
    const { state } = JSON.parse(FORMAT_1);
    Object.assign(state.session, { token: customer.token, me: customer.user, mode: "customer" });
    state.duty.online = false;
    state.trips.latest = { customer: order, provider: null };
    state.trips.pending.provider = null;
    const phone = await newPhone();
    phone.saved = JSON.stringify({ version: 1, state });
    return phone.launch();
  }

  test("goes when that order ends", async () => {
    const customer = await makeCustomer(server);
    const phone = await upgradedPhone(customer, await makeOrder(customer, { comment }));
    expect(phone.state().drafts.forms).toEqual({ order: { comment } });
    await phone.run(takeStep("customer", "cancelled"));
    const { forms, trip } = phone.state().drafts;
    expect([forms, trip.dropoff]).toEqual([{}, null]);
  });

  test.each([
    ["loses the comment of an order that has ended", comment, {}],
    ["keeps a comment that was typed since", "Door code 1234", { comment }],
  ])("%s", async (_, ordered, kept) => {
    const customer = await makeCustomer(server);
    const { id } = await makeOrder(customer, { comment: ordered });
    await customer.step(id, "cancelled");
    const phone = await upgradedPhone(customer, await customer.read(id));
    expect(phone.state().drafts.forms.order).toEqual(kept);
  });
});

test("a field that saved data lacks starts at its initial value", async () => {
  const phone = await (await newPhone()).launch();
  const { version, state } = JSON.parse(phone.saved);
  phone.kill();
  phone.saved = JSON.stringify({ version, state: { ...state, availability: { sort: "price" } } });
  await phone.launch();
  expect(phone.state().availability).toEqual({ ...state.availability, sort: "price" });
});

test.each([
  ["cut off", FORMAT_1.slice(0, 200)],
  ["of a later format", JSON.stringify({ version: 99, state: {} })],
  ["missing its parts", JSON.stringify({ version: 1, state: { session: null } })],
])("with data that is %s, signing in again brings the job back", async (_, saved) => {
  const { phone, provider, id } = await driverOnJob();
  phone.kill();
  phone.saved = saved;
  await phone.launch();
  expect([selectSignedIn(phone.state()), phone.notices()]).toEqual([false, ["Sign in again"]]);
  expect(takeFaults()).toHaveLength(1);

  await phone.run(signIn({ email: provider.user.email, password: PASSWORD }));
  await phone.launch();
  expect(selectJob(phone.state()).id).toBe(id);
});

test("a failed write is told once, holds up no step, and is made good by itself", async () => {
  const { phone, customer, id } = await driverOnJob();
  phone.diskFull = true;
  await phone.run(hintDismissed("go-online"));
  await phone.run(takeStep("provider", "arrived"));
  await phone.setForeground(false);
  expect((await customer.read(id)).status).toBe("arrived");
  expect(phone.notices()).toEqual(["This phone couldn't save"]);
  expect(takeFaults()).toHaveLength(1);

  phone.diskFull = false;
  await phone.disconnect();
  await pass(TIMING.pollMs);
  await phone.launch();
  expect(phone.state().phone.dismissedHints).toEqual({ "go-online": true });
});
