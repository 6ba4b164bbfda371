import { DAY_MS } from "@ride-cargo/core";
import { describe, expect, test } from "vitest";
import { actAs, makeCustomer, makeProvider, PASSWORD, registration } from "./support/makers";
import { outcomes, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const signIn = (email, password = PASSWORD) =>
  server.guest.send("signIn", { body: { email, password } });
const register = async (details) =>
  server.guest.send("register", { body: await registration(server, details) });
const storedSessions = () => server.db.selectFrom("sessions").selectAll().execute();

describe("registering", () => {
  test("gives a basic account in customer mode, signed in", async () => {
    const { status, result } = await register({ email: "rider@example.com" });
    expect(status).toBe(201);
    expect(result.user).toEqual({
      id: expect.stringMatching(/^[\w-]{16}$/),
      email: "rider@example.com",
      name: "Test Customer",
      phone: "+46701740605",
      photoUrl: expect.stringMatching(/^\/uploads\/[\w-]{24}\.jpg$/),
      registrationType: "basic",
      mode: "customer",
      ratingAvg: 0,
      ratingCount: 0,
      pushToken: null,
      deletionRequestedAt: null,
      createdAt: expect.stringMatching(/\.\d{3}Z$/),
      vehicle: null,
      activeOrderId: null,
      activeJobId: null,
      unratedOrderId: null,
      recentWithdrawals: 0,
    });
    expect(await actAs(server, result).call("me")).toEqual(result.user);
  });

  test("takes input as people type it", async () => {
    const name = "<b>Zoë O'Brien 李娜</b>";
    const typed = { email: " Rider@Example.COM ", phone: "0046 70-174 06 05", name };
    const { user } = await makeCustomer(server, typed);
    expect(user).toMatchObject({ email: "rider@example.com", phone: "+46701740605", name });
    expect((await signIn("RIDER@example.com ")).status).toBe(200);
  });

  test.each([
    ["b&b@example.com", "B&B@example.com"],
    ["ana@bücher.example", "ana@xn--bcher-kva.example"],
    ["ana@bücher.example", "Ana@BU\u0308CHER.example"],
    ["ana@example.рф", "ana@example.xn--p1ai"],
  ])("%s and %s are one account", async (email, otherSpelling) => {
    const { user } = await makeCustomer(server, { email: otherSpelling });
    expect(user.email).toBe(email);
    expect((await register({ email })).code).toBe("email_taken");
    expect((await signIn(email)).result.user.id).toBe(user.id);
    const body = { email, currentPassword: PASSWORD };
    expect((await (await makeCustomer(server)).send("changeMe", { body })).code).toBe(
      "email_taken",
    );
  });

  test("a domain that has no spelling for mail is refused", async () => {
    expect((await register({ email: "ana@xn--a.example" })).fields).toEqual({
      email: "Enter an e-mail address like name@example.com",
    });
  });

  test("names each wrong field, and leads with the first", async () => {
    const reply = await register({ password: "abc", phone: "0701740605" });
    expect(reply).toMatchObject({ status: 400, code: "invalid", message: reply.fields.password });
    expect(reply.fields).toEqual({
      password: "Use at least 8 characters, including a digit",
      phone: "Start with the country code, like +46",
    });
  });

  test("one e-mail address gives one account, also when sent twice at once", async () => {
    const body = await registration(server);
    const replies = await Promise.all([1, 2].map(() => server.guest.send("register", { body })));
    expect(outcomes(replies)).toEqual(["201", "409 email_taken"]);
  });

  test("stores neither the password nor the token", async () => {
    const { token } = await makeCustomer(server);
    const users = await server.db.selectFrom("users").selectAll().execute();
    const sessions = await storedSessions();
    expect(users[0].passwordHash).toMatch(/^\$argon2id\$/);
    expect(sessions).toHaveLength(1);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });
});

describe("signing in and out", () => {
  test("a wrong password and an unknown address get the same answer", async () => {
    const { user } = await makeCustomer(server);
    for (const reply of [await signIn(user.email, "wrong 123"), await signIn("no@example.com")]) {
      expect(reply).toMatchObject({ status: 401, message: "Wrong e-mail or password" });
    }
  });

  test("an accent matches however the keyboard composes it", async () => {
    const { user } = await makeCustomer(server, { password: "caf\u00e9 1234" });
    expect((await signIn(user.email, "cafe\u0301 1234")).status).toBe(200);
  });

  test("signing out ends that token only", async () => {
    const phone = await makeCustomer(server);
    const tablet = actAs(server, (await signIn(phone.user.email)).result);
    expect((await phone.send("signOut")).status).toBe(204);
    expect(await phone.send("me")).toMatchObject({ status: 401, code: "unauthorized" });
    expect((await tablet.send("me")).status).toBe(200);
  });

  test("a token ends after 90 idle days, and use keeps it alive", async () => {
    const [idle, used] = [await makeCustomer(server), await makeCustomer(server)];
    await server.advance(89 * DAY_MS);
    await used.call("me");
    await server.context.background.finished();
    await server.advance(DAY_MS, { sweeping: false });
    expect([(await idle.send("me")).status, (await used.send("me")).status]).toEqual([401, 200]);
    await server.advance(0);
    expect(await storedSessions()).toMatchObject([{ userId: used.id }]);
  });

  test("a token's use is recorded at most daily", async () => {
    const customer = await makeCustomer(server);
    const before = await storedSessions();
    await server.advance(0.99 * DAY_MS);
    await customer.call("me");
    await server.context.background.finished();
    expect(await storedSessions()).toEqual(before);
  });
});

describe("changing the account", () => {
  const change = (person, body) => person.send("changeMe", { body });

  test("changes only what is sent", async () => {
    const customer = await makeCustomer(server);
    await change(customer, { name: "New Name", pushToken: "local-1" });
    const changed = { ...customer.user, name: "New Name" };
    expect((await change(customer, {})).result).toEqual({ ...changed, pushToken: "local-1" });
    expect((await change(customer, { pushToken: null })).result).toEqual(changed);
  });

  test("provider mode needs an active vehicle", async () => {
    const [customer, provider] = [await makeCustomer(server), await makeProvider(server)];
    expect((await change(customer, { mode: "provider" })).status).toBe(403);
    expect((await change(provider, { mode: "provider" })).result.mode).toBe("provider");
  });

  test("a new e-mail address needs the current password, and must be free", async () => {
    const [customer, other] = [await makeCustomer(server), await makeCustomer(server)];
    const email = "new@example.com";
    for (const currentPassword of [undefined, "wrong 123"]) {
      const reply = await change(customer, { email, currentPassword });
      expect([reply.status, Object.keys(reply.fields)]).toEqual([400, ["currentPassword"]]);
    }
    const clash = await change(customer, { email: other.user.email, currentPassword: PASSWORD });
    expect(clash.code).toBe("email_taken");
    await change(customer, { email, currentPassword: PASSWORD });
    expect((await signIn(email)).result.user.id).toBe(customer.id);
  });

  test("a new password signs out the other devices", async () => {
    const phone = await makeCustomer(server);
    const tablet = actAs(server, (await signIn(phone.user.email)).result);
    await change(phone, { password: "another 2", currentPassword: PASSWORD });
    expect([(await phone.send("me")).status, (await tablet.send("me")).status]).toEqual([200, 401]);
    expect((await signIn(phone.user.email)).status).toBe(401);
    expect((await signIn(phone.user.email, "another 2")).status).toBe(200);
  });

  test("a change of password whose reply was lost succeeds again under its key alone", async () => {
    const phone = await makeCustomer(server);
    const send = (key, password = "another 2", currentPassword = PASSWORD) =>
      phone.send("changeMe", {
        headers: { "idempotency-key": key },
        body: { password, currentPassword },
      });
    await send("key");
    const tablet = actAs(server, (await signIn(phone.user.email, "another 2")).result);
    expect([(await send("key")).status, (await tablet.send("me")).status]).toEqual([200, 200]);
    for (const reply of [
      await send(undefined),
      await send("other"),
      await send("key", "a guess 3"),
    ]) {
      expect(reply.fields).toHaveProperty("currentPassword");
    }
    expect((await send("key", "a third 3", "another 2")).status).toBe(200);

    const guesses = Array.from({ length: 10 }, (_, n) => send("key", `a guess ${n}`));
    await Promise.all(guesses);
    expect((await send("key", "a third 3")).status).toBe(429);
  });
});
