/** Random actions by several people, checked after each against a plain model of the rules. */
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { makeCustomer, makeProvider, RIDE } from "./support/makers";
import { onJob, OrderModel } from "./support/orderModel";
import { PLACES } from "./support/places";
import { stopClock } from "./support/stopClock";
import { timeIn, useStandIn } from "./support/useStandIn";

const server = useStandIn();
const PEOPLE = 5;
const CUSTOMERS_ONLY = 2;

const USUAL = [
  ...["place", "place", "accept", "accept", "accept", "next", "next", "next", "next"],
  ...["cancelled", "cancelled", "completed", "arrived", "online", "online", "offline", "wait"],
];

/** Each kind of day leans towards some rules, and must meet them. */
const DAYS = [
  {
    day: "a usual",
    seed: 1,
    more: [],
    waits: [100 * SECOND_MS, 6 * MINUTE_MS, 11 * MINUTE_MS, 2 * DAY_MS],
    meets: ["completed", "expired"],
  },
  {
    day: "a slow",
    seed: 29,
    more: ["wait", "place", "accept", "next", "next", "cancelled"],
    waits: [11 * MINUTE_MS, 72 * MINUTE_MS],
    meets: ["completed", "overdue", "too early"],
  },
  {
    day: "a fickle",
    seed: 9,
    more: Array(5).fill(["place", "accept", "cancelled", "cancelled"]).flat(),
    waits: [100 * SECOND_MS, 6 * MINUTE_MS],
    meets: ["cancelled", "withdrawal limit"],
  },
];

const actionsOf = ({ more, waits }) =>
  fc.record({
    kind: fc.constantFrom(...USUAL, ...more),
    who: fc.nat(PEOPLE - 1),
    which: fc.nat(5),
    /** Most actions aim at an order that they could change; the others at any recent one. */
    aimed: fc.constantFrom(true, true, true, false),
    byParty: fc.constantFrom("providerId", "providerId", "customerId", null),
    aheadMs: fc.constantFrom(0, 0, 0, 30 * MINUTE_MS, 71 * MINUTE_MS),
    reason: fc.constantFrom("Vehicle problem", "Free text"),
    when: fc.constantFrom(undefined, "now", "later"),
    ms: fc.constantFrom(...waits),
    sweeping: fc.boolean(),
    twice: fc.boolean(),
  });

const isOpen = ({ status }) => status === "open";
const NEXT = { accepted: "arrived", arrived: "in_progress" };

/** Makes the call, and gives its outcome beside the model's. */
async function perform(model, people, { kind, who, which, aimed, byParty, aheadMs, reason }) {
  let person = people[who];
  const outcome = ({ code }) => code ?? "ok";
  if (kind === "online" || kind === "offline") {
    const body = { online: kind === "online", ...PLACES.harbour };
    return [outcome(await person.send("reportPresence", { body })), model.report(person.id, body)];
  }
  const targets = aimed ? model.orders.filter(kind === "accept" ? isOpen : onJob) : [];
  const order = targets[which % targets.length] ?? model.orders.at(-1 - which);
  if (kind === "place" || !order) {
    const body = { ...RIDE, scheduledAt: aheadMs ? timeIn(server, aheadMs) : null };
    const reply = await person.send("placeOrder", { body });
    return [outcome(reply), model.place(person.id, reply.result?.id, aheadMs)];
  }
  if (kind === "accept") {
    return [outcome(await person.accept(order.id)), model.accept(person.id, order)];
  }
  person = people.find(({ id }) => id === order[byParty]) ?? person;
  const step = kind === "next" ? (NEXT[order.status] ?? "completed") : kind;
  const reply = await person.step(order.id, step, reason);
  return [outcome(reply), model.step(person.id, order, step, reason)];
}

async function checkViews(model, person, people, when) {
  const me = await person.call("me");
  expect([me.activeOrderId, me.activeJobId]).toEqual(model.activeOrders(person.id));
  expect(me.recentWithdrawals).toBe(model.recentWithdrawals(person.id));
  const list = await person.send("openOrders", { query: { ...PLACES.harbour, when } });
  expect(list.result?.map(({ id }) => id).sort()).toEqual(model.openList(person.id, when));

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
    expect(Boolean(result?.tracking)).toBe(model.showsPosition(person.id, order));
    const told = person.id === order.customerId ? order.reopenReason : null;
    expect(result?.reopenReason ?? null).toBe(told ?? null);
  }
}

test.each(DAYS)("$day day breaks no transition, limit or privacy rule", async (day) => {
  stopClock(server);
  const people = await Promise.all(
    Array.from({ length: PEOPLE }, (_, n) => {
      const account = { name: `Test Person ${n}`, phone: `+4670174060${n}` };
      return n < CUSTOMERS_ONLY ? makeCustomer(server, account) : makeProvider(server, { account });
    }),
  );
  const providers = people.slice(CUSTOMERS_ONLY);
  const model = new OrderModel(providers.map(({ id }) => id));

  const actions = fc.sample(actionsOf(day), { seed: day.seed, numRuns: 250, unbiased: true });
  for (const [turn, action] of actions.entries()) {
    if (action.kind === "wait") {
      model.wait(action.ms, action.sweeping);
      await server.advance(action.ms, action);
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
    await checkViews(model, people[turn % PEOPLE], people, action.when);
  }

  const met = new Set([...model.met, ...model.orders.map(({ status }) => status)]);
  expect([...met]).toEqual(expect.arrayContaining(day.meets));
  expect(model.withdrawals).not.toEqual([]);
});
