/** Pickup times, across re-renders, zones and a change of the clocks. */
import { MINUTE_MS } from "@ride-cargo/core";
import { expect, makeCustomer, makeProvider, PLACES, test as base, type Phone } from "./support";

/** Noon in Berlin on a Friday. The clocks there go forward on the Sunday after. */
const FRIDAY = Date.parse("2060-03-26T11:00:00Z");

const test = base.extend<{ inBerlin: { phone: Phone; bookedFor(): Promise<unknown> } }>({
  async inBerlin({ server, openPhone }, use) {
    await server.advance(FRIDAY - Date.now());
    const customer = await makeCustomer(server);
    // The phone's clock is decades behind, and the app corrects it by the server's.
    const options = { as: customer, at: PLACES.station, timezoneId: "Europe/Berlin" };
    const phone = await openPhone(server, options);
    await phone.startOrder("airfield");
    await phone.choose("Schedule");
    const bookedFor = async () =>
      (await customer.call("history", { query: {} })).items[0]?.scheduledAt;
    await use({ phone, bookedFor });
  },
});

test("a re-render doesn't reset the date, and its limits are named", async ({ inBerlin, time }) => {
  const { phone } = inBerlin;
  await expect(phone.dateField).toHaveValue(/^2060-03-26T13:0/);
  for (const [typed, problem] of [
    ["2060-03-26T11:00", "in the past"],
    ["2060-04-03T12:00", "more than 7 days ahead"],
    ["", "Choose a date and time"],
  ] as const) {
    await phone.dateField.fill(typed);
    await expect(phone.alert(problem)).toBeVisible();
    await expect(phone.button("Place order")).toBeDisabled();
  }

  await phone.dateField.fill("2060-03-27T08:15");
  await phone.tap("More passengers");
  await phone.fill({ "Comment (optional)": "Two suitcases" });
  await time.pass(2 * MINUTE_MS);
  await expect(phone.dateField).toHaveValue("2060-03-27T08:15");
  await phone.tap("Place order");
  await expect(phone.id("pickup-time")).toHaveText("Sat 27 Mar, 08:15");
});

test("13:30 booked in Berlin shows as 12:30 in London", async ({ inBerlin, server, openPhone }) => {
  await inBerlin.phone.dateField.fill("2060-03-26T13:30");
  await inBerlin.phone.tap("Place order");
  await expect(inBerlin.phone.id("pickup-time")).toHaveText("Fri 26 Mar, 13:30");

  const driver = await makeProvider(server, { at: null });
  const options = { as: driver, at: PLACES.harbour, timezoneId: "Europe/London" };
  const inLondon = await openPhone(server, options);
  await inLondon.startShift();
  await inLondon.press(inLondon.id("open-order").filter({ hasText: "Fri 26 Mar, 12:30" }));
  await expect(inLondon.screen("order-offer")).toContainText(
    "Pickup is on Fri 26 Mar, 12:30. You can take no other job",
  );
});

test("a pickup after the clocks change keeps its local time", async ({ inBerlin }) => {
  const { phone, bookedFor } = inBerlin;
  await phone.dateField.fill("2060-03-29T09:00");
  await phone.tap("Place order");

  await expect(phone.id("pickup-time")).toHaveText("Mon 29 Mar, 09:00");
  expect(await bookedFor()).toBe("2060-03-29T07:00:00.000Z");
});
