/** Faults between the app and its server. Each gives the function that mends it. */
import type { Route } from "@playwright/test";
import type { Phone } from "./phone";
import { expectFailedCall } from "./watch";

async function intercept({ page }: Phone, path: RegExp, handle: (route: Route) => Promise<void>) {
  const matches = (url: URL) => path.test(url.pathname);
  expectFailedCall(page, path);
  await page.route(matches, handle);
  return () => page.unroute(matches, handle);
}

export const SERVER_FAULT = "Something went wrong on our side";

export const failCalls = (phone: Phone, path: RegExp) =>
  intercept(phone, path, (route) =>
    route.fulfill({ status: 500, json: { code: "internal", message: SERVER_FAULT } }),
  );

/** The server does the work, but the phone never hears of it. */
export const loseReplies = (phone: Phone, path: RegExp) =>
  intercept(phone, path, async (route) => {
    await route.fetch();
    await route.abort();
  });

/** Calls wait, unsent, until the returned function is called. */
export async function holdCalls({ page }: Phone, path: RegExp) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(
    (url) => path.test(url.pathname),
    (route) => released.then(() => route.continue()),
  );
  return release;
}

/** For a call that the test makes the server refuse. */
export const expectRefusal = ({ page }: Phone, path: RegExp) => expectFailedCall(page, path);

export const nextReply = ({ page }: Phone, path: RegExp) =>
  page.waitForResponse((response) => path.test(new URL(response.url()).pathname));

export const ANY_CALL = /./;
/** One order, read by its id. */
export const ORDER_CALL = /^\/orders\/(?!open$)[\w-]+$/;
export const LIST_CALL = /^\/orders\/open$/;
