import {
  abandonmentTime,
  expiryTime,
  isStale,
  isUnderWay,
  isWaiting,
  legTarget,
  orderStatusSchema,
  overdueTime,
  scheduleProblem,
  waitingSince,
  whenDue,
} from "../src";

const at = (dayAndTime: string) => Date.parse(`2030-03-${dayAndTime}Z`);
const NOON = at("10T12:00");
const STATUSES = orderStatusSchema.options;

test.each([
  ["10T11:59:59.999", "The pickup time is in the past"],
  ["10T12:00", null],
  ["17T12:00", null],
  ["17T12:00:00.001", "The pickup time is more than 7 days ahead"],
])("at noon on the 10th, a pickup at %s gives %s", (time, expected) => {
  expect(scheduleProblem(at(time), NOON)).toBe(expected);
});

test.each([
  ["for now", null, "10T12:10"],
  ["for later", at("12T08:00"), "12T08:10"],
  ["again, after its pickup time", at("10T11:48"), "10T12:10"],
])("an order opened at noon %s expires ten minutes after the later time", (_, pickup, expected) => {
  expect(expiryTime(NOON, pickup, 600_000)).toBe(at(expected));
});

test("a job is abandoned 24 hours after its expected end", () => {
  expect(abandonmentTime(NOON, null, 20)).toBe(at("11T12:20"));
  expect(abandonmentTime(NOON, at("15T09:00"), 20)).toBe(at("16T09:20"));
  expect(abandonmentTime(NOON, at("10T09:00"), 20)).toBe(at("11T12:20"));
});

test.each([
  ["for now", null, ["accepted", "arrived", "in_progress"]],
  ["an hour ahead", at("10T13:00"), ["accepted", "arrived", "in_progress"]],
  ["over an hour ahead", at("10T13:00:00.001"), ["arrived", "in_progress"]],
])("the statuses that share the position, for an order %s", (_, pickup, expected) => {
  expect(STATUSES.filter((status) => isUnderWay(status, pickup, NOON))).toEqual(expected);
});

test.each([
  [null, "now", []],
  [at("10T13:00"), "now", []],
  [at("10T13:00:00.001"), "later", ["accepted"]],
])("at noon, a pickup at %s is for %s, and waits when %j", (pickup, when, waiting) => {
  expect(whenDue(pickup, NOON)).toBe(when);
  expect(STATUSES.filter((status) => isWaiting(status, pickup, NOON))).toEqual(waiting);
});

test("Arrived 40 minutes early for a booking", () => {
  expect(waitingSince(NOON, at("10T12:40"))).toBe(at("10T12:40"));
  expect([waitingSince(NOON, at("10T11:50")), waitingSince(NOON, null)]).toEqual([NOON, NOON]);
});

test("a trip is overdue after twice its duration and 30 minutes", () => {
  expect(overdueTime(NOON, 10)).toBe(at("10T12:50"));
});

test("a position is stale after 30 s, or further ahead than two clocks differ", () => {
  const ages = [-5001, -5000, 30_000, 30_001];
  expect(ages.map((age) => isStale(NOON, NOON + age))).toEqual([true, false, false, true]);
});

test("the provider drives to the pickup, waits, then drives to the drop-off", () => {
  expect(STATUSES.map(legTarget)).toEqual([null, "pickup", null, "dropoff", null, null, null]);
});
