/** The tests' fixtures: an empty stand-in, phones, and the clock that they share. */
import { join } from "node:path";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from "@playwright/test";
import { TIMING, type Point } from "@ride-cargo/core";
import type { Person } from "../../apps/server/__tests__/support/makers";
import { Phone, toGeolocation } from "./phone";
import { DIST, startStandIn, type StandIn } from "./servers";
import { watchForFaults } from "./watch";

export * from "../../apps/server/__tests__/support/makers";
export { PLACES } from "../../apps/server/__tests__/support/places";
export { expect };

interface PhoneOptions extends BrowserContextOptions {
  /** Starts signed in to this account. */
  as?: Person;
  /** Where the phone is. Without it, location has not been asked for. */
  at?: Point;
}

export type OpenPhone = (server: { url: string }, options?: PhoneOptions) => Promise<Phone>;

const SAVE_KEY = "ride-cargo/state";

/** The one shortcut past the screens: a fresh install's saved data, with a session put into it. */
async function saveSession(context: BrowserContext, freshSave: string, person: Person) {
  const saved = JSON.parse(freshSave);
  const me = await person.call("me");
  Object.assign(saved.state.session, { token: person.token, me, mode: me.mode });
  // Playwright's `storageState` would open a page of its own to do this.
  const entry = { key: SAVE_KEY, value: JSON.stringify(saved) };
  return context.addInitScript(({ key, value }) => localStorage.setItem(key, value), entry);
}

/** Runs in the page. The map's canvas follows this ratio, and the layout doesn't. */
const drawMapCoarsely = () => void Object.assign(window, { devicePixelRatio: 0.25 });

interface Time {
  /** Moves the stand-in's clock and every phone's. Timers that fall due fire once. */
  pass(ms: number): Promise<void>;
  /** Passes the time until the phones' next poll. */
  poll(): Promise<void>;
}

export const test = base.extend<
  { server: StandIn; phones: Phone[]; openPhone: OpenPhone; time: Time },
  { standIn: StandIn; freshSave: string }
>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this
    async ({}, use) => {
      const standIn = await startStandIn();
      await use(standIn);
      await standIn.stop();
    },
    { scope: "worker" },
  ],

  freshSave: [
    async ({ browser, standIn }, use) => {
      const page = await browser.newPage();
      await page.goto(standIn.url);
      const saved = await page.waitForFunction((key) => localStorage.getItem(key), SAVE_KEY);
      const text = String(await saved.jsonValue());
      await page.close();
      await use(text);
    },
    { scope: "worker" },
  ],

  async server({ standIn }, use) {
    await standIn.reset();
    await use(standIn);
  },

  async phones({ browser: _ }, use) {
    const phones: Phone[] = [];
    await use(phones);
    for (const { page } of phones) {
      await page.unrouteAll({ behavior: "ignoreErrors" });
      await page.context().close();
    }
  },

  async openPhone({ browser, phones, freshSave }, use, { tags }) {
    const faults: string[] = [];
    await use(async ({ url }, { as, at, ...options } = {}) => {
      const context = await browser.newContext({
        ...(at && { geolocation: toGeolocation(at), permissions: ["geolocation"] }),
        ...options,
      });
      await context.clock.install();
      // Software WebGL costs more than the rest of a test, so the map loads only where it is looked at.
      if (!process.env.E2E_SHOTS) {
        if (tags.includes("@map")) await context.addInitScript(drawMapCoarsely);
        else await context.route(/maplibre-gl-\w+\.js$/, () => {});
      }
      // A phone's sounds are installed with the app, so airplane mode doesn't cut them off.
      await context.route(/\.wav$/, (route) =>
        route.fulfill({ path: join(DIST, "web", new URL(route.request().url()).pathname) }),
      );
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      watchForFaults(phone.page, url, faults);
      const saving = as && (await saveSession(context, freshSave, as));
      await phone.page.goto(url);
      await saving?.dispose();
      return phone;
    });
    expect(faults).toEqual([]);
  },

  async time({ server, phones }, use) {
    async function pass(ms: number) {
      await server.advance(ms);
      await Promise.all(phones.map(({ page }) => page.clock.fastForward(ms)));
    }
    await use({ pass, poll: () => pass(TIMING.pollMs) });
  },
});
