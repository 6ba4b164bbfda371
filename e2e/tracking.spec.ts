/** An order from the customer's side, from acceptance to History. */
import {
  ANY_CALL,
  driveTo,
  expect,
  expectRefusal,
  failCalls,
  makeCustomer,
  makeOrder,
  makeProvider,
  PLACES,
  SERVER_FAULT,
  test,
} from "./support";

test(
  "a withdrawal says that a new driver is being sought",
  { tag: "@map" },
  async ({ scene, time }) => {
    const { phone, provider, id } = await scene.job("customer");
    await provider.step(id, "cancelled", "Vehicle problem");
    await time.poll();

    await expect(phone.heading("Finding a new driver")).toBeVisible();
    await expect(phone.screen("order-tracking")).toContainText("Your driver had to cancel");
    await expect(phone.id("driver-card")).toBeHidden();
    await expect(phone.id("marker-moving")).toBeHidden();
  },
);

test("the customer can cancel while the driver waits", async ({ scene }) => {
  const { phone, status } = await scene.job("customer", "arrived");
  await expect(phone.id("waiting-timer")).toBeVisible();
  await phone.tap("Cancel order");
  await phone.tap("Yes, cancel it");
  await phone.sees("home");
  expect(await status()).toBe("cancelled");
});

test("a trip that has started can't be cancelled, nor its account deleted", async ({ scene }) => {
  const { phone } = await scene.job("customer", "in_progress");
  await expect(phone.id("driver-card")).toBeVisible();
  await expect(phone.button("Cancel order")).toBeHidden();

  expectRefusal(phone, /^\/me\/deletion$/);
  await phone.openTab("Profile");
  await phone.tap("Delete my data");
  await phone.tap("Yes, delete my data");
  await expect(phone.id("failure")).toContainText(/order/);
  await phone.tap("Keep my account");
  await phone.sees("profile");
});

test("a restart with no server shows the last known order", async ({ scene }) => {
  const { phone } = await scene.job("customer");
  expectRefusal(phone, ANY_CALL);
  // A phone carries its own code, so only the app's calls are cut.
  await phone.page.route("**/*", (route) =>
    route.request().resourceType() === "xhr" ? route.abort() : route.continue(),
  );
  await phone.restart();

  await expect(phone.id("offline-banner")).toBeVisible();
  await expect(phone.id("driver-card")).toContainText("Test Driver");
});

test("History pages, filters by role and opens a read-only record", async ({
  server,
  openPhone,
}) => {
  const me = await makeProvider(server);
  const driven = await makeOrder(await makeCustomer(server), { pickup: PLACES.market });
  await driveTo(me, driven.id, "completed");
  for (let count = 0; count < 24; count++) await me.step((await makeOrder(me)).id, "cancelled");

  const phone = await openPhone(server, { as: me });
  const mend = await failCalls(phone, /^\/orders$/);
  await phone.openTab("History");
  await expect(phone.id("failure")).toContainText(SERVER_FAULT);
  await mend();
  await phone.tap("Retry");

  const rows = phone.id("history-order");
  const oldest = rows.filter({ hasText: "As driver" });
  await expect(rows.first()).toContainText(/Cancelled.*Central Station.*North Airfield.*€20.00/);
  await expect(oldest).toBeHidden();
  await phone.page.mouse.move(195, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();

  await phone.choose("Driven");
  await expect(rows).toHaveText([/Completed.*Market Square/]);
  await rows.click();
  const record = phone.screen("order-record");
  await expect(record).toContainText(/Completed.*Market Square.*Test Customer/);
  await expect(record.getByRole("button")).toHaveAccessibleName("Go back");
});
