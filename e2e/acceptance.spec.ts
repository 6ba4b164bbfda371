/** The specification's twelve acceptance checks. */
import { MINUTE_MS } from "@ride-cargo/core";
import {
  ANY_CALL,
  denyLocation,
  expect,
  expectRefusal,
  holdCalls,
  makeProvider,
  NEW_ACCOUNT,
  nextReply,
  ORDER_CALL,
  PLACES,
  test,
} from "./support";

test("1. Basic registration", async ({ server, openPhone }) => {
  const phone = await openPhone(server);
  await phone.startRegistration("Order only");
  await phone.fill(NEW_ACCOUNT);
  await expect(phone.button("Create account")).toBeDisabled();
  await phone.addPhoto();
  await phone.tap("Create account");

  await phone.sees("home");
  await expect(phone.radio("Passenger")).toBeChecked();
  await expect(phone.radio("Drive")).toHaveCount(0);
});

test("2. Password validation", async ({ server, openPhone }) => {
  const phone = await openPhone(server);
  await phone.startRegistration();
  await phone.addPhoto();
  await phone.fill(NEW_ACCOUNT);
  await expect(phone.button("Create account")).toBeEnabled();
  await phone.fill({ Password: "abc" });

  await expect(phone.alert("at least 8 characters, including a digit")).toBeVisible();
  await expect(phone.button("Create account")).toBeDisabled();
});

test("3. Upgrade to full", async ({ scene }) => {
  const { customer, phone } = await scene.customerAtHome();
  await phone.openTab("Profile");
  await phone.tap(/^Add a vehicle/);
  await phone.fill({ Make: "Volvo", Model: "V70" });
  await phone.addPhoto();
  await phone.tap("Save vehicle");

  await expect(phone.button(/^Edit your vehicle/)).toContainText("Volvo V70 · active");
  await phone.openTab("Home");
  await expect(phone.radio("Drive")).toBeVisible();
  expect(await customer.call("me")).toMatchObject({
    registrationType: "full",
    vehicle: { status: "active" },
  });
});

test("4. Cargo order", async ({ scene }) => {
  const { customer, phone } = await scene.customerAtHome();
  await phone.choosePlace("pickup", "central");
  await phone.startOrder("airfield", "Cargo");
  await phone.fill({ "Weight (kg)": "120" });
  // (2.50 + 1.20 × 10.29 km + 0.25 × 21 min) × 1.5 + 0.05 × 70 kg = 33.65
  await expect(phone.id("suggested-price")).toHaveText("€33.50");
  await phone.tap("Place order");

  await expect(phone.id("order-status")).toHaveText("Open");
  expect((await customer.call("history", { query: {} })).items).toMatchObject([
    { status: "open", kind: "cargo", cargoWeightKg: 120, suggestedPrice: 33.5, offeredPrice: 33.5 },
  ]);
});

test("5. Price bound", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  await phone.startOrder("airfield");
  await expect(phone.id("suggested-price")).toHaveText("€20.00");
  await phone.fill({ "Your price (EUR)": "5.00" });

  await expect(phone.alert("10.00–60.00")).toBeVisible();
  await expect(phone.button("Place order")).toBeDisabled();
});

test("6. Matching and acceptance", { tag: "@map" }, async ({ server, scene, openPhone, time }) => {
  const { customer } = await scene.openOrder();
  const waiting = await openPhone(server, { as: customer });
  await expect(waiting.id("order-status")).toHaveText("Open");
  const { phone: driving } = await scene.driverOnline();
  await expect(driving.id("open-order")).toContainText("6 min · 3.0 km");
  await driving.press(driving.id("open-order"));
  await driving.tap("Accept");
  await driving.sees("active-job");
  await time.poll();

  await expect(waiting.id("order-status")).toHaveText("Accepted");
  await expect(waiting.id("driver-card")).toContainText(/Test Driver.*Ford Transit.*TEST 123/);
  await expect(waiting.page.getByRole("img", { name: "Your driver" })).toBeInViewport();
  await expect(waiting.id("eta")).toContainText("6 min");
});

test("7. Race", async ({ scene }) => {
  const { customer, id } = await scene.openOrder();
  const rivals = [await scene.driverOnline(), await scene.driverOnline()];
  const releases = [];
  for (const { phone } of rivals) {
    expectRefusal(phone, /\/accept$/);
    expectRefusal(phone, ORDER_CALL);
    releases.push(await holdCalls(phone, /\/accept$/));
    await phone.press(phone.id("open-order"));
  }
  await Promise.all(rivals.map(({ phone }) => phone.tap("Accept")));
  for (const release of releases) release();

  await expect.poll(async () => (await customer.read(id)).status).toBe("accepted");
  const { providerId } = await customer.read(id);
  for (const { driver, phone } of rivals) {
    if (driver.id === providerId) await phone.sees("active-job");
    else await expect(phone.id("offer-gone")).toContainText("already taken");
  }
});

test("8. Expiry", async ({ scene, time }) => {
  const { phone } = await scene.customerAtHome();
  await phone.startOrder("airfield");
  await phone.tap("Place order");
  await phone.sees("order-tracking");
  await time.pass(9 * MINUTE_MS);
  await expect(phone.id("time-left")).toHaveText(/^0:\d\d$/);
  await expect(phone.id("order-status")).toHaveText("Open");
  await time.pass(MINUTE_MS);

  await expect(phone.id("order-status")).toHaveText("Expired");
  await expect(phone.text("Your order expired")).toHaveCount(1);
  await phone.tap("Order again");
  await expect(phone.screen("order-details")).toContainText(PLACES.airfield.label);
});

test("9. Completion and rating", async ({ server, scene, openPhone }) => {
  const { customer, phone: driving } = await scene.job("provider");
  const riding = await openPhone(server, { as: customer });
  await riding.sees("order-tracking");
  for (const step of ["Arrived", "Start", "Complete"]) await driving.tap(step);
  await expect(driving.page.getByRole("dialog")).toContainText("€20.00");
  await driving.tap("Complete job");

  await riding.sees("rate-trip");
  await riding.choose("4 stars");
  await riding.tap("Send rating");
  await riding.sees("home");
  await driving.openTab("Profile");
  await expect(driving.id("rating-average")).toHaveText("4.0 (1)");
});

test("10. Offline", { tag: "@map" }, async ({ scene }) => {
  const { phone, provider, id } = await scene.job("customer");
  await expect(phone.id("marker-moving")).toBeVisible();
  expectRefusal(phone, ANY_CALL);
  await phone.setAirplaneMode(true);

  await expect(phone.id("offline-banner")).toBeVisible();
  await expect(phone.button("Cancel order")).toBeDisabled();
  await provider.step(id, "arrived");
  await expect(phone.id("order-status")).toHaveText("Accepted");

  await phone.setAirplaneMode(false);
  await expect(phone.id("order-status")).toHaveText("Arrived");
  await expect(phone.id("offline-banner")).toBeHidden();
  await expect(phone.button("Cancel order")).toBeEnabled();
});

test("11. Location denied", async ({ server, openPhone }) => {
  const phone = await openPhone(server, { as: await makeProvider(server, { at: null }) });
  await phone.tap("Use my location");
  await denyLocation(phone);
  await phone.tap("Continue");
  await expect(phone.id("location-banner")).toContainText("You can still type an address");

  await phone.choosePlace("pickup", "market");
  await expect(phone.id("pickup-field")).toContainText(PLACES.market.label);

  await phone.choose("Drive");
  await phone.press(phone.onlineSwitch);
  await expect(phone.id("location-banner")).toContainText(/denied.*can't go online without it/);
  await expect(phone.onlineSwitch).toBeEnabled();
  await expect(phone.onlineSwitch).not.toBeChecked();
});

test("12. Deletion", async ({ scene }) => {
  const { customer, phone } = await scene.customerAtHome();
  // Calls still under way are refused once the account is closed.
  expectRefusal(phone, /^\/(me|places\/reverse)$/);
  await phone.openTab("Profile");
  await phone.tap("Delete my data");
  const reply = nextReply(phone, /^\/me\/deletion$/);
  await phone.tap("Yes, delete my data");

  await phone.sees("welcome");
  expect(await (await reply).json()).toEqual({ deletionRequestedAt: expect.any(String) });
  expect((await customer.send("me")).status).toBe(401);
});
