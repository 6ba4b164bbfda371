import { DAY_MS } from "@ride-cargo/core";
import { expect, test } from "vitest";
import { driveTo, makeCustomer, makeJob, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();

test("takings sum the jobs completed since a time, to the cent", async () => {
  const { customer, provider } = await makeJob(server, "completed");
  await server.advance(DAY_MS);
  const query = { since: timeIn(server, 0) };
  expect(await provider.call("takings", { query })).toMatchObject({ jobs: 0, amount: 0 });
  await provider.reportAt(PLACES.harbour);
  for (const [offeredPrice, status] of [
    [10.1, "completed"],
    [10.2, "completed"],
    [50, "in_progress"],
  ]) {
    await driveTo(provider, (await makeOrder(customer, { offeredPrice })).id, status);
  }
  expect(await provider.call("takings", { query })).toMatchObject({ jobs: 2, amount: 20.3 });
});

/** A provider who has completed a job of 10.29 km, for 10.10, at each of these times. */
async function providerWithJobsAt(times) {
  let now = times[0];
  server.clock.now = () => Date.parse(now);
  const [customer, provider] = [await makeCustomer(server), await makeProvider(server)];
  for (now of times) {
    await provider.reportAt(PLACES.harbour);
    await driveTo(provider, (await makeOrder(customer, { offeredPrice: 10.1 })).id, "completed");
  }
  return provider;
}

test("Jobs either side of midnight, in a week when the clocks change", async () => {
  const provider = await providerWithJobsAt([
    "2027-03-25T23:59:59.999+01:00",
    "2027-03-27T23:59:59.999+01:00",
    "2027-03-28T00:00+01:00",
    "2027-03-28T03:00+02:00",
    "2027-03-28T23:59:59.999+02:00",
    "2027-03-29T00:00+02:00",
    "2027-03-30T00:00+02:00",
  ]);
  const query = { from: "2027-03-26", days: 4, timeZone: "Europe/Stockholm" };
  expect(await provider.call("takingsByDay", { query })).toEqual({
    currency: "EUR",
    days: [
      { date: "2027-03-26", jobs: 0, amount: 0, distanceKm: 0 },
      { date: "2027-03-27", jobs: 1, amount: 10.1, distanceKm: 10.29 },
      { date: "2027-03-28", jobs: 3, amount: 30.3, distanceKm: 30.87 },
      { date: "2027-03-29", jobs: 1, amount: 10.1, distanceKm: 10.29 },
    ],
  });
});

test.each([
  ["of 25 hours", "America/New_York", "2024-11-03", "00:00-04:00", "23:59-05:00"],
  ["with no midnight", "America/Santiago", "2024-09-08", "01:00-03:00", "23:59-03:00"],
  ["14 hours east", "Pacific/Kiritimati", "2024-12-31", "00:00+14:00", "23:59+14:00"],
  ["11 hours west", "Pacific/Pago_Pago", "2024-02-29", "00:00-11:00", "23:59-11:00"],
  ["off the hour", "Asia/Kathmandu", "2024-06-01", "00:00+05:45", "23:59+05:45"],
])(
  "a day %s holds its first and last minute, and no others",
  async (_, timeZone, from, ...ends) => {
    const [first, last] = ends.map((time) => Date.parse(`${from}T${time}`));
    const times = [first - 1, first, last, last + 60_000];
    const provider = await providerWithJobsAt(times.map((time) => new Date(time).toISOString()));
    const { days } = await provider.call("takingsByDay", { query: { from, days: 1, timeZone } });
    expect(days).toMatchObject([{ date: from, jobs: 2 }]);
  },
);

test("takings never add two currencies together", async () => {
  const since = timeIn(server, -DAY_MS);
  const { customer, provider } = await makeJob(server, "completed");
  Object.assign(server.context.settings, { currency: "JPY", priceScale: 160 });
  await driveTo(provider, (await makeOrder(customer, { offeredPrice: 3200 })).id, "completed");

  const total = await provider.call("takings", { query: { since } });
  expect(total).toEqual({ jobs: 1, amount: 3200, currency: "JPY" });
  const query = { from: since.slice(0, 10), days: 31, timeZone: "UTC" };
  const { currency, days } = await provider.call("takingsByDay", { query });
  expect([currency, days.length]).toEqual(["JPY", 31]);
  expect(days.filter(({ jobs }) => jobs > 0)).toMatchObject([{ jobs: 1, amount: 3200 }]);
});

test("days that can't be given are refused by name", async () => {
  const person = await makeCustomer(server);
  const week = { from: "2027-01-04", days: 7, timeZone: "Europe/Stockholm" };
  for (const [field, value, words] of [
    ["days", 32, "1–31 days"],
    ["days", 0, "1–31 days"],
    ["from", "2027-02-29", "as a date"],
    ["from", "9999-12-31", "as a date"],
    ["timeZone", "Mars/Olympus", "time zone"],
  ]) {
    const { fields } = await person.send("takingsByDay", { query: { ...week, [field]: value } });
    expect(fields).toEqual({ [field]: expect.stringContaining(words) });
  }
});
