/** What a whole city does to a server that has just started. */
import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { expect, test, vi } from "vitest";
import { createEtas } from "../src/actions/etas";
import { AREA, PLACES } from "./support/places";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();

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
      const phone = connect(server.app.server.address().port, "127.0.0.1");
      await once(phone, "connect");
      phone.write("GET /region HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\n\r\n");
      return (await text(phone)).split("\r\n")[0];
    }),
  );
  expect(new Set(replies)).toEqual(new Set(["HTTP/1.1 200 OK"]));
  expect(acceptedWhenServed[0]).toBeGreaterThanOrEqual(100);
  expect(acceptedWhenServed[0]).toBeLessThan(120);
});

test("with every job's route to find, polls don't wait for it and the router keeps room", async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const route = vi.fn((from, to) => released.then(() => server.geo.route(from, to)));
  const etaOf = createEtas({ route }, server.context.log);
  const poll = (job) => etaOf(`leg ${job}`, PLACES.harbour, PLACES.station);

  const early = Array.from({ length: 30 }, (_, job) => poll(job));
  await vi.waitFor(() => expect(route).toHaveBeenCalled());
  expect(await poll(30)).toBeNull();
  expect(route).toHaveBeenCalledTimes(4);

  release();
  expect(await early[0]).toBe(6);
  await vi.waitFor(async () => expect(await poll(30)).toBe(6));
  expect(route).toHaveBeenCalledTimes(31);
});
