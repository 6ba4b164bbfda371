/** Screens that are mounted out of sight keep to themselves, and open up to date. */
import { RHYTHM } from "@ride-cargo/core";
import { expect, holdCalls, makeProvider, PLACES, test } from "./support";

test("a prepared order form drops a price that was typed for another trip", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  const prepared = (name: string) =>
    expect(phone.page.locator(`[aria-hidden=true] > [data-testid=${name}-screen]`)).toBeAttached();
  await prepared("place-search");
  await phone.press(phone.id("dropoff-field"));
  await expect(phone.page.getByLabel("Address or place")).toBeFocused();
  await phone.tap("Go back");

  await phone.startOrder("airfield");
  await phone.fill({ "Your price (EUR)": "25", "Comment (optional)": "North entrance" });
  await phone.tap("Go back");
  await prepared("order-details");
  await expect(phone.page.locator("input[value='25']")).toBeAttached();
  await phone.choose("Cargo");
  await phone.tap("Continue");
  await expect(phone.field("Your price (EUR)")).toHaveValue("30.00");
  await expect(phone.field("Comment (optional)")).toHaveValue("North entrance");
});

test("Home looks up no position in Drive mode, and names no old one after it", async ({
  server,
  openPhone,
  time,
}) => {
  const phone = await openPhone(server, {
    as: await makeProvider(server, { at: null }),
    at: PLACES.harbour,
  });
  await expect(phone.id("pickup-field")).toContainText(PLACES.harbour.label);
  await phone.startShift();
  const lookups: string[] = [];
  phone.page.on("request", (request) => {
    if (request.url().includes("/places/reverse")) lookups.push(request.url());
  });
  const release = await holdCalls(phone, /^\/places\/reverse$/);
  await phone.moveTo(PLACES.station);
  const reported = phone.page.waitForRequest(
    (request) => request.postData()?.includes(`"lat":${PLACES.station.lat}`) ?? false,
  );
  await time.pass(RHYTHM.presenceMs);
  await reported;
  expect(lookups).toEqual([]);

  await phone.choose("Order");
  await expect(phone.id("pickup-field")).toContainText("Your position");
  release();
  await expect(phone.id("pickup-field")).toContainText(PLACES.station.label);
});

test("the list under an offer renders only the rows that fit", async ({ scene }) => {
  await Promise.all(Array.from({ length: 15 }, () => scene.openOrder()));
  const { phone } = await scene.driverOnline();
  await phone.press(phone.id("open-order").nth(1));
  await expect(phone.id("marker-pickup")).toBeVisible();
  expect(await phone.page.getByTestId("open-order").count()).toBeLessThan(15);
});
