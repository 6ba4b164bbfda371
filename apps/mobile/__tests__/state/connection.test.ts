import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { takeStep } from "../../src/state/thunks/trips";
import { selectJob, selectOffline, selectSignedIn } from "../../src/state/selectors";
import { sampled } from "../../src/state/slices/diagnostics";
import { driverOnJob, driverOnline, newPhone } from "../support/phone";
import { pass } from "../support/world";

test("netinfo says unreachable while the API answers: the buttons come back", async () => {
  const { phone } = await driverOnJob();
  phone.link.next("health", { hold: "reply", ms: SECOND_MS });
  await phone.netinfoSays(false);
  expect(selectOffline(phone.state())).toBe(true);
  await pass(SECOND_MS);
  await phone.run(takeStep("provider", "arrived"));
  expect(selectJob(phone.state()).status).toBe("arrived");
});

test("one lost call is not being offline, but a silent server is", async () => {
  const { phone } = await driverOnJob();
  phone.link.next("order", { lose: "request" });
  await pass(TIMING.pollMs);
  expect(selectOffline(phone.state())).toBe(false);
  phone.link.cut();
  await pass(TIMING.pollMs);
  expect(selectOffline(phone.state())).toBe(true);
});

test("calls that hung in a dead spot don't take the app offline once it is back", async () => {
  const { phone } = await driverOnJob();
  phone.link.weather = () => ({ hold: "request" });
  await pass(40 * SECOND_MS);
  expect(selectOffline(phone.state())).toBe(true);
  await phone.reconnect();

  const probes = phone.link.calls("health").length;
  await pass(TIMING.requestTimeoutMs);
  expect(phone.link.calls("health")).toHaveLength(probes);
  expect(phone.state().connection.link).toBe("online");
});

test("starting offline stays signed in, with the job as last known", async () => {
  const { phone, customer, id } = await driverOnJob();
  phone.link.cut();
  await phone.launch();
  await customer.step(id, "cancelled");
  await pass(TIMING.pollMs);
  expect([selectSignedIn(phone.state()), selectOffline(phone.state())]).toEqual([true, true]);
  expect(selectJob(phone.state()).id).toBe(id);

  await phone.reconnect();
  expect(selectJob(phone.state())).toBeNull();
});

test.each([
  ["a Wi-Fi sign-in page", 200, "text/html", "<p>Welcome</p>"],
  ["a plain-text notice", 200, "text/plain", "Top up your data"],
  ["half a reply", 200, "application/json", '{"id":"'],
  ["a proxy's 401", 401, "text/plain", "Who are you?"],
  ["a proxy's 404", 404, "application/json", '{"error":"no backend"}'],
  ["a proxy's 502", 502, "text/html", "<p>Bad gateway</p>"],
])("%s counts as no connection, and loses nothing", async (_, status, type, text) => {
  const { phone } = await driverOnJob();
  const { me } = phone.state().session;
  phone.link.weather = () => ({ status, type, text });
  await phone.run(takeStep("provider", "arrived"));
  await phone.launch();
  expect(selectOffline(phone.state())).toBe(true);
  expect(phone.state().session.me).toEqual(me);

  await phone.reconnect();
  expect(selectJob(phone.state()).status).toBe("arrived");
});

describe("performance samples", () => {
  const reported = (phone) =>
    phone.link.calls("reportPerformance").filter(({ status }) => status === 204);

  test("name slow and failed calls and nothing else, and are sent until taken", async () => {
    const { phone } = await driverOnline();
    phone.link.next("openOrders", { hold: "reply", ms: 4 * SECOND_MS });
    phone.link.next("reportPresence", { lose: "request" });
    phone.link.next("reportPerformance", { lose: "request" });
    await pass(70 * SECOND_MS);
    const [{ body }] = reported(phone);
    const durationMs = expect.any(Number);
    expect(body).toEqual({
      platform: "android",
      samples: expect.arrayContaining([
        { event: "slow_call", call: "openOrders", durationMs },
        { event: "failed_call", call: "reportPresence", durationMs },
      ]),
    });
    expect(phone.state().diagnostics).toEqual([]);
  });

  test("that the server refuses are dropped", async () => {
    const phone = await (await newPhone()).launch();
    await phone.run(sampled({ event: "startup", durationMs: -1 }));
    await pass(45 * SECOND_MS);
    expect(phone.link.calls("reportPerformance").map(({ status }) => status)).toEqual([400]);
  });
});
