import { HOUR_MS, MINUTE_MS, TIMING, SECOND_MS } from "@ride-cargo/core";
import { signOut } from "../../src/state/thunks/account";
import { modeChosen } from "../../src/state/slices/session";
import { takeStep } from "../../src/state/thunks/trips";
import { switchOnline } from "../../src/state/thunks/position";
import { selectJob, serverTime } from "../../src/state/selectors";
import { onlineSet } from "../../src/state/slices/availability";
import { driverOnJob, driverOnline, phoneOf, pointOf } from "../support/phone";
import {
  actAs,
  pass,
  PASSWORD,
  PLACES,
  server,
  setPhoneClocks,
  settle,
  skip,
  trueTime,
} from "../support/world";

const positionsSent = (phone) =>
  phone.link.calls("reportPresence").filter(({ body }) => body.online).length;

/** Asks through a session of its own whether the server would still match this driver. */
async function watchOnServer(provider) {
  const body = { email: provider.user.email, password: PASSWORD };
  const witness = actAs(server, await provider.call("signIn", { body }));
  const query = pointOf(PLACES.harbour);
  return async () => (await witness.send("openOrders", { query })).code ?? "online";
}

test("One fix, then parked for 2 minutes: about 12 presence calls", async () => {
  const { phone } = await driverOnline();
  const before = positionsSent(phone);
  await pass(2 * MINUTE_MS);
  expect(positionsSent(phone) - before).toBeGreaterThanOrEqual(12);
  expect(positionsSent(phone) - before).toBeLessThanOrEqual(14);
  expect(phone.awake()).toBe(true);
});

test.each([
  ["on the way to the server", "provider", "reportPresence", "request"],
  ["on the way to the customer", "customer", "order", "reply"],
])("An older fix arrives after a newer one, %s: the marker stays", async (_, side, name, hold) => {
  const { phone, customer } = await driverOnJob();
  const phones = { provider: phone, customer: await phoneOf(customer) };
  await pass(TIMING.presenceMs - SECOND_MS);
  phones[side].link.next(name, { hold });
  await pass(2 * SECOND_MS);
  await phone.moveTo(PLACES.market);
  await pass(TIMING.presenceMs - SECOND_MS);
  if (side === "customer") await phones.customer.setForeground(false);
  await phones.customer.setForeground(true);

  phones[side].link.release();
  await (side === "provider" ? pass(TIMING.pollMs) : settle());
  expect(phones.customer.state().trips.latest.customer.tracking).toMatchObject(phone.point);
});

test("the position goes at once on return to the foreground, and never from behind", async () => {
  const { phone, customer, id } = await driverOnJob();
  await phone.setForeground(false);
  const before = positionsSent(phone);
  await pass(25 * SECOND_MS);
  expect([positionsSent(phone), phone.awake(), phone.watching()]).toEqual([before, false, false]);

  await phone.moveTo(PLACES.market);
  await phone.setForeground(true);
  expect((await customer.read(id)).tracking).toMatchObject(phone.point);
});

test.each(["no_signal", "switched_off", "denied"])(
  "lost location (%s) stops the sending, but not the job or its steps",
  async (problem) => {
    const { phone, customer, id } = await driverOnJob();
    phone.locationProblem = problem;
    const before = positionsSent(phone);
    await pass(35 * SECOND_MS);
    expect(positionsSent(phone)).toBe(before);
    expect(phone.state().position.problem).toBe(problem);
    await phone.run(takeStep("provider", "arrived"));
    expect(await customer.read(id)).toMatchObject({ status: "arrived", tracking: { stale: true } });

    phone.locationProblem = null;
    await pass(TIMING.presenceMs);
    expect((await customer.read(id)).tracking.stale).toBe(false);
    expect([phone.state().position.problem, phone.watching()]).toEqual([null, true]);
  },
);

test("a request that times out while the watcher finds the phone is no lost location", async () => {
  const { phone, customer, id } = await driverOnJob();
  phone.locate = () => new Promise((end) => setTimeout(end, 9000, { problem: "no_signal" }));
  await pass(TIMING.presenceMs + 7 * SECOND_MS);
  await phone.moveTo(PLACES.market);
  await pass(2 * SECOND_MS);
  expect(phone.state().position.problem).toBeNull();
  expect((await customer.read(id)).tracking).toMatchObject(phone.point);
});

test("location switched back on is picked up without a connection", async () => {
  const { phone } = await driverOnJob();
  phone.locationProblem = "switched_off";
  await pass(TIMING.presenceMs);
  await phone.disconnect();
  phone.locationProblem = null;
  await pass(30 * SECOND_MS);
  expect(phone.watching()).toBe(true);
});

test("going online without a position is refused with the reason", async () => {
  const { phone } = await driverOnline();
  await phone.run(onlineSet(false));
  phone.locationProblem = "switched_off";
  await phone.run(switchOnline());
  expect(phone.state()).toMatchObject({
    availability: { online: false },
    position: { problem: "switched_off", goingOnline: false },
  });
});

test("a scheduled job neither shares nor keeps the screen awake until an hour before", async () => {
  const scheduledAt = new Date(trueTime() + 3 * HOUR_MS).toISOString();
  const { phone, customer, id } = await driverOnJob({ scheduledAt });
  const before = positionsSent(phone);
  await skip(2 * HOUR_MS - MINUTE_MS);
  await pass(30 * SECOND_MS);
  expect([positionsSent(phone), phone.awake(), phone.watching()]).toEqual([before, false, false]);
  expect(selectJob(phone.state())?.id).toBe(id);

  await pass(40 * SECOND_MS);
  expect(phone.awake()).toBe(true);
  expect((await customer.read(id)).tracking.stale).toBe(false);
});

describe.each([
  ["going offline", () => onlineSet(false)],
  ["leaving provider mode", () => modeChosen("customer")],
  ["signing out", signOut],
])("%s erases the position", (_, leave) => {
  test("at once", async () => {
    const { phone, provider } = await driverOnline();
    const standing = await watchOnServer(provider);
    expect(await standing()).toBe("online");
    await phone.run(leave());
    expect([await standing(), phone.awake(), phone.watching()]).toEqual(["offline", false, false]);
  });

  test("when done without a connection, after a restart on a slow clock", async () => {
    setPhoneClocks(-HOUR_MS);
    const { phone, provider } = await driverOnline();
    const standing = await watchOnServer(provider);
    await phone.disconnect();
    await phone.run(leave());
    phone.kill();
    await pass(2 * SECOND_MS);
    expect(await standing()).toBe("online");

    phone.link.mend();
    await phone.launch();
    expect(await standing()).toBe("offline");
  });
});

test("a position delayed past going offline doesn't put the driver back online", async () => {
  const { phone, provider } = await driverOnline();
  const standing = await watchOnServer(provider);
  phone.link.next("reportPresence", { hold: "request" });
  await pass(TIMING.presenceMs + 2 * SECOND_MS);
  await phone.run(onlineSet(false));
  phone.link.release();
  await settle();
  expect(await standing()).toBe("offline");
});

test.each([-HOUR_MS, HOUR_MS])("a phone clock %i ms off doesn't freeze the marker", async (off) => {
  setPhoneClocks(off);
  const { phone, customer, id } = await driverOnJob();
  await pass(TIMING.pollMs);
  await phone.moveTo(PLACES.market);
  await phone.launch();
  expect((await customer.read(id)).tracking).toMatchObject({ ...phone.point, stale: false });
  expect(Math.abs(serverTime(phone.state()) - trueTime())).toBeLessThan(MINUTE_MS);
});

describe("Close the app online", () => {
  test.each([
    ["open it next morning: offline", 9 * HOUR_MS, false],
    ["open it after a short break: online", 50 * MINUTE_MS, true],
  ])("and %s", async (_, awayMs, online) => {
    const { phone } = await driverOnline();
    const before = positionsSent(phone);
    phone.kill();
    await skip(awayMs);
    await phone.launch();
    expect([phone.state().availability.online, positionsSent(phone) > before]).toEqual([
      online,
      online,
    ]);
  });

  test("during a job that is cancelled overnight: offline", async () => {
    const { phone, customer, id } = await driverOnJob();
    await phone.setForeground(false);
    await customer.step(id, "cancelled");
    await skip(9 * HOUR_MS);
    await phone.setForeground(true);
    expect([phone.state().availability.online, phone.watching()]).toEqual([false, false]);
  });
});
