import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { createLocalPush } from "../../src/services/push";
import * as account from "../../src/state/thunks/account";
import { register } from "../../src/state/thunks/register";
import { takeStep } from "../../src/state/thunks/trips";
import { selectCanProvide, selectJob, selectSignedIn } from "../../src/state/selectors";
import { formEdited } from "../../src/state/slices/drafts";
import { driverOnJob, newPhone, phoneOf } from "../support/phone";
import {
  makeCustomer,
  pass,
  PASSWORD,
  registration,
  server,
  settle,
  vehicleDetails,
} from "../support/world";

const signInAs = ({ user }) => account.signIn({ email: user.email, password: PASSWORD });

describe("a 401", () => {
  async function expiredWithWorkLeft() {
    const job = await driverOnJob();
    await job.phone.run(formEdited({ form: "order", values: { comment: "Ring twice" } }));
    await job.provider.call("signOut");
    await job.phone.run(takeStep("provider", "arrived"));
    expect(selectSignedIn(job.phone.state())).toBe(false);
    await job.phone.launch();
    return job;
  }

  test("keeps drafts and the pending step for the same user", async () => {
    const { phone, provider, customer, id } = await expiredWithWorkLeft();
    await phone.run(signInAs(provider));
    expect(phone.state().drafts.forms.order).toEqual({ comment: "Ring twice" });
    expect((await customer.read(id)).status).toBe("arrived");
  });

  test("leaves nothing of them for another user", async () => {
    const { phone, provider, customer, id } = await expiredWithWorkLeft();
    await phone.run(signInAs(await makeCustomer(server)));
    await pass(TIMING.pollMs);
    for (const trace of ["Ring twice", id, provider.user.email])
      expect(JSON.stringify(phone.state()) + phone.saved).not.toContain(trace);
    expect((await customer.read(id)).status).toBe("accepted");
  });
});

test("an answer for an account that has signed out doesn't reach the next", async () => {
  const { phone, id } = await driverOnJob();
  phone.link.weather = () => ({ hold: "reply" });
  await phone.setForeground(false);
  await phone.setForeground(true);
  phone.link.mend();
  await phone.run(account.signOut());
  const next = await makeCustomer(server);
  await phone.run(signInAs(next));
  phone.link.release();
  await settle();
  expect([phone.state().session.me.id, selectJob(phone.state())]).toEqual([next.id, null]);
  expect(phone.saved).not.toContain(id);
});

test("a profile change whose upload outlasts a sign-out doesn't change the next account", async () => {
  const phone = await phoneOf(await makeCustomer(server));
  phone.link.next("upload", { hold: "reply" });
  const change = { name: "Changed Name", photoUrl: "file:///me.jpg" };
  const changing = phone.run(account.changeProfile(change)).catch((failure) => failure);
  await settle();
  await phone.run(account.signOut());
  const next = await makeCustomer(server);
  await phone.run(signInAs(next));
  phone.link.release();
  expect(await changing).toMatchObject({ code: "unreachable" });
  expect((await next.call("me")).name).toBe("Test Customer");
});

test("an older answer about the account doesn't take a new vehicle away", async () => {
  const phone = await phoneOf(await makeCustomer(server));
  phone.link.next("me", { hold: "reply" });
  await pass(30 * SECOND_MS);
  await phone.run(account.submitVehicle(await vehicleDetails(server)));
  phone.link.release();
  await settle();
  expect(selectCanProvide(phone.state())).toBe(true);
});

test("a wrong password is an error, not a sign-out", async () => {
  const phone = await phoneOf(await makeCustomer(server));
  const change = { password: "new password 2", currentPassword: "not it 3" };
  await expect(phone.run(account.changeProfile(change))).rejects.toMatchObject({ httpStatus: 400 });
  expect(selectSignedIn(phone.state())).toBe(true);
});

test("passwords are never saved, nor kept in the store", async () => {
  const phone = await (await newPhone()).launch();
  const details = await registration(server, { photoUrl: "file:///me.jpg" });
  const everything = () => JSON.stringify(phone.state()) + phone.saved;
  await phone.run(formEdited({ form: "registration", values: details }));
  expect(phone.saved).toContain(details.email);
  expect(everything()).not.toContain(PASSWORD);

  await phone.run(register(details, false));
  await phone.run(formEdited({ form: "profile", values: { currentPassword: PASSWORD } }));
  expect(selectSignedIn(phone.state())).toBe(true);
  expect(everything()).not.toContain(PASSWORD);
});

test.each([
  ["signing out", account.signOut],
  ["deleting the account", account.deleteMyData],
])("%s revokes the token and leaves nothing of the user on the phone", async (_, leave) => {
  const customer = await makeCustomer(server);
  const phone = await phoneOf(customer);
  await phone.run(leave());
  expect((await customer.send("me")).code).toBe("unauthorized");
  expect(phone.saved).not.toContain(customer.token);
  expect(phone.saved).not.toContain(customer.user.email);
});

describe("PushService", () => {
  test("delivers between register and unregister, to handlers that still listen", async () => {
    const push = createLocalPush(() => "1");
    const [kept, removed] = [jest.fn(), jest.fn()];
    push.onMessage(kept);
    push.onMessage(removed)();
    push.deliver({ title: "Early" });
    expect(await push.register()).toBe("local:1");
    push.deliver({ title: "In time" });
    await push.unregister();
    push.deliver({ title: "Late" });
    expect([kept.mock.calls, removed.mock.calls]).toEqual([[[{ title: "In time" }]], []]);
  });

  test("has its token reach PATCH /me, also when the first try is lost", async () => {
    const customer = await makeCustomer(server);
    const phone = await (await newPhone()).launch();
    phone.link.next("changeMe", { lose: "request" });
    await phone.run(signInAs(customer));
    await pass(3 * TIMING.pollMs);
    expect((await customer.call("me")).pushToken).toMatch(/^local:/);
    expect(phone.link.calls("changeMe")).toHaveLength(2);
  });
});
