/** What fails any test: a page error, an unexpected console error, a request to another host. */
import type { Page } from "@playwright/test";

const expectedFailures = new WeakMap<Page, RegExp[]>();

/** Chromium logs every refused or lost request as an error; a test names those that it causes. */
export function expectFailedCall(page: Page, path: RegExp) {
  expectedFailures.get(page)?.push(path);
}

export function watchForFaults(page: Page, origin: string, faults: string[]) {
  const expected: RegExp[] = [];
  expectedFailures.set(page, expected);

  page.on("pageerror", (error) => faults.push(`Page error: ${error.stack}`));
  page.on("console", (message) => {
    if (message.type() !== "error") return;
    const { url } = message.location();
    // The driver's leg can end between a poll and the call for its route.
    if (/\/orders\/[^/]+\/route$/.test(url) && message.text().includes("status of 404")) return;
    const foreseen =
      message.text().startsWith("Failed to load resource") &&
      expected.some((path) => path.test(new URL(url).pathname));
    if (!foreseen) faults.push(`Console error: ${message.text()} (${url})`);
  });
  page.context().on("request", (request) => {
    const url = new URL(request.url());
    if (url.protocol !== "data:" && url.origin !== origin) faults.push(`Request to ${url.href}`);
  });
}
