import { expect, test } from "vitest";
import { digest } from "../src/services/secrets";
import { deleteSession, findSession } from "../src/storage/sessions";
import { makeCustomer } from "./support/makers";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();

test("lookups that share a query each get their own row, as it is by then", async () => {
  const people = [await makeCustomer(server), await makeCustomer(server)];
  const [first, second] = await Promise.all(people.map((person) => person.call("me")));
  const hashes = [...people.map(({ token }) => digest(token)), "unknown"];
  // More than one query holds, with repeats.
  const inTurns = (values) => Array.from({ length: 40 }, (_, n) => values[n % values.length]);
  const owners = () =>
    Promise.all(inTurns(hashes).map(async (hash) => (await findSession(server.db, hash))?.userId));

  expect(await owners()).toEqual(inTurns([first.id, second.id, undefined]));
  await deleteSession(server.db, hashes[0]);
  expect(await owners()).toEqual(inTurns([undefined, second.id, undefined]));
});
