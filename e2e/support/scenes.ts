/** Situations that many tests start from. */
import type { Locator } from "@playwright/test";
import type { StandIn } from "./servers";
import {
  expect,
  makeCustomer,
  makeJob,
  makeOrder,
  makeProvider,
  PLACES,
  test as base,
} from "./test";
import type { OpenPhone } from "./test";

function scenesOn(server: StandIn, openPhone: OpenPhone) {
  return {
    /** A new customer on Home, at the station. */
    async customerAtHome() {
      const customer = await makeCustomer(server);
      return { customer, phone: await openPhone(server, { as: customer, at: PLACES.station }) };
    },

    /** A new driver, online at the harbour, 3 km from the station. */
    async driverOnline() {
      const driver = await makeProvider(server, { at: null });
      const phone = await openPhone(server, { as: driver, at: PLACES.harbour });
      await phone.goOnline();
      await expect(phone.heading(/nearby|Waiting for orders/)).toBeVisible();
      return { driver, phone };
    },

    /** A new customer's order, by default a ride from the station for 20.00. */
    async openOrder(changes?: Parameters<typeof makeOrder>[1]) {
      const customer = await makeCustomer(server);
      return { customer, id: (await makeOrder(customer, changes)).id };
    },

    /** A job at `status`, on the phone of one of its two sides. */
    async job(side: "customer" | "provider", status?: Parameters<typeof makeJob>[1]) {
      const job = await makeJob(server, status);
      const at = side === "provider" ? PLACES.harbour : PLACES.station;
      const phone = await openPhone(server, { as: job[side], at });
      await phone.sees(side === "provider" ? "active-job" : "order-tracking");
      return { ...job, phone, status: async () => (await job.customer.read(job.id)).status };
    },
  };
}

export const test = base.extend<{ scene: ReturnType<typeof scenesOn> }>({
  scene: ({ server, openPhone }, use) => use(scenesOn(server, openPhone)),
});

/** The middle of an element, once it has stopped moving. */
export async function restingPoint(element: Locator) {
  await expect(element).toBeVisible();
  let point = { x: NaN, y: NaN };
  await expect
    .poll(
      async () => {
        const { x, y, width, height } = await element.evaluate(async (node) => {
          // A frame first, so that a stalled page isn't taken for one at rest.
          await new Promise(requestAnimationFrame);
          return node.getBoundingClientRect().toJSON();
        });
        const before = point;
        point = { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
        return point.x === before.x && point.y === before.y;
      },
      { intervals: [300] },
    )
    .toBe(true);
  return point;
}
