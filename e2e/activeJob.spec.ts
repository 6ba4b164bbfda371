/** A job from the driver's seat. */
import { MINUTE_MS, TIMING, toPointPair } from "@ride-cargo/core";
import {
  expect,
  loseReplies,
  makeJob,
  nextReply,
  PASSWORD,
  PLACES,
  restingPoint,
  test,
  type Phone,
} from "./support";

test("a double tap on Arrived takes one step", async ({ scene }) => {
  const { phone, status } = await scene.job("provider");
  await expect(phone.button("Arrived")).toBeEnabled();
  const { x, y } = await restingPoint(phone.id("job-step"));
  // The worst case: the server answers between the two taps. The phone's clock stands still.
  const { clock, touchscreen } = phone.page;
  await clock.pauseAt((await phone.page.evaluate(() => Date.now())) + MINUTE_MS);
  await touchscreen.tap(x, y);
  await expect(phone.id("job-step")).toHaveText("Start");
  await touchscreen.tap(x, y);
  await clock.resume();

  await expect(phone.button("Start")).toBeEnabled();
  expect(await status()).toBe("arrived");
});

test("a job outlasts Profile, a change of mode and a restart", async ({ scene }) => {
  const { customer, id } = await scene.openOrder();
  const { phone } = await scene.driverOnline(PLACES.station);
  await phone.press(phone.id("open-order"));
  await phone.tap("Accept");
  await phone.tap("Arrived");
  await expect(phone.id("job-step")).toHaveText("Start");

  await phone.openTab("Profile");
  await phone.tap("Sign out");
  await expect(phone.page.getByRole("dialog")).toContainText("Your job stays yours");
  await phone.tap("Stay signed in");
  await phone.choose("Order");
  await phone.openTab("Home");
  await expect(phone.button("Open job")).toBeVisible();
  await phone.moveTo(PLACES.market);
  await phone.restart();

  await expect(phone.id("job-step")).toHaveText("Start");
  await expect
    .poll(async () => (await customer.read(id)).tracking)
    .toMatchObject({ lat: PLACES.market.lat, lng: PLACES.market.lng });
});

test("after Complete the driver is back on the list, with no way back to Accept", async ({
  scene,
}) => {
  await scene.openOrder();
  const { phone } = await scene.driverOnline(PLACES.station);
  await phone.press(phone.id("open-order"));
  for (const step of ["Accept", "Arrived", "Start", "Complete", "Complete job"])
    await phone.tap(step);

  await expect(phone.id("status-capsule")).toContainText(/Online.*€20.00.*1 job today/);
  await expect(phone.heading("Waiting for orders")).toBeVisible();
  // Not even hidden under this screen, where a phone's Back would reveal it.
  await expect(phone.page.getByTestId("order-offer-screen")).toHaveCount(0);
  await phone.page.goBack();
  await phone.page.goForward();
  await phone.sees("provider-home");
  await expect(phone.button("Accept")).toBeHidden();
});

test("Complete counts once when its reply is lost and the app restarts", async ({ scene }) => {
  const { phone, status } = await scene.job("provider", "in_progress");
  const mend = await loseReplies(phone, /^\/orders\/(?!open)/);
  await phone.tap("Complete");
  await phone.tap("Complete job");
  await expect.poll(status).toBe("completed");
  await expect(phone.id("job-step")).toHaveText("Sending…");

  await phone.page.goto("about:blank");
  await mend();
  await phone.page.goBack();
  await expect(phone.id("status-capsule")).toContainText(/€20.00.*1 job today/);
});

test("cancelling needs a reason, and a no-show is one after 5 minutes", async ({ scene, time }) => {
  const { phone, customer, provider, id } = await scene.job("provider", "arrived");
  await time.pass(4 * MINUTE_MS);
  await expect(phone.id("waiting-timer")).toHaveText(/^4:\d\d$/);
  await phone.tap("Cancel job");
  await expect(phone.button("Cancel this job")).toBeDisabled();
  await expect(phone.radio("Customer didn't show")).toBeHidden();

  await time.pass(MINUTE_MS);
  await phone.choose("Customer didn't show");
  await phone.tap("Cancel this job");

  await phone.sees("provider-home");
  expect(await customer.read(id)).toMatchObject({ status: "open", provider: null });
  expect(await provider.read(id)).toMatchObject({ cancelReason: "Customer didn't show" });
});

test("the customer's cancel leaves a notice until it is read", async ({ scene, time }) => {
  const { phone, customer, id } = await scene.job("provider");
  await customer.step(id, "cancelled");
  await time.poll();
  await phone.sees("provider-home");
  await time.pass(MINUTE_MS);
  await phone.restart();

  await expect(phone.id("lasting-notice")).toContainText("The customer cancelled");
  await phone.tap("OK");
  await expect(phone.id("lasting-notice")).toBeHidden();
});

/** Records the addresses that the page hands to other apps, and opens none. */
function catchOpenedLinks({ page }: Phone) {
  return page.evaluateHandle(() => {
    const caught: string[] = [];
    window.open = (url) => (caught.push(String(url)), null);
    window.navigation.addEventListener("navigate", (event) => {
      caught.push(event.destination.url);
      event.preventDefault();
    });
    return caught;
  });
}

test("Navigate and Call hand over the exact stop and number", async ({ scene }) => {
  const { phone } = await scene.job("provider");
  const handedOff = await catchOpenedLinks(phone);
  await phone.tap("Navigate");
  await expect(phone.heading("Sharing pauses outside this app")).toBeVisible();
  await phone.tap("Open navigation");
  await phone.tap("Call");
  await phone.tap("Arrived");
  await phone.tap("Start");
  await expect(phone.id("job-step")).toHaveText("Complete");
  await phone.tap("Raise the panel");
  await expect(phone.id("job-phase")).toHaveText("To the drop-off");
  await phone.tap("Navigate");

  await expect
    .poll(() => handedOff.jsonValue())
    .toEqual([
      expect.stringContaining(toPointPair(PLACES.station)),
      "tel:+46701740605",
      expect.stringContaining(toPointPair(PLACES.airfield)),
    ]);
});

test("the customer can call the driver", async ({ scene }) => {
  const { phone } = await scene.job("customer");
  const handedOff = await catchOpenedLinks(phone);
  await phone.tap("Call");
  await expect.poll(() => handedOff.jsonValue()).toEqual(["tel:+46701740606"]);
});

test("signing in during a job opens it at its step", async ({ server, openPhone, time }) => {
  const { provider } = await makeJob(server, "in_progress");
  const phone = await openPhone(server, { at: PLACES.station });
  await phone.tap("Sign in");
  await phone.signIn(provider.user.email, PASSWORD);

  await expect(phone.id("job-step")).toHaveText("Complete");
  await expect(phone.id("job-distance")).toHaveText("10.3 km");
  await expect(phone.button("Cancel job")).toBeHidden();
  const reported = nextReply(phone, /^\/presence$/);
  await time.pass(TIMING.presenceMs);
  expect((await reported).ok()).toBe(true);
});
