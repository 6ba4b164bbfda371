import { expect, onTestFinished, test } from "vitest";
import { startListThreads } from "../src/actions/matching/openList";
import { makeCustomer, makeOrder, makeProvider } from "./support/makers";
import { PLACES } from "./support/places";
import { startStandIn } from "./support/standIn";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn({ env: { RATE_LIMITS: "off" } });

/** Calls in a row, which the threads take in turns, and then many at once. */
async function listsOf(driver) {
  const list = () => driver.call("openOrders", { query: PLACES.harbour });
  const lists = [await list(), await list(), await list()];
  lists.push(...(await Promise.all(Array.from({ length: 20 }, list))));
  return [...new Set(lists.map((orders) => String(orders.map(({ id }) => id).sort())))];
}

const placeOn = async (server) => (await makeOrder(await makeCustomer(server))).id;

test("every thread's copy shows a change at once, also one that has lost what it held", async () => {
  const driver = await makeProvider(server);
  const first = await placeOn(server);
  expect(await listsOf(driver)).toEqual([first]);

  const second = await placeOn(server);
  expect(await listsOf(driver)).toEqual([String([first, second].sort())]);

  // Empties them, as a thread's replacement would.
  await startListThreads();
  await (await makeProvider(server)).accept(first);
  expect(await listsOf(driver)).toEqual([second]);
});

test("two servers that share the threads each list their own orders", async () => {
  const other = await startStandIn({ env: { RATE_LIMITS: "off" } });
  onTestFinished(other.close);
  const servers = [server, other];
  const ids = await Promise.all(servers.map(placeOn));
  const drivers = await Promise.all(servers.map((each) => makeProvider(each)));
  expect(await Promise.all(drivers.map(listsOf))).toEqual(ids.map((id) => [id]));
});
