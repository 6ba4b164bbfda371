/** Screens that are mounted out of sight keep to themselves, and open up to date. */
import { HOUR_MS, RHYTHM } from "@ride-cargo/core";
import { expect, holdCalls, makeProvider, PLACES, test, uploadPhoto } from "./support";

test("a prepared order form drops another trip's price, and notices a time that has passed", async ({
  scene,
  time,
}) => {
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

  await phone.fill({ "Weight (kg)": "20" });
  await phone.choose("Schedule");
  await expect(phone.button("Place order")).toBeEnabled();
  await phone.tap("Go back");
  await expect(phone.page.locator("[aria-hidden=true] input[value='20']")).toBeAttached();
  await time.pass(2 * HOUR_MS);
  await phone.tap("Continue");
  await expect(phone.text("The pickup time is in the past")).toBeVisible();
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
  await phone.choosePlace("dropoff", "airfield");
  await expect(phone.page.getByTestId("suggested-price")).toBeAttached();
  await phone.startShift();
  const lookups: string[] = [];
  phone.page.on("request", (request) => {
    if (/\/places\/reverse|\/route/.test(request.url())) lookups.push(request.url());
  });
  const release = await holdCalls(phone, /^\/places\/reverse$/);
  await phone.moveTo(PLACES.station);
  const reported = phone.page.waitForRequest(
    (request) => request.postData()?.includes(`"lat":${PLACES.station.lat}`) ?? false,
  );
  await time.pass(RHYTHM.presenceMs);
  await reported;
  // Returning to the tab asks again for whatever a screen is watching.
  const refreshed = phone.page.waitForRequest(/\/me\/takings/);
  await phone.page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await refreshed;
  expect(lookups).toEqual([]);

  await phone.choose("Order");
  await expect(phone.id("pickup-field")).toContainText("Your position");
  release();
  await expect(phone.id("pickup-field")).toContainText(PLACES.station.label);
});

test("a covered list renders only the rows that fit, and one that has ended leaves no pins", async ({
  scene,
}) => {
  await Promise.all(Array.from({ length: 15 }, () => scene.openOrder()));
  const { phone } = await scene.driverOnline();
  await phone.press(phone.id("open-order").nth(1));
  await expect(phone.id("marker-pickup")).toBeVisible();
  expect(await phone.page.getByTestId("open-order").count()).toBeLessThan(15);

  await phone.tap("Back");
  await phone.choose("Order");
  await expect(phone.page.getByTestId("order-pin")).toHaveCount(0);
  await expect(phone.page.getByTestId("time-left")).toHaveCount(0);
});

test("a prepared offer fetches its cargo photo only when it opens", async ({ server, scene }) => {
  const cargoPhotoUrl = await uploadPhoto(server);
  await scene.openOrder({ kind: "cargo", cargoWeightKg: 20, cargoPhotoUrl });
  const { phone } = await scene.driverOnline();
  const photo = phone.page.locator(`img[src$="${cargoPhotoUrl}"]`);
  await expect(phone.page.getByTestId("order-facts")).toBeAttached();
  await expect(phone.id("order-pin")).toBeVisible();
  await expect(photo).toHaveCount(0);
  await phone.press(phone.id("open-order"));
  await expect(photo).toHaveCount(1);
});
