/** Every screen and dialog on a small phone, holding the longest text that is allowed. */
import { HOUR_MS, LIMITS, MINUTE_MS } from "@ride-cargo/core";
import {
  ANY_CALL,
  denyLocation,
  driveTo,
  expect,
  expectRefusal,
  failCalls,
  holdCalls,
  makeCustomer,
  makeOrder,
  makeProvider,
  ORDER_CALL,
  PLACES,
  test,
  uploadPhoto,
} from "./support";
import { inspect, SMALL_PHONE } from "./support/inspect";

test.use({ viewport: SMALL_PHONE });

const long = (start: string, length: number) =>
  `${start} `.padEnd(length - 1, "Donaudampfschifffahrtsgesellschaftskapitän by the old mill, ") +
  "x";

const longDriver = (server: { url: string }, at: typeof PLACES.harbour | null) =>
  makeProvider(server, {
    at,
    account: { name: long("Driver", 60) },
    vehicle: {
      type: "truck",
      make: long("Make", 40),
      model: long("Model", 40),
      capacityKg: LIMITS.weightKg,
    },
  });

async function longOrder(server: { url: string }, scheduledAt?: string) {
  const customer = await makeCustomer(server, { name: long("Customer", 60) });
  const { id } = await makeOrder(customer, {
    kind: "cargo",
    cargoWeightKg: LIMITS.weightKg,
    cargoDescription: long("Cargo", LIMITS.longText),
    cargoPhotoUrl: await uploadPhoto(server),
    comment: long("Comment", LIMITS.longText),
    pickup: { ...PLACES.station, label: long("Pickup", LIMITS.shortText) },
    dropoff: { ...PLACES.airfield, label: long("Drop-off", LIMITS.shortText) },
    offeredPrice: 2999.99,
    scheduledAt,
  });
  return { customer, id };
}

test("a guest's screens", async ({ server, openPhone }) => {
  const phone = await openPhone(server);
  await phone.sees("welcome");
  await inspect(phone, "guest-welcome");
  await phone.tap("Register");
  await inspect(phone, "guest-registration-choice");
  await phone.tap(/^Order only/);
  await phone.addPhoto();
  await phone.fill({ Password: "abc", "E-mail": "not an address" });
  await expect(phone.alert("like name@example.com")).toBeVisible();
  await inspect(phone, "guest-user-data");

  await phone.tap("Go back");
  await phone.tap("Go back");
  await phone.tap("Sign in");
  await failCalls(phone, /^\/auth\/login$/);
  await phone.signIn("someone@example.com", "a guess 1");
  await expect(phone.id("failure")).toBeVisible();
  await inspect(phone, "guest-sign-in");
  await phone.tap("Forgot password?");
  await inspect(phone, "guest-forgot-password");
  await phone.tap("Send code");
  await phone.sees("new-password");
  await inspect(phone, "guest-new-password");
});

test("the screens for ordering", async ({ server, openPhone }) => {
  const phone = await openPhone(server, { as: await longDriver(server, null) });
  await expect(phone.button("Use my location")).toBeVisible();
  await inspect(phone, "order-home");
  await phone.tap("Use my location");
  await inspect(phone, "order-permission-explainer");
  await denyLocation(phone);
  await phone.tap("Continue");

  await phone.search("pickup", "nowhere");
  await expect(phone.text("Nothing found")).toBeVisible();
  await inspect(phone, "order-search-empty");
  await phone.tap("Pin on the map");
  await expect(phone.id("pin-label")).toHaveText(PLACES.station.label);
  await inspect(phone, "order-pin");
  await phone.tap("Use this spot");
  await phone.search("dropoff", "ar");
  await expect(phone.id("place-suggestion")).toHaveCount(3);
  await inspect(phone, "order-search");
  await phone.tap(PLACES.farm.label);
  await inspect(phone, "order-home-denied");

  await phone.tap("Continue");
  await phone.choose("Schedule");
  await inspect(phone, "order-ride");
  await phone.tap("Go back");
  await phone.choose("Cargo");
  await phone.tap("Continue");
  await phone.fill({ "Weight (kg)": "20000" });
  await phone.addPhoto();
  await inspect(phone, "order-delivery");
});

test("the screens of the account", async ({ server, openPhone }) => {
  const phone = await openPhone(server, { as: await longDriver(server, null) });
  const release = await holdCalls(phone, /^\/orders$/);
  await phone.openTab("History");
  await inspect(phone, "account-history-loading");
  release();
  await expect(phone.text("No trips yet")).toBeVisible();
  await inspect(phone, "account-history-empty");
  await phone.openTab("Profile");
  await inspect(phone, "account-profile");
  for (const [name, open, close] of [
    ["details", "Edit your details", "Go back"],
    ["vehicle", /^Edit your vehicle/, "Go back"],
    ["sign-out", "Sign out", "Stay signed in"],
    ["deletion", "Delete my data", "Keep my account"],
  ] as const) {
    await phone.tap(open);
    await inspect(phone, `account-${name}`);
    await phone.tap(close);
  }
});

test("the screens for following an order", async ({ server, openPhone, time }) => {
  const { customer, id } = await longOrder(server);
  const phone = await openPhone(server, { as: customer });
  await phone.sees("order-tracking");
  await inspect(phone, "track-open");
  await phone.tap("Cancel order");
  await inspect(phone, "track-cancel");
  await phone.tap("Keep order");

  const driver = await longDriver(server, PLACES.harbour);
  await driveTo(driver, id, "accepted");
  await time.poll();
  await expect(phone.id("driver-card")).toBeVisible();
  await inspect(phone, "track-accepted");
  await driver.step(id, "arrived");
  await time.pass(MINUTE_MS);
  await expect(phone.id("waiting-timer")).toBeVisible();
  expectRefusal(phone, ANY_CALL);
  await phone.setAirplaneMode(true);
  await expect(phone.id("offline-banner")).toBeVisible();
  await time.poll();
  await inspect(phone, "track-arrived-offline");

  await driver.step(id, "in_progress");
  await driver.step(id, "completed");
  await phone.setAirplaneMode(false);
  await phone.choose("4 stars");
  await phone.fill({ "Comment (optional)": long("Rating", LIMITS.longText) });
  await inspect(phone, "track-rating");
  await phone.tap("Send rating");
  await phone.sees("home");
  await phone.openTab("History");
  await expect(phone.id("history-order")).toBeVisible();
  await inspect(phone, "track-history");
  await phone.press(phone.id("history-order"));
  await inspect(phone, "track-record");
});

test("the screens for finding an order", { tag: "@map" }, async ({ server, openPhone, time }) => {
  const driver = await longDriver(server, null);
  const inTwoDays = new Date(Date.now() + 50 * HOUR_MS).toISOString();
  const phone = await openPhone(server, { as: driver, at: PLACES.harbour });
  await phone.choose("Drive");
  await inspect(phone, "find-offline");
  await phone.startShift();
  await phone.tap("Raise the panel");
  await expect(phone.text("Nothing fits your vehicle yet")).toBeVisible();
  await inspect(phone, "find-waiting");

  const { customer, id } = await longOrder(server, inTwoDays);
  await time.poll();
  await expect(phone.id("open-order")).toBeVisible();
  await inspect(phone, "find-list");
  await phone.press(phone.id("open-order"));
  await inspect(phone, "find-offer");
  await phone.tap("Cargo photo, show full size");
  await inspect(phone, "find-photo");
  await phone.tap("Close the photo");

  expectRefusal(phone, ORDER_CALL);
  await customer.step(id, "cancelled");
  await time.poll();
  await expect(phone.id("offer-gone")).toBeVisible();
  await inspect(phone, "find-offer-gone");

  await phone.tap("Back");
  await driveTo(driver, (await longOrder(server)).id, "completed");
  await driveTo(driver, (await longOrder(server, inTwoDays)).id, "accepted");
  await phone.restart();
  await expect(phone.id("set-off")).toContainText("Set off by");
  await inspect(phone, "find-booking");
  await phone.press(phone.id("status-capsule"));
  await expect(phone.id("week-total")).toHaveText("€2,999.99");
  await inspect(phone, "find-earnings");
});

test("the screens of a job", async ({ server, openPhone, time }) => {
  const { customer, id } = await longOrder(server);
  const driver = await longDriver(server, PLACES.harbour);
  await driveTo(driver, id, "accepted");
  const phone = await openPhone(server, { as: driver, at: PLACES.harbour });
  await expect(phone.button("Arrived")).toBeEnabled();
  await inspect(phone, "job-accepted");
  expectRefusal(phone, ANY_CALL);
  await phone.setAirplaneMode(true);
  await expect(phone.id("offline-banner")).toContainText("The customer can't see you");
  await inspect(phone, "job-offline");
  for (const control of ["Arrived", "Call"])
    await expect(phone.button(control)).toBeInViewport({ ratio: 1 });
  await phone.setAirplaneMode(false);
  await phone.tap("Raise the panel");
  await phone.tap("Navigate");
  await inspect(phone, "job-navigate");
  await phone.tap("Stay here");
  await phone.tap("Arrived");
  await inspect(phone, "job-far");
  await phone.tap("Yes, I have arrived");
  await expect(phone.button("Start")).toBeEnabled();
  await inspect(phone, "job-arrived");
  await phone.tap("Cancel job");
  await inspect(phone, "job-cancel");
  await phone.tap("Keep job");
  await customer.step(id, "cancelled");
  await time.poll();
  await expect(phone.id("lasting-notice")).toBeVisible();
  await inspect(phone, "job-cancelled");

  await driver.reportAt(PLACES.harbour);
  await driveTo(driver, (await longOrder(server)).id, "in_progress");
  await phone.tap("OK");
  await phone.restart();
  await phone.tap("Complete");
  await inspect(phone, "job-complete");
});
