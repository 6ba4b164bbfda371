/** Situations that many tests start from. */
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

    /** A new driver, online, by default at the harbour, 3 km from the station. */
    async driverOnline(at = PLACES.harbour) {
      const driver = await makeProvider(server, { at: null });
      const phone = await openPhone(server, { as: driver, at });
      await phone.startShift();
      await expect(phone.heading(/nearby|Waiting for orders/)).toBeVisible();
      return { driver, phone };
    },

    /** A new customer's order, by default a ride from the station for 20.00. */
    async openOrder(changes?: Parameters<typeof makeOrder>[1]) {
      const customer = await makeCustomer(server);
      return { customer, id: (await makeOrder(customer, changes)).id };
    },

    /** A job at `status`, on the phone of one of its two sides, at the pickup. */
    async job(side: "customer" | "provider", status?: Parameters<typeof makeJob>[1]) {
      const job = await makeJob(server, status);
      const phone = await openPhone(server, { as: job[side], at: PLACES.station });
      await phone.sees(side === "provider" ? "active-job" : "order-tracking");
      return { ...job, phone, status: async () => (await job.customer.read(job.id)).status };
    },
  };
}

export const test = base.extend<{ scene: ReturnType<typeof scenesOn> }>({
  scene: ({ server, openPhone }, use) => use(scenesOn(server, openPhone)),
});
