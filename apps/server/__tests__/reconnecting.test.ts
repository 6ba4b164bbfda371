/** What a whole city does to a server that has just started. */
import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { expect, test, vi } from "vitest";
import { AREA } from "./support/places";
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
