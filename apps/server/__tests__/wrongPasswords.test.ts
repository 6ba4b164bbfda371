import { HOUR_MS, MINUTE_MS } from "@ride-cargo/core";
import { beforeEach, expect, test, vi } from "vitest";
import { makeCustomer, PASSWORD } from "./support/makers";
import { outcomes, useStandIn } from "./support/useStandIn";

const server = useStandIn({ env: { TRUST_PROXY: "loopback" } });
const [OWNER, STRANGER] = ["192.0.2.200", "192.0.2.201"];
const email = "owner@example.com";

const signIn = (address, password = PASSWORD, account = email) =>
  server.guest.send("signIn", {
    headers: { "x-forwarded-for": address },
    body: { email: account, password },
  });
const guess = (address, times, account = email) =>
  Promise.all(Array.from({ length: times }, () => signIn(address, "wrong 123", account)));
const wait = ({ status, headers }) => [status, headers.get("retry-after")];

/** The clock stands still between moves, so that each wait is exact. */
function pass(ms) {
  const time = server.clock.now() + ms;
  vi.spyOn(server.clock, "now").mockReturnValue(time);
}

beforeEach(async () => {
  await makeCustomer(server, { email });
  pass(0);
});

test.each([email, "nobody@example.com"])(
  "one address has 10 tries a minute at %s",
  async (account) => {
    expect(outcomes(await guess(STRANGER, 13, account))).toEqual([
      ...Array(10).fill("401 wrong_credentials"),
      ...Array(3).fill("429 rate_limited"),
    ]);
    pass(15_000);
    expect(wait(await signIn(STRANGER, PASSWORD, account))).toEqual([429, "45"]);
    expect((await signIn(STRANGER, PASSWORD, "other@example.com")).status).toBe(401);
    pass(45_000);
    expect(outcomes(await guess(STRANGER, 1, account))).toEqual(["401 wrong_credentials"]);
  },
);

test("one address has 30 tries an hour, and can't lock the owner out", async () => {
  for (let minute = 0; minute < 3; minute++) {
    await guess(STRANGER, 40);
    expect((await signIn(OWNER)).status).toBe(200);
    pass(MINUTE_MS);
  }
  const refused = await signIn(STRANGER);
  expect(wait(refused)).toEqual([429, String(57 * 60)]);
  expect(refused.message).toBe("Too many tries. Try again in 57 minutes");
  pass(57 * MINUTE_MS);
  expect((await signIn(STRANGER)).status).toBe(200);
});

test("all addresses together have 100 an hour, which a reset clears", async () => {
  for (let n = 0; n < 11; n++) await guess(`192.0.2.${n}`, 9);
  expect((await signIn(OWNER)).status).toBe(200);
  await guess(STRANGER, 1);
  expect(wait(await signIn(OWNER))).toEqual([429, String(HOUR_MS / 1000)]);

  await server.guest.call("forgotPassword", { body: { email } });
  const [code] = /\d{8}/.exec(server.mails[0].text);
  await server.guest.call("resetPassword", { body: { email, code, password: "another 2" } });
  expect((await signIn(OWNER, "another 2")).status).toBe(200);
});

test("right passwords don't count", async () => {
  const replies = await Promise.all(Array.from({ length: 12 }, () => signIn(OWNER)));
  expect(outcomes(replies)).toEqual(Array(12).fill("200"));
});
