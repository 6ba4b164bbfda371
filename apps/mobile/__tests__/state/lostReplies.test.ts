/** Each change to an account, sent again after its reply was lost. */
import { selectSignedIn } from "../../src/state/selectors";
import { formEdited } from "../../src/state/slices/drafts";
import * as account from "../../src/state/thunks/account";
import { register } from "../../src/state/thunks/register";
import { mailedCode } from "../support/mail";
import { newPhone, phoneOf } from "../support/phone";
import { makeCustomer, PASSWORD, registration, server, settle } from "../support/world";

const NEW_PASSWORD = "a new password 2";

const guestPhone = async () => (await newPhone()).launch();

async function loseReplyAndRestart(phone, call, action) {
  phone.link.next(call, { lose: "reply" });
  await expect(phone.run(action)).rejects.toMatchObject({ code: "unreachable" });
  await phone.setForeground(false);
  await phone.launch();
}

describe("registering", () => {
  test("ends signed in, with what was corrected in between", async () => {
    const phone = await guestPhone();
    const details = await registration(server, { photoUrl: "file:///me.jpg" });
    await loseReplyAndRestart(phone, "register", register(details, true));
    await phone.run(register({ ...details, name: "Corrected Name" }, true));
    expect(phone.state().session).toMatchObject({
      me: { email: details.email, name: "Corrected Name" },
      vehicleWanted: true,
    });
  });

  test("leaves no details behind when the account signs out before they are saved", async () => {
    const phone = await guestPhone();
    const details = await registration(server, { photoUrl: "file:///me.jpg" });
    await loseReplyAndRestart(phone, "register", register(details, false));
    phone.link.weather = (name) => (name === "changeMe" ? { hold: "request" } : undefined);
    const retry = phone.run(register(details, false));
    await settle();
    expect(selectSignedIn(phone.state())).toBe(true);
    await phone.run(account.signOut());
    phone.link.release();
    await retry;
    expect([phone.state().drafts.forms, phone.notices()]).toEqual([{}, []]);
  });

  test("is still refused for someone else's address", async () => {
    const { email } = (await makeCustomer(server)).user;
    const phone = await guestPhone();
    const attempt = register(await registration(server, { email, password: NEW_PASSWORD }), false);
    await loseReplyAndRestart(phone, "register", attempt);
    await expect(phone.run(attempt)).rejects.toMatchObject({ code: "email_taken" });
  });
});

test("a reset ends as the success that it was", async () => {
  const { email } = (await makeCustomer(server)).user;
  const phone = await guestPhone();
  await phone.run(account.mailResetCode({ email }));
  const reset = account.resetPassword({ email, code: await mailedCode(), password: NEW_PASSWORD });
  await loseReplyAndRestart(phone, "resetPassword", reset);
  await phone.run(reset);
  expect(phone.notices()).toEqual(["Password changed"]);
});

test("a password change ends as the success that it was", async () => {
  const phone = await phoneOf(await makeCustomer(server));
  const change = account.changeProfile({ password: NEW_PASSWORD, currentPassword: PASSWORD });
  await loseReplyAndRestart(phone, "changeMe", change);
  await phone.run(change);
  expect([selectSignedIn(phone.state()), phone.notices()]).toEqual([true, ["Saved"]]);
});

test("a deletion ends as the success that it was, and no phone keeps anything", async () => {
  const customer = await makeCustomer(server);
  const { email } = customer.user;
  const [phone, other] = [await phoneOf(customer), await guestPhone()];
  await other.run(account.signIn({ email, password: PASSWORD }));
  await other.run(formEdited({ form: "order", values: { comment: "Door code 1234" } }));

  phone.link.next("requestDeletion", { lose: "reply" });
  await expect(phone.run(account.deleteMyData())).rejects.toMatchObject({
    message: expect.stringContaining("may be closed already"),
  });
  await phone.run(account.deleteMyData());
  await other.launch();
  for (const each of [phone, other]) {
    expect(each.notices()).toEqual(["Your account is closed"]);
    for (const trace of [email, customer.id, "Door code"])
      expect(JSON.stringify(each.state()) + each.saved).not.toContain(trace);
  }
});
