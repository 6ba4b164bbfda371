/** The server's clock runs an hour fast, and is then corrected. */
import { DAY_MS, ENDPOINTS, HOUR_MS, MINUTE_MS } from "@ride-cargo/core";
import { beforeEach, expect, test } from "vitest";
import { makeCustomer, PASSWORD, uploadPhoto } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const correctClock = (options?) => server.advance(-HOUR_MS, options);
const stored = (table) => server.db.selectFrom(table).selectAll().execute();
const times = (count, send) => Promise.all(Array.from({ length: count }, send));

let customer, email;
beforeEach(async () => {
  await server.advance(HOUR_MS);
  customer = await makeCustomer(server);
  email = customer.user.email;
});

test("no limit holds for that hour", async () => {
  const signIn = (password) => server.guest.send("signIn", { body: { email, password } });
  const forgot = () => server.guest.send("forgotPassword", { body: {} });
  await times(10, () => signIn("wrong 123"));
  await times(ENDPOINTS.forgotPassword.rate.address, forgot);
  expect([(await signIn(PASSWORD)).status, (await forgot()).status]).toEqual([429, 429]);
  await correctClock({ sweeping: false });
  expect([(await signIn(PASSWORD)).status, (await forgot()).status]).toEqual([200, 400]);
  await server.advance(0);
  expect(await stored("attempts")).toEqual([]);
});

test("a reset code doesn't outlive its 15 minutes", async () => {
  await server.guest.call("forgotPassword", { body: { email } });
  const [code] = /\d{8}/.exec(server.mails[0].text);
  await correctClock({ sweeping: false });
  await server.advance(15 * MINUTE_MS, { sweeping: false });
  const body = { email, code, password: "another 2" };
  expect((await server.guest.send("resetPassword", { body })).status).toBe(400);
  await server.advance(0);
  expect(await stored("resetCodes")).toEqual([]);
});

test("photos, a deleted account and an idle token are kept no longer for it", async () => {
  const [unused, photoUrl] = [await uploadPhoto(server), await uploadPhoto(server)];
  await customer.call("changeMe", { body: { photoUrl } });
  const leaver = await makeCustomer(server);
  await leaver.call("requestDeletion");
  const photos = async () => (await stored("photos")).map(({ url }) => url).sort();

  await correctClock();
  expect(await photos()).toEqual([unused, photoUrl, leaver.user.photoUrl].sort());
  await server.advance(DAY_MS);
  expect(await photos()).toEqual([photoUrl]);
  await server.advance(89 * DAY_MS);
  expect((await customer.send("me")).status).toBe(401);
});
