import { minutesLeft, SECOND_MS, TIMING } from "@ride-cargo/core";
import { offset, ROAD_PLACES } from "../../../server/__tests__/support/roadPlaces";
import {
  selectGuidanceStatus,
  selectLeg,
  selectLiveProgress,
  selectProgress,
  selectSharingProblem,
} from "../../src/state/selectors";
import { voiceMutedSet } from "../../src/state/slices/phone";
import { signOut } from "../../src/state/thunks/account";
import { takeStep } from "../../src/state/thunks/trips";
import { refusal } from "../support/link";
import { driverOnJob } from "../support/phone";
import { pass, PLACES } from "../support/world";

const { station, island } = PLACES;
const SPEED = 20;
const DIRECTIONS = { north: [0, 1, 0], east: [1, 0, 90] };

/** From the station: 500 m north, 400 m east on Mill Road, 25 m north, and 300 m east to the mill. */
async function toTheMill() {
  const job = await driverOnJob({ pickup: ROAD_PLACES.mill }, { at: station });
  const { phone } = job;
  let [east, north] = [0, 0];

  async function drive(direction, metres, { gps = true } = {}) {
    const [byEast, byNorth, heading] = DIRECTIONS[direction];
    for (let left = metres; left > 0; left -= SPEED) {
      east += byEast * Math.min(left, SPEED);
      north += byNorth * Math.min(left, SPEED);
      await pass(SECOND_MS);
      if (gps) await phone.moveTo(offset(station, east, north), { speedMps: SPEED, heading });
    }
  }

  return {
    ...job,
    drive,
    status: () => selectGuidanceStatus(phone.state()),
    nextStreet: () =>
      selectLeg(phone.state()).route.steps[selectProgress(phone.state()).stepIndex].street,
    routesAsked: () => phone.link.calls("route").length,
  };
}

test("each turn is spoken once, on one route, and both sides agree on the time left", async () => {
  const { phone, customer, id, drive, status, routesAsked } = await toTheMill();
  await drive("north", 500);
  await drive("east", 400);
  const { tracking } = await customer.read(id);
  expect(tracking.heading).toBe(90);
  expect(
    Math.abs(tracking.etaMin - minutesLeft(selectLiveProgress(phone.state()))),
  ).toBeLessThanOrEqual(1);
  await drive("north", 25);
  await drive("east", 300);

  expect(phone.speech.join(" ")).toMatch(/Mill Road.*Short Lane.*then turn right.*your stop/i);
  expect(new Set(phone.speech).size).toBe(phone.speech.length);
  expect([status(), routesAsked()]).toEqual(["atStop", 1]);
});

test("Miss a turn: a new route within 10 s, from the way that the driver faces", async () => {
  const { phone, drive, routesAsked } = await toTheMill();
  await drive("north", 500 + 8 * SPEED);
  expect(routesAsked()).toBeGreaterThan(1);
  expect(phone.link.calls("route")[1].query).toMatchObject({ heading: 0, steps: "true" });
});

test("Off the route with no connection: says so once, with no figures, and reroutes on its return", async () => {
  const { phone, drive, status } = await toTheMill();
  await phone.disconnect();
  await drive("north", 800);
  expect([status(), selectLiveProgress(phone.state())]).toEqual(["offRoute", null]);
  expect(phone.speech.filter((text) => /off the route/.test(text))).toHaveLength(1);

  await phone.reconnect();
  expect(status()).toBe("onRoute");
});

test("guidance goes on after a restart with no connection", async () => {
  const { phone, drive, nextStreet } = await toTheMill();
  await drive("north", 500);
  await drive("east", 100);
  await phone.disconnect();
  await phone.launch();
  expect(nextStreet()).toBe("Short Lane");
  phone.speech.length = 0;
  await drive("east", 280);
  expect(phone.speech.join()).toMatch(/turn left/i);
});

test("One fix 200 m off, with poor accuracy: no reroute, and the customer never sees it", async () => {
  const { phone, drive, status, routesAsked } = await toTheMill();
  await drive("north", 100);
  const { fix } = phone.state().position;
  await phone.moveTo(offset(station, 200, 100), { accuracyM: 180 });
  expect(phone.state().position.fix).toBe(fix);
  await drive("north", 100);
  expect([status(), routesAsked()]).toEqual(["onRoute", 1]);
});

test("60 s in a tunnel with no fix: says that GPS is lost, then resumes at the right step", async () => {
  const { phone, drive, status, nextStreet, routesAsked } = await toTheMill();
  await drive("north", 200);
  phone.locate = () => new Promise((end) => setTimeout(end, 9000, { problem: "no_signal" }));
  await drive("north", 300, { gps: false });
  expect([status(), selectLiveProgress(phone.state())]).toEqual(["gpsLost", null]);
  await pass(40 * SECOND_MS);
  await drive("east", 100, { gps: false });
  expect(selectSharingProblem(phone.state())).toBe("location");

  await drive("east", 200);
  expect(phone.speech.filter((text) => text === "GPS lost.")).toHaveLength(1);
  expect([status(), nextStreet(), routesAsked()]).toEqual(["onRoute", "Short Lane", 1]);
});

test("a fix is sent with its own time, and one cached long ago isn't sent", async () => {
  const { phone } = await toTheMill();
  const cached = phone.fix();
  phone.locate = async () => ({ fix: cached });
  await pass(50 * SECOND_MS);
  const times = phone.link.calls("reportPresence").map(({ body }) => Date.parse(body.recordedAt));
  expect(Math.max(...times) - cached.at).toBeLessThan(2 * SECOND_MS);
  expect(phone.state().position.problem).toBe("no_signal");
});

test("Presence fails mid-job: known until a report gets through", async () => {
  const { phone } = await toTheMill();
  phone.link.next("reportPresence", refusal(500, "internal"));
  await pass(TIMING.presenceMs);
  expect(selectSharingProblem(phone.state())).toBe("report");
  await pass(TIMING.presenceMs);
  expect(selectSharingProblem(phone.state())).toBeNull();
});

test("The customer cancels in mid-sentence: speech stops and the cancel is spoken", async () => {
  const { phone, customer, id } = await toTheMill();
  await customer.step(id, "cancelled");
  await pass(TIMING.pollMs);
  expect(phone.speech.slice(-2)).toEqual([null, "The customer cancelled"]);
  expect(phone.sounds).toEqual(["cancelled"]);
});

test("mute stops the voice and is remembered, and so does signing out stop it", async () => {
  const { phone, drive } = await toTheMill();
  phone.speech.length = 0;
  await phone.run(voiceMutedSet(true));
  await phone.launch();
  await drive("north", 480);
  await phone.run(signOut());
  expect(phone.speech).toEqual([null, null]);
});

test("the route stays after an early Arrived, and Start routes to the drop-off", async () => {
  const { phone, drive, status, nextStreet } = await toTheMill();
  await phone.run(takeStep("provider", "arrived"));
  await drive("north", 100);
  expect([status(), nextStreet()]).toEqual(["onRoute", "Mill Road"]);

  phone.link.next("route", { lose: "reply" });
  await phone.run(takeStep("provider", "in_progress"));
  expect(status()).toBe("routing");
  await pass(TIMING.pollMs);
  expect(selectLiveProgress(phone.state()).leftM).toBeCloseTo(10_190, -2);
});

test("a mast's position in a tunnel is neither followed nor sent", async () => {
  const { phone, status } = await toTheMill();
  const sent = phone.link.calls("reportPresence").length;
  phone.locate = async () => ({ fix: phone.fix({ ...offset(station, 900, 0), accuracyM: 2000 }) });
  await pass(30 * SECOND_MS);
  expect([status(), phone.link.calls("reportPresence").length]).toEqual(["gpsLost", sent]);
});

test("a spot with no route is asked about once, and the old route stays to go back to", async () => {
  const { phone, status, routesAsked } = await toTheMill();
  await phone.moveTo(island);
  await pass(8 * TIMING.pollMs);
  expect([routesAsked(), status()]).toEqual([2, "noRoute"]);

  await phone.moveTo(offset(station, 0, 100));
  await pass(2 * TIMING.pollMs);
  expect(status()).toBe("onRoute");
});
