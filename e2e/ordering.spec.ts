/** Choosing the two ends and filling in the order. */
import {
  ANY_CALL,
  expect,
  expectRefusal,
  failCalls,
  loseReplies,
  PLACES,
  restingPoint,
  SERVER_FAULT,
  test,
} from "./support";

test(
  "either end can be pinned, and is named by its address",
  { tag: "@map" },
  async ({ scene }) => {
    const { phone } = await scene.customerAtHome();
    await phone.choosePlace("dropoff", "market");
    for (const [end, name] of [
      ["pickup", PLACES.station.label],
      ["dropoff", PLACES.market.label],
    ] as const) {
      await phone.press(phone.id(`${end}-field`));
      await phone.tap("Pin on the map");
      const map = phone.screen("pin-place").locator("canvas");
      await phone.drag(await restingPoint(map), { x: 40, y: 30 });
      await expect(phone.button("Recentre the map")).toBeVisible();
      await expect(phone.id("pin-label")).toHaveText(name);
      await phone.tap("Use this spot");
      await expect(phone.id(`${end}-field`)).toContainText(name);
    }
    await phone.tap("Continue");
    await expect(phone.id("trip-length")).toContainText("2 min");
  },
);

test(
  "a point can be pinned and ordered to while search is down",
  { tag: "@map" },
  async ({ scene }) => {
    const { customer, phone } = await scene.customerAtHome();
    await failCalls(phone, /^\/places/);
    await phone.search("dropoff", "market");
    await expect(phone.id("failure")).toContainText(SERVER_FAULT);
    await phone.tap("Pin on the map");
    const map = phone.screen("pin-place").locator("canvas");
    await phone.drag(await restingPoint(map), { x: 0, y: 200 });
    await expect(phone.id("pin-label")).toHaveText(/^57\.71\d+, 11\.97\d+$/);
    await phone.tap("Use this spot");
    await phone.tap("Continue");
    await phone.tap("Place order");

    await phone.sees("order-tracking");
    const { items } = await customer.call("history", { query: {} });
    expect(items[0]?.dropoff?.lat).toBeGreaterThan(PLACES.station.lat);
  },
);

test("a trip with no route, or to its own start, is refused by name", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  expectRefusal(phone, /^\/route$/);
  await phone.choosePlace("dropoff", "island");
  await expect(phone.id("failure")).toHaveText("No route between these points");
  await expect(phone.button("Continue")).toBeDisabled();

  await phone.choosePlace("dropoff", "central");
  await expect(phone.alert("Pickup and drop-off are the same place")).toBeVisible();
  await expect(phone.button("Continue")).toBeDisabled();
});

test("weights and prices are read as people type them", async ({ scene }) => {
  const { customer, phone } = await scene.customerAtHome();
  await phone.startOrder("airfield", "Cargo");
  for (const typed of ["1,200", "1.200"]) {
    await phone.fill({ "Weight (kg)": typed });
    await expect(phone.alert(`${typed} is ambiguous`)).toBeVisible();
    await expect(phone.button("Place order")).toBeDisabled();
  }
  await phone.fill({ "Weight (kg)": "1 200" });
  await expect(phone.field("Your price (EUR)")).toHaveValue("87.50");
  for (const typed of ["62.5", " 62.50 ", "62,50"]) {
    await phone.fill({ "Your price (EUR)": "" });
    await expect(phone.button("Place order")).toBeDisabled();
    await phone.fill({ "Your price (EUR)": typed });
    await expect(phone.button("Place order")).toBeEnabled();
  }
  await phone.tap("Place order");

  await phone.sees("order-tracking");
  expect((await customer.call("history", { query: {} })).items).toMatchObject([
    { cargoWeightKg: 1200, offeredPrice: 62.5 },
  ]);
});

test("the message of a half-hidden field scrolls into view", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  await phone.page.setViewportSize({ width: 390, height: 730 });
  await phone.startOrder("airfield");
  const price = phone.field("Your price (EUR)");
  await expect(price).toBeInViewport();
  await expect(phone.text("Anything in 10.00–60.00")).not.toBeInViewport();
  await price.fill("5");

  await expect(phone.alert("10.00–60.00")).toBeInViewport({ ratio: 1 });
});

test("a 5xx keeps the form, and a retry whose reply is lost orders once", async ({ scene }) => {
  const { customer, phone } = await scene.customerAtHome();
  await phone.startOrder("airfield");
  for (let count = 1; count < 8; count++) await phone.tap("More passengers");
  await expect(phone.button("More passengers")).toBeDisabled();
  await phone.fill({ "Comment (optional)": "North entrance" });
  const mend = await failCalls(phone, /^\/orders$/);
  await phone.tap("Place order");
  await expect(phone.id("failure")).toContainText(SERVER_FAULT);
  await expect(phone.field("Comment (optional)")).toHaveValue("North entrance");

  await mend();
  await loseReplies(phone, /^\/orders$/);
  await phone.tap("Try again");
  await phone.sees("order-tracking");
  expect((await customer.call("history", { query: {} })).items).toMatchObject([
    { passengers: 8, comment: "North entrance" },
  ]);
});

test("with no connection the order waits, filled in", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  await phone.startOrder("airfield");
  expectRefusal(phone, ANY_CALL);
  await phone.setAirplaneMode(true);
  await phone.fill({ "Your price (EUR)": "12,50" });
  await expect(phone.button("Place order")).toBeDisabled();

  await phone.setAirplaneMode(false);
  await phone.tap("Place order");
  await expect(phone.id("order-price")).toHaveText("€12.50");
});

test("a draft and a dismissed hint outlast a restart", async ({ scene }) => {
  const { phone } = await scene.customerAtHome();
  await expect(phone.id("hint-choose-dropoff")).toBeVisible();
  await phone.startOrder("airfield", "Cargo");
  await expect(phone.id("hint-order-details")).toBeVisible();
  await phone.tap("Dismiss hint");
  await phone.addPhoto();
  await phone.fill({ "Weight (kg)": "75", "Your price (EUR)": "40" });
  await phone.restart();

  await expect(phone.id("dropoff-field")).toContainText(PLACES.airfield.label);
  await expect(phone.id("hint-choose-kind")).toBeVisible();
  await phone.tap("Continue");
  await expect(phone.field("Weight (kg)")).toHaveValue("75");
  await expect(phone.field("Your price (EUR)")).toHaveValue("40");
  await expect(phone.button("Remove the photo")).toBeVisible();
  await expect(phone.id("hint-order-details")).toBeHidden();
});
