/** What a whole city does to a server that has just started. */
import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { expect, test, vi } from "vitest";
import { createEtas } from "../src/actions/tracking/etas";
import { AREA, PLACES } from "./support/places";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();

const callTo = (path) =>
  `GET ${path} HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer old\r\nconnection: close\r\n\r\n`;

async function dial() {
  const phone = connect(server.app.server.address().port, "127.0.0.1");
  await once(phone, "connect");
  return phone;
}

test("phones that connect together are let in before the first is served, a hundred at a time", async () => {
  let accepted = 0;
  server.app.server.on("connection", () => accepted++);
  const acceptedWhenServed = [];
  vi.spyOn(server.geo, "area", "get").mockImplementation(() => {
    acceptedWhenServed.push(accepted);
    return AREA;
  });

  const replies = await Promise.all(
    Array.from({ length: 120 }, async () => {
      const phone = await dial();
      phone.write(callTo("/region"));
      return (await text(phone)).split("\r\n")[0];
    }),
  );
  expect(new Set(replies)).toEqual(new Set(["HTTP/1.1 200 OK"]));
  expect(acceptedWhenServed[0]).toBeGreaterThanOrEqual(100);
  expect(acceptedWhenServed[0]).toBeLessThan(120);
});

test("a guest who hangs up while waiting is no fault of the server's", async () => {
  const tile = vi.spyOn(server.geo, "tile");
  const phones = await Promise.all(Array.from({ length: 20 }, dial));
  for (const phone of phones) {
    phone.write(callTo("/tiles/14/8736/4958"));
    phone.resetAndDestroy();
  }
  await vi.waitFor(() => expect(tile.mock.calls.length + server.logged.length).toBeGreaterThan(0));
  expect(server.logged).toEqual([]);
});

/** Thirty jobs are polled while the router holds its answers back. */
async function swampTheRouter() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const route = vi.fn((from, to) => released.then(() => server.geo.route(from, to)));
  const etas = createEtas({ route }, server.context.log);
  const poll = (job, from = PLACES.harbour) => etas.minutesLeft(`${job}`, from, PLACES.station);
  await Promise.all(Array.from({ length: 30 }, (_, job) => poll(job)));
  expect(route).toHaveBeenCalledTimes(4);
  return { etas, route, poll, release };
}

test("polls don't wait behind every job's route, which is found once, from the newest position", async () => {
  const { route, poll, release } = await swampTheRouter();
  for (const from of [PLACES.harbour, PLACES.farm, PLACES.market]) {
    expect(await poll(30, from)).toBeNull();
  }
  release();
  await vi.waitFor(async () => expect(await poll(30, PLACES.market)).toBe(2));
  expect(route).toHaveBeenCalledTimes(31);
});

test("routes that are still queued at shutdown are never asked for", async () => {
  const { etas, route, poll, release } = await swampTheRouter();
  etas.dropQueued();
  release();
  await vi.waitFor(async () => expect(await poll(30)).toBe(6));
  expect(route).toHaveBeenCalledTimes(5);
});
