import { MINUTE_MS } from "@ride-cargo/core";
import { beforeEach, expect, test, vi } from "vitest";
import { actAs, makeCustomer, PASSWORD } from "./support/makers";
import { outcomes, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const NEW_PASSWORD = "new password 2";
let customer, email;
beforeEach(async () => {
  customer = await makeCustomer(server);
  email = customer.user.email;
});

const forgot = (address = email) =>
  server.guest.send("forgotPassword", { body: { email: address } });
const reset = (code, { key, ...changes } = {}) =>
  server.guest.send("resetPassword", {
    headers: { "idempotency-key": key },
    body: { email, code, password: NEW_PASSWORD, ...changes },
  });
const signIn = (password) => server.guest.send("signIn", { body: { email, password } });
const storedCodes = () => server.db.selectFrom("resetCodes").selectAll().execute();
const otherThan = (code) => (code === "00000000" ? "11111111" : "00000000");

async function mailedCode() {
  await forgot();
  expect(server.mails.at(-1).to).toBe(email);
  return /\d{8}/.exec(server.mails.at(-1).text)[0];
}

test("the code sets a new password once, and signs out every device", async () => {
  const code = await mailedCode();
  expect(JSON.stringify(await storedCodes())).not.toContain(`"${code}"`);
  expect(outcomes(await Promise.all([reset(code), reset(code)]))).toEqual(["204", "400 invalid"]);
  expect((await customer.send("me")).status).toBe(401);
  expect((await signIn(PASSWORD)).status).toBe(401);
  expect((await signIn(NEW_PASSWORD)).status).toBe(200);
  expect(await storedCodes()).toEqual([]);
});

test.each([
  [4, 204],
  [5, 400],
])("after %i wrong tries the right code gets %i", async (tries, status) => {
  const code = await mailedCode();
  await Promise.all(Array.from({ length: tries }, () => reset(otherThan(code))));
  expect((await reset(code)).status).toBe(status);
});

test("the fifth wrong code is told to ask for a new one, for an unknown address too", async () => {
  const code = otherThan(await mailedCode());
  await forgot("nobody@example.com");
  for (const address of [email, "nobody@example.com"]) {
    const messages = [];
    for (let n = 0; n < 6; n++) messages.push((await reset(code, { email: address })).fields.code);
    expect(messages).toEqual([
      ...Array(4).fill(expect.stringContaining("That code is wrong")),
      ...Array(2).fill("Too many wrong codes. Ask for a new one"),
    ]);
  }
  expect((await reset(await mailedCode())).status).toBe(204);
});

test("a reset whose reply was lost succeeds again under its key alone, and changes nothing", async () => {
  const code = await mailedCode();
  await reset(code, { key: "key" });
  const phone = actAs(server, (await signIn(NEW_PASSWORD)).result);
  expect((await reset(code, { key: "key" })).status).toBe(204);
  for (const other of [{}, { key: "other" }, { key: "key", password: "a guess 3" }]) {
    expect((await reset(code, other)).fields).toHaveProperty("code");
  }
  expect((await phone.send("me")).status).toBe(200);
});

test("the code lasts 15 minutes, and is then purged", async () => {
  const code = await mailedCode();
  await server.advance(15 * MINUTE_MS, { sweeping: false });
  expect((await reset(code)).fields).toHaveProperty("code");
  await server.advance(0);
  expect(await storedCodes()).toEqual([]);
  const next = await mailedCode();
  await server.advance(14 * MINUTE_MS);
  expect((await reset(next)).status).toBe(204);
});

test("a newer code, or a change of address, ends the older one", async () => {
  const [older, newer] = [await mailedCode(), await mailedCode()];
  expect((await reset(older)).status).toBe(400);
  await customer.call("changeMe", {
    body: { email: "new@example.com", currentPassword: PASSWORD },
  });
  expect((await reset(newer)).status).toBe(400);
});

test("an unknown address gets the same replies, limit included, and no mail", async () => {
  for (const address of [email, "nobody@example.com"]) {
    const replies = await Promise.all(Array.from({ length: 6 }, () => forgot(address)));
    expect(outcomes(replies)).toEqual([...Array(5).fill("202"), "429 rate_limited"]);
  }
  expect(server.mails.map(({ to }) => to)).toEqual(Array(5).fill(email));
});

test("the reply doesn't wait for the mail server, whose refusal is logged without the address", async () => {
  let refuse;
  server.context.mailer = () => new Promise((_resolve, reject) => (refuse = reject));
  expect((await forgot()).status).toBe(202);
  refuse(new Error(`550 <${email}> rejected`));
  await vi.waitUntil(() => server.logged.length > 0);
  expect(server.logged.join()).toContain("Sending a reset code failed");
  expect(server.logged.join()).not.toContain(email);
});
