/** Random actions by several people, checked after each against a plain model of the rules. */
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { makeCustomer, makeProvider, RIDE } from "./support/makers";
import { onJob, OrderModel } from "./support/orderModel";
import { PLACES } from "./support/places";
import { useStandIn } from "./support/useStandIn";

const server = useStandIn();
const PEOPLE = 5;
const CUSTOMERS_ONLY = 2;

const actions = fc.record({
  kind: fc.constantFrom(
    ...["place", "place", "accept", "accept", "accept", "next", "next", "next", "next"],
    ...["cancelled", "cancelled", "completed", "arrived", "online", "online", "offline", "wait"],
  ),
  who: fc.nat(PEOPLE - 1),
  which: fc.nat(5),
  /** Most actions aim at an order that they could change; the others at any recent one. */
  aimed: fc.constantFrom(true, true, true, false),
  byParty: fc.constantFrom("providerId", "providerId", "customerId", null),
  ms: fc.constantFrom(100 * SECOND_MS, 6 * MINUTE_MS, 11 * MINUTE_MS, 2 * DAY_MS),
  sweeping: fc.boolean(),
  twice: fc.boolean(),
});

const isOpen = ({ status }) => status === "open";
const NEXT = { accepted: "arrived", arrived: "in_progress" };

/** Makes the call, and gives its outcome beside the model's. */
async function perform(model, people, { kind, who, which, aimed, byParty }) {
  let person = people[who];
  const outcome = ({ code }) => code ?? "ok";
  if (kind === "online" || kind === "offline") {
    const body = { online: kind === "online", ...PLACES.harbour };
    return [outcome(await person.send("reportPresence", { body })), model.report(person.id, body)];
  }
  const targets = aimed ? model.orders.filter(kind === "accept" ? isOpen : onJob) : [];
  const order = targets[which % targets.length] ?? model.orders.at(-1 - which);
  if (kind === "place" || !order) {
    const reply = await person.send("placeOrder", { headers: {}, body: RIDE });
    return [outcome(reply), model.place(person.id, reply.result?.id)];
  }
  if (kind === "accept") {
    return [outcome(await person.accept(order.id)), model.accept(person.id, order)];
  }
  person = people.find(({ id }) => id === order[byParty]) ?? person;
  const step = kind === "next" ? (NEXT[order.status] ?? "completed") : kind;
  return [outcome(await person.step(order.id, step, "Why")), model.step(person.id, order, step)];
}

async function checkViews(model, person, people) {
  const me = await person.call("me");
  expect([me.activeOrderId, me.activeJobId]).toEqual(model.activeOrders(person.id));
  const list = await person.send("openOrders", { query: PLACES.harbour });
  expect(list.result?.map(({ id }) => id).sort()).toEqual(model.openList(person.id));

  for (const order of model.orders.slice(-3)) {
    const { result, code } = await person.send("order", { params: { id: order.id } });
    const { status, visible } = model.view(person.id, order);
    expect(result?.status ?? code).toBe(status);
    const text = JSON.stringify([result, list.result]);
    for (const other of people) {
      expect(text).not.toContain(other.user.email);
      expect(text.includes(other.user.phone)).toBe(visible.phones.includes(other.id));
      expect(text.includes(other.user.name)).toBe(visible.names.includes(other.id));
    }
    if (!visible.phones.length) expect(result?.tracking ?? null).toBeNull();
  }
}

test.each([1, 2, 3])("seed %i breaks no transition, limit or privacy rule", async (seed) => {
  // Time passes only when the test says so, however slow the machine is.
  let now = Date.now();
  server.clock.now = () => now;
  const people = await Promise.all(
    Array.from({ length: PEOPLE }, (_, n) => {
      const account = { name: `Test Person ${n}`, phone: `+4670174060${n}` };
      return n < CUSTOMERS_ONLY ? makeCustomer(server, account) : makeProvider(server, { account });
    }),
  );
  const providers = people.slice(CUSTOMERS_ONLY);
  const model = new OrderModel(providers.map(({ id }) => id));

  for (const [turn, action] of fc
    .sample(actions, { seed, numRuns: 250, unbiased: true })
    .entries()) {
    if (action.kind === "wait") {
      now += action.ms;
      model.wait(action.ms);
      await server.advance(0, action);
      for (const provider of providers.filter((_, n) => n !== action.which)) {
        await provider.reportAt(PLACES.harbour);
        model.report(provider.id, { online: true });
      }
    } else {
      for (let sent = 0; sent <= Number(action.twice); sent++) {
        const [actual, expected] = await perform(model, people, action);
        expect(actual, `turn ${turn}: ${JSON.stringify(action)}`).toBe(expected);
      }
    }
    await checkViews(model, people[turn % PEOPLE], people);
  }

  const reached = new Set(model.orders.map(({ status }) => status));
  expect([...reached]).toEqual(expect.arrayContaining(["completed", "cancelled", "expired"]));
  expect(model.orders.some(({ withdrawn }) => withdrawn.length > 0)).toBe(true);
});
