/** Gives each test an empty server, and one clock that moves the server and every phone. */
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@ride-cargo/core";
import { openLink, type Link } from "./link";

export * from "../../../server/__tests__/support/makers";
export { PLACES } from "../../../server/__tests__/support/places";

const workerUrl = process.env.STAND_IN_URLS.split(" ")[Number(process.env.JEST_WORKER_ID) - 1];

export const server = { url: workerUrl };

let links: Link[] = [];
let endings: (() => unknown)[] = [];
let serverAheadMs = 0;
let phonesAheadMs = 0;
let warn: jest.SpyInstance;

async function control(action: string, body = {}) {
  const headers = { "content-type": "application/json" };
  const init = { method: "POST", headers, body: JSON.stringify(body) };
  const reply = await fetch(`${server.url}/stand-in/${action}`, init);
  const text = await reply.text();
  if (!reply.ok) throw new Error(`The stand-in refused to ${action}: ${text}`);
}

/** The right time, whatever the phones' clocks say. */
export const trueTime = () => Date.now() - phonesAheadMs;

export function setPhoneClocks(aheadMs: number) {
  jest.setSystemTime(trueTime() + aheadMs);
  phonesAheadMs = aheadMs;
}

/** The server's clock also runs by itself; on a slow machine the phones would take that for skew. */
function catchUpWithServer() {
  const behindMs = jest.getRealSystemTime() + serverAheadMs - trueTime();
  if (behindMs > 0) jest.setSystemTime(Date.now() + behindMs);
}

export async function newLink() {
  const link = await openLink(server.url, catchUpWithServer);
  links.push(link);
  return link;
}

export const atEnd = (ending: () => unknown) => void endings.push(ending);

/** Waits until every call has been answered, lost or held, and all that follows from it is done. */
export async function settle() {
  for (let quietTurns = 0; quietTurns < 2; quietTurns += 1) {
    await new Promise(setImmediate);
    while (links.some((link) => link.busy())) {
      quietTurns = 0;
      await sleep(1);
    }
  }
}

async function advanceServer(ms: number) {
  catchUpWithServer();
  await control("advance", { ms });
  serverAheadMs += ms;
}

/** Lets time pass a second at a time, with the network settling in between. */
export async function pass(ms: number) {
  await settle();
  for (let left = ms; left > 0; left -= SECOND_MS) {
    const step = Math.min(left, SECOND_MS);
    await advanceServer(step);
    jest.advanceTimersByTime(step);
    await settle();
  }
}

/** Moves the clocks on without the timers in between. */
export async function skip(ms: number) {
  await settle();
  await advanceServer(ms);
  jest.setSystemTime(Date.now() + ms);
}

/** The faults that the app has reported so far. Any that a test doesn't take fails it. */
export function takeFaults() {
  const faults = warn.mock.calls.map(([fault]) => fault);
  warn.mockClear();
  return faults;
}

beforeEach(async () => {
  await control("reset");
  serverAheadMs = phonesAheadMs = 0;
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  warn = jest.spyOn(console, "warn").mockImplementation();
});

afterEach(async () => {
  for (const ending of endings) await ending();
  await settle();
  links.forEach((link) => link.close());
  [links, endings, server.url] = [[], [], workerUrl];
  jest.clearAllTimers();
  jest.useRealTimers();
  const faults = takeFaults();
  warn.mockRestore();
  expect(faults).toEqual([]);
});
