/** Whole trips on the packaged server, with its own router, search and map tiles. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { TIMING } from "@ride-cargo/core";
import { expect, NEW_ACCOUNT, nextReply, restingPoint, test as base, type Phone } from "./support";
import { makeCertificate, startRealServer } from "./support/servers";

const LINNEGATAN = { lat: 57.69488, lng: 11.95213 };
const VASAGATAN = { lat: 57.6988, lng: 11.96975 };
const HAGA = { lat: 57.69735, lng: 11.95895 };

const test = base.extend<{ tls: boolean; realServer: { url: string } }, { dataDir: string }>({
  tls: [false, { option: true }],
  dataDir: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), "ride-cargo-e2e-"));
      await use(folder);
      await rm(folder, { recursive: true });
    },
    { scope: "worker" },
  ],
  async realServer({ dataDir, tls }, use) {
    const server = await startRealServer({
      DATA_DIR: dataDir,
      ...(tls && makeCertificate(dataDir)),
    });
    await use(server);
    await server.stop();
  },
});

// In one worker, so that the region is built once.
test.describe.configure({ mode: "default" });

async function createAccount(phone: Phone, details: Partial<typeof NEW_ACCOUNT>) {
  await phone.fill({ ...NEW_ACCOUNT, ...details });
  await phone.addPhoto();
  await phone.tap("Create account");
}

const poll = ({ page }: Phone) => page.clock.fastForward(TIMING.pollMs);

/** The marker takes until the next position, and a poll more, to drive to the last one. */
async function markerOnArrival(customer: Phone) {
  await customer.page.clock.fastForward(TIMING.presenceMs + TIMING.pollMs);
  return restingPoint(customer.id("marker-moving"));
}

test(
  "a 120 kg delivery is ordered, accepted and tracked live",
  { tag: "@map" },
  async ({ realServer, openPhone }) => {
    const customer = await openPhone(realServer, { at: LINNEGATAN });
    await customer.startRegistration("Order only");
    await createAccount(customer, { "E-mail": "sofa.owner@example.com", Name: "Sofa Owner" });
    await expect(customer.id("pickup-field")).toContainText("Linnégatan");
    await customer.startOrder("stampg", "Cargo");
    await customer.fill({ "Weight (kg)": "120", "What is it? (optional)": "Two-seat sofa" });
    await customer.tap("Place order");
    await expect(customer.id("order-status")).toHaveText("Open");

    const driver = await openPhone(realServer, { at: VASAGATAN });
    await driver.startRegistration("Order and provide");
    await createAccount(driver, { "E-mail": "van.driver@example.com", Name: "Van Driver" });
    await driver.choose("Van");
    await driver.fill({ Make: "Ford", Model: "Transit", "Plate (optional)": "ABC 123" });
    await driver.addPhoto();
    await driver.tap("Save vehicle");
    await driver.startShift();
    await expect(driver.id("open-order")).toContainText(/120 kg.*Linnégatan.*Stampgatan/);
    await driver.press(driver.id("open-order"));
    await driver.tap("Accept");
    await expect(driver.id("job-eta")).toHaveText(/\d+ min/);

    await poll(customer);
    await expect(customer.id("driver-card")).toContainText(/Van Driver.*Ford Transit.*ABC 123/);

    /** The customer sees the marker move, with the stop in view and an ETA throughout. */
    async function driveTowards(stop: string, point: typeof HAGA) {
      await expect(customer.id("eta")).toContainText(/\d+ min/);
      const before = await markerOnArrival(customer);
      await driver.moveTo(point);
      await expect(async () => {
        const reported = nextReply(driver, /^\/presence$/);
        await driver.page.clock.fastForward(TIMING.presenceMs);
        expect((await reported).request().postDataJSON()).toMatchObject(point);
      }).toPass();
      await poll(customer);
      // A poll answered after the clock's jump leaves the marker to drive there in real time.
      await expect(async () =>
        expect(await markerOnArrival(customer)).not.toEqual(before),
      ).toPass();
      await expect(customer.id(`marker-${stop}`)).toBeInViewport();
      await expect(customer.id("eta")).toContainText(/\d+ min/);
    }

    async function step(button: string, next: string, news: string) {
      await driver.tap(button);
      await expect(driver.id("job-step")).toHaveText(next);
      await poll(customer);
      await expect(customer.heading(news)).toBeVisible();
      await expect(customer.id("marker-moving")).toBeInViewport();
    }

    await driveTowards("pickup", LINNEGATAN);
    await step("Arrived", "Start", "Your driver has arrived");
    await step("Start", "Complete", "On the way to the drop-off");
    await driveTowards("dropoff", HAGA);

    await driver.tap("Complete");
    await driver.tap("Complete job");
    await expect(driver.id("status-capsule")).toContainText(/Online.*1 job today/);
    await poll(customer);
    await expect(customer.screen("rate-trip")).toContainText("Cargo delivered");
  },
);

test.describe("over TLS", () => {
  test.use({ tls: true });

  test("a ride takes four taps from Home", async ({ realServer, openPhone }) => {
    const phone = await openPhone(realServer, { at: VASAGATAN, ignoreHTTPSErrors: true });
    await phone.startRegistration();
    await createAccount(phone, {});
    await phone.sees("home");

    await phone.press(phone.id("dropoff-field"));
    // The field has the focus already, and a typing mistake is forgiven.
    await expect(phone.page.getByLabel("Address or place")).toBeFocused();
    await phone.page.keyboard.insertText("linegatan");
    await phone.press(phone.id("place-suggestion").first());
    await phone.tap("Continue");
    const placed = nextReply(phone, /^\/orders$/);
    await phone.tap("Place order");

    await expect(phone.id("order-status")).toHaveText("Open");
    await expect(phone.id("order-facts")).toContainText(/Linnégatan.*Passenger · 1 seat/);
    const reply = await placed;
    expect(reply.url()).toMatch(/^https:/);
    expect(await reply.headerValue("strict-transport-security")).toContain("max-age");
  });
});
