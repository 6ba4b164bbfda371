/** Provider Home and Order Offer. */
import { MINUTE_MS } from "@ride-cargo/core";
import {
  ANY_CALL,
  expect,
  expectRefusal,
  failCalls,
  LIST_CALL,
  loseReplies,
  makeProvider,
  nextReply,
  ORDER_CALL,
  PLACES,
  restingPoint,
  test,
  uploadPhoto,
} from "./support";

const SOFA = {
  kind: "cargo",
  cargoWeightKg: 120,
  pickup: PLACES.market,
  offeredPrice: 50,
} as const;

test("the sheet rises with the first order, and drags between its rests", async ({
  scene,
  time,
}) => {
  const { phone } = await scene.driverOnline();
  const title = phone.heading(/Waiting for orders|1 order nearby/);
  const peek = await restingPoint(title);

  await scene.openOrder();
  await time.poll();
  await expect(phone.id("toast")).toContainText(/New order.*€20.00/);
  await expect(phone.id("open-order")).toBeInViewport({ ratio: 1 });
  const half = await restingPoint(title);
  expect(half.y).toBeLessThan(peek.y - 150);

  await phone.drag(half, { x: 0, y: -200 });
  await expect(phone.button("Lower the panel")).toBeVisible();
  const full = await restingPoint(title);
  expect(full.y).toBeLessThan(half.y - 100);

  await phone.drag(full, { x: 0, y: peek.y - full.y });
  await expect(phone.id("open-order")).toBeHidden();
  expect((await restingPoint(title)).y).toBeGreaterThan(half.y + 150);
});

test(
  "a panned map stays put for three polls, until it is recentred",
  { tag: "@map" },
  async ({ scene, time }) => {
    await scene.openOrder();
    const { phone } = await scene.driverOnline();
    await expect(phone.id("order-pin")).toBeVisible();
    const framed = await restingPoint(phone.id("marker-moving"));
    await phone.drag({ x: 150, y: 150 }, { x: 60, y: 40 });
    const panned = await restingPoint(phone.id("marker-moving"));
    expect(panned).not.toEqual(framed);

    // Each poll brings an order that would otherwise widen the view.
    for (const count of [2, 3, 4]) {
      await scene.openOrder({ pickup: { label: "Depot", lat: 57.7 - count / 100, lng: 12 } });
      await time.poll();
      await expect(phone.id("order-pin")).toHaveCount(count);
    }
    expect(await restingPoint(phone.id("marker-moving"))).toEqual(panned);

    await phone.tap("Recentre the map");
    await expect.poll(() => restingPoint(phone.id("marker-moving"))).not.toEqual(panned);
  },
);

test(
  "a pin opens its offer, whose cargo photo opens full size",
  { tag: "@map" },
  async ({ server, scene }) => {
    await scene.openOrder();
    await scene.openOrder({
      ...SOFA,
      cargoDescription: "Two-seat sofa",
      comment: "<i>Third</i> floor",
      cargoPhotoUrl: await uploadPhoto(server),
    });
    const { phone } = await scene.driverOnline();
    await phone.tap("Cargo · 120 kg, €50.00");

    await expect(phone.id("order-facts")).toContainText(
      /Market Square.*Two-seat sofa.*<i>Third<\/i>/,
    );
    await expect(phone.id("to-pickup")).toHaveText("3.2 km · 6 min");
    await expect(phone.id("time-left")).toHaveText(/^\d+:\d\d$/);
    await expect(phone.screen("order-offer")).not.toContainText("Test Customer");

    await phone.tap("Cargo photo, show full size");
    expect(await phone.id("photo-viewer").boundingBox()).toMatchObject({ width: 390, height: 844 });
    await phone.tap("Close the photo");
    await expect(phone.button("Accept")).toBeEnabled();
  },
);

test(
  "the list filters by kind and sorts by distance or pay",
  { tag: "@map" },
  async ({ scene }) => {
    await scene.openOrder();
    await scene.openOrder(SOFA);
    const { phone } = await scene.driverOnline();
    await phone.tap("Raise the panel");
    // The list reuses its rows, so their order in the page says nothing.
    const pricesDownwards = () =>
      phone
        .id("open-order")
        .evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
            .map((row) => /€\d+/.exec(row.textContent)?.[0]),
        );

    await expect.poll(pricesDownwards).toEqual(["€20", "€50"]);
    await phone.press(phone.id("sort-orders"));
    await expect.poll(pricesDownwards).toEqual(["€50", "€20"]);
    await phone.choose("Passenger");
    await expect.poll(pricesDownwards).toEqual(["€20"]);
    await expect(phone.id("order-pin")).toHaveText(["€20.00"]);
    await phone.choose("Cargo");
    await expect.poll(pricesDownwards).toEqual(["€50"]);
  },
);

test("a new sort starts from the top of the list", async ({ scene }) => {
  await Promise.all([1, 2, 3, 4, 5].map(() => scene.openOrder()));
  await scene.openOrder(SOFA);
  const { phone } = await scene.driverOnline();
  await expect(phone.heading("6 orders nearby")).toBeVisible();
  const scrolled = () =>
    phone
      .id("open-orders")
      .evaluate((list) =>
        Math.max(...[list, ...list.querySelectorAll("*")].map((part) => part.scrollTop)),
      );
  await phone.id("open-orders").hover();
  await phone.page.mouse.wheel(0, 400);
  await expect.poll(scrolled).toBeGreaterThan(0);

  await phone.press(phone.id("sort-orders"));
  await expect.poll(scrolled).toBe(0);
  await expect(phone.id("open-order").filter({ hasText: "120 kg" })).toBeInViewport();
});

test("no row moves under the finger", async ({ scene, time }) => {
  await scene.openOrder(SOFA);
  const { phone } = await scene.driverOnline();
  const sofa = phone.id("open-order").filter({ hasText: "120 kg" });
  const touched = await restingPoint(sofa);
  await phone.page.mouse.move(touched.x, touched.y);
  await phone.page.mouse.down();

  await scene.openOrder();
  await time.poll();
  await expect(phone.id("toast")).toContainText("New order");
  expect(await restingPoint(sofa)).toEqual(touched);

  await phone.page.mouse.up();
  await expect(phone.heading("Cargo order")).toBeVisible();
  await phone.tap("Back");
  await expect(phone.heading("2 orders nearby")).toBeVisible();
});

test(
  "a failed refresh keeps the list, and going offline clears it",
  { tag: "@map" },
  async ({ scene, time }) => {
    await scene.openOrder();
    const { driver, phone } = await scene.driverOnline();
    await failCalls(phone, LIST_CALL);
    await time.poll();
    await expect(phone.text("Couldn't refresh")).toBeVisible();
    await expect(phone.id("open-order")).toBeVisible();

    await phone.press(phone.onlineSwitch);
    await expect(phone.heading("You're offline")).toBeVisible();
    await expect(phone.id("order-pin")).toBeHidden();
    const query = PLACES.harbour;
    await expect
      .poll(async () => (await driver.send("openOrders", { query })).code)
      .toBe("offline");
  },
);

test(
  "with no connection Accept waits, and the map fills in afterwards",
  { tag: "@map" },
  async ({ scene }) => {
    await scene.openOrder();
    const { phone } = await scene.driverOnline();
    await expect(phone.id("order-pin")).toBeVisible();
    expectRefusal(phone, ANY_CALL);
    await phone.setAirplaneMode(true);
    await expect(phone.text("New orders can't reach you")).toBeVisible();
    const missedTiles = new Set<string>();
    phone.page.on("requestfailed", (call) => {
      if (call.url().includes("/tiles/")) missedTiles.add(call.url());
    });
    await phone.press(phone.id("open-order"));
    await expect(phone.button("Accept")).toBeDisabled();
    await expect.poll(() => missedTiles.size).toBeGreaterThan(0);

    const refilled = phone.page.waitForResponse((reply) => missedTiles.has(reply.url()));
    await phone.setAirplaneMode(false);
    await expect(phone.button("Accept")).toBeEnabled();
    expect((await refilled).ok()).toBe(true);
  },
);

test("an offer says why it went, and Accept goes with it", async ({ server, scene, time }) => {
  const rival = await makeProvider(server);
  const taken = await scene.openOrder({ offeredPrice: 21 });
  const cancelled = await scene.openOrder({ offeredPrice: 22 });
  await scene.openOrder({ offeredPrice: 23 });
  const { phone } = await scene.driverOnline();
  expectRefusal(phone, ORDER_CALL);
  expectRefusal(phone, LIST_CALL);
  await phone.tap("Raise the panel");

  const endings = [
    ["€21.00", /already taken/, () => rival.accept(taken.id)],
    ["€22.00", /cancelled/, () => cancelled.customer.step(cancelled.id, "cancelled")],
    ["€23.00", /expired/, () => server.advance(10 * MINUTE_MS)],
  ] as const;
  for (const [price, reason, end] of endings) {
    await phone.press(phone.id("open-order").filter({ hasText: price }));
    await expect(phone.button("Accept")).toBeEnabled();
    await end();
    await time.poll();
    await expect(phone.id("offer-gone")).toContainText(reason);
    await expect(phone.button("Accept")).toBeHidden();
    await phone.tap("Back");
  }
});

test("the winner lands on Active Job when the reply to Accept is lost", async ({ scene }) => {
  const { customer, id } = await scene.openOrder();
  const { driver, phone } = await scene.driverOnline();
  await loseReplies(phone, /\/accept$/);
  await phone.press(phone.id("open-order"));
  await phone.tap("Accept");

  await expect(phone.id("job-step")).toHaveText("Arrived");
  expect(await customer.read(id)).toMatchObject({ status: "accepted", providerId: driver.id });
});

test("going online explains location before the phone asks", async ({ server, openPhone }) => {
  const phone = await openPhone(server, { as: await makeProvider(server, { at: null }) });
  await phone.choose("Drive");
  await phone.press(phone.onlineSwitch);
  await expect(phone.screen("permission-explainer")).toContainText(
    /Only the customer of your current job sees it.*What else is collected/,
  );
  await phone.tap("Not now");
  await expect(phone.onlineSwitch).not.toBeChecked();

  await phone.press(phone.onlineSwitch);
  await phone.moveTo(PLACES.harbour);
  await phone.page.context().grantPermissions(["geolocation"]);
  const listed = nextReply(phone, LIST_CALL);
  await phone.tap("Continue");
  await expect(phone.onlineSwitch).toBeChecked();
  expect((await listed).ok()).toBe(true);
});

test("outside the region, a banner says so in both modes", async ({ server, openPhone }) => {
  const driver = await makeProvider(server, { at: null });
  const phone = await openPhone(server, { as: driver, at: { lat: 48.8566, lng: 2.3522 } });
  await expect(phone.id("region-banner")).toContainText("You are outside Testville");
  await expect(phone.id("pickup-field")).toContainText("Choose a pickup");

  await phone.choose("Drive");
  await expect(phone.screen("provider-home")).toContainText("You are outside Testville");
});
