import { MINUTE_MS, TIMING } from "@ride-cargo/core";
import { soundsSet } from "../../src/state/slices/phone";
import { orderClosed } from "../../src/state/slices/trips";
import { acceptOrder, takeStep } from "../../src/state/thunks/trips";
import { driverOnJob, driverOnline, phoneOf } from "../support/phone";
import {
  makeCustomer,
  makeJob,
  makeOrder,
  makeProvider,
  pass,
  server,
  skip,
} from "../support/world";

const newOrder = async () => makeOrder(await makeCustomer(server));
const unread = (phone) => phone.state().notices.filter(({ lasting }) => lasting);

describe("sounds", () => {
  test("Ten orders arrive in one poll: one sound, one notice", async () => {
    const { phone } = await driverOnline();
    await Promise.all(Array.from({ length: 10 }, newOrder));
    await pass(3 * TIMING.pollMs);
    expect([phone.sounds, phone.notices()]).toEqual([["newOrder"], ["10 new orders"]]);
  });

  test("an order in every poll sounds at most once in 10 s", async () => {
    const { phone } = await driverOnline();
    for (let poll = 0; poll < 4; poll++) {
      await newOrder();
      await pass(TIMING.pollMs);
    }
    expect(phone.sounds).toEqual(["newOrder", "newOrder"]);
  });

  test("an order that another driver took and left is heard again", async () => {
    const [{ id }, rival] = await Promise.all([newOrder(), makeProvider(server)]);
    const { phone } = await driverOnline();
    await rival.accept(id);
    await rival.step(id, "cancelled", "Vehicle problem");
    await pass(TIMING.pollMs);
    expect(phone.sounds).toEqual(["newOrder"]);
  });

  test("the switch silences them, also after a restart", async () => {
    const { phone } = await driverOnline();
    await phone.run(soundsSet(false));
    await phone.launch();
    await newOrder();
    await pass(TIMING.pollMs);
    expect([phone.sounds, phone.notices()]).toEqual([[], ["New order"]]);
  });

  test("the customer hears accepted and arrived", async () => {
    const [customer, provider] = await Promise.all([makeCustomer(server), makeProvider(server)]);
    const { id } = await makeOrder(customer);
    const phone = await phoneOf(customer);
    await provider.accept(id);
    for (const step of ["arrived", "in_progress"]) {
      await pass(TIMING.pollMs);
      await provider.step(id, step);
    }
    await pass(TIMING.pollMs);
    expect(phone.sounds).toEqual(["accepted", "arrived"]);
  });
});

describe.each([
  ["while the customer's app is closed", (phone) => phone.kill(), () => {}],
  ["between polls", () => {}, () => {}],
  ["with the customer on another tab", () => {}, () => pass(TIMING.pollMs)],
])("A driver withdraws %s", (_, before, between) => {
  test.each([
    [
      "another accepts",
      "Your driver changed",
      async (id) => (await makeProvider(server)).accept(id),
    ],
    ["the order expires", "Your driver left", () => skip(11 * MINUTE_MS)],
  ])("then %s: told until read", async (_, title, then) => {
    const { customer, provider, id } = await makeJob(server);
    const phone = await phoneOf(customer);
    before(phone);
    await provider.step(id, "cancelled", "Vehicle problem");
    await between();
    await then(id);
    await pass(TIMING.pollMs);
    await phone.launch();
    await phone.launch();
    expect(unread(phone)[0]).toMatchObject({
      title,
      body: expect.stringContaining("Vehicle problem"),
    });
  });
});

test("Accept a new job under an unread 'The job is over': the old notice goes", async () => {
  const { phone, customer, id } = await driverOnJob();
  await customer.step(id, "cancelled");
  await pass(TIMING.pollMs);
  expect(unread(phone)).toHaveLength(1);
  await phone.run(acceptOrder((await newOrder()).id));
  expect(unread(phone)).toEqual([]);
});

test("An order expires: said once, and gone when that order is", async () => {
  const customer = await makeCustomer(server);
  const { id } = await makeOrder(customer);
  const phone = await phoneOf(customer);
  await skip(10 * MINUTE_MS);
  await pass(3 * TIMING.pollMs);
  expect([phone.notices(), phone.buzzes]).toEqual([["Your order expired"], 1]);
  await phone.run(orderClosed(id));
  expect(phone.notices()).toEqual([]);
});

test("A cancel fails: said once, and gone when that order is", async () => {
  const { customer, provider, id } = await makeJob(server, "arrived");
  const phone = await phoneOf(customer);
  await provider.step(id, "in_progress");
  await phone.run(takeStep("customer", "cancelled"));
  await pass(2 * TIMING.pollMs);
  expect(phone.notices()).toEqual(["It couldn't be cancelled"]);
  await provider.step(id, "completed");
  await pass(TIMING.pollMs);
  expect(unread(phone)).toEqual([]);
});
