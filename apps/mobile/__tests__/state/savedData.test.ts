import { readFileSync } from "node:fs";
import { join } from "node:path";
import { RHYTHM } from "@ride-cargo/core";
import { signIn } from "../../src/state/commands/account";
import { takeStep } from "../../src/state/commands/orders";
import { selectJob, selectSignedIn } from "../../src/state/selectors";
import { hintDismissed } from "../../src/state/slices/phone";
import { driverOnJob, newPhone } from "../support/phone";
import { pass, PASSWORD, takeFaults } from "../support/world";

const FORMAT_1 = readFileSync(join(__dirname, "../fixtures/savedFormat1.json"), "utf8");

const fieldsOf = ({ state }) =>
  Object.entries(state).flatMap(([name, part]) =>
    Array.isArray(part) ? name : Object.keys(part).map((field) => `${name}.${field}`),
  );

test("data saved in format 1 opens whole", async () => {
  const phone = await newPhone();
  phone.saved = FORMAT_1;
  phone.link.cut();
  await phone.launch();
  const { state } = JSON.parse(FORMAT_1);
  expect(phone.state()).toMatchObject(state);
  expect(selectJob(phone.state()).id).toBe(state.trips.pending.provider.orderId);
});

test("format 1 has every field that is saved today", async () => {
  const phone = await (await newPhone()).launch();
  expect(fieldsOf(JSON.parse(phone.saved)).sort()).toEqual(fieldsOf(JSON.parse(FORMAT_1)).sort());
});

test.each([
  ["cut off", FORMAT_1.slice(0, 200)],
  ["of a later format", JSON.stringify({ version: 2, state: {} })],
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
  await phone.setInFront(false);
  expect((await customer.read(id)).status).toBe("arrived");
  expect(phone.notices()).toEqual(["This phone couldn't save"]);
  expect(takeFaults()).toHaveLength(1);

  phone.diskFull = false;
  await phone.disconnect();
  await pass(RHYTHM.pollMs);
  await phone.launch();
  expect(phone.state().phone.dismissedHints).toEqual({ "go-online": true });
});
