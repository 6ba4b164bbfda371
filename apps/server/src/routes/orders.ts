import type { OpenOrder } from "@ride-cargo/core";
import { acceptOrder } from "../actions/acceptOrder";
import { changeStatus } from "../actions/changeStatus";
import { listOpenOrders } from "../actions/listOpenOrders";
import { placeOrder } from "../actions/placeOrder";
import { rateTrip } from "../actions/rateTrip";
import { readHistory } from "../actions/readHistory";
import { readOrder } from "../actions/readOrder";
import { Polled, Repeated, type Handlers } from "./handlers";

export const orderHandlers = {
  async placeOrder(context, { caller, body, headers }) {
    const { id, repeated } = await placeOrder(context, caller.id, body, headers["idempotency-key"]);
    const order = await readOrder(context, caller, id);
    return repeated ? new Repeated(order) : order;
  },

  history: (context, { caller, query }) => readHistory(context, caller.id, query),

  openOrders: async (context, { caller, query }) =>
    new Polled<OpenOrder[]>(await listOpenOrders(context, caller, query)),

  order: async (context, { caller, params }) =>
    Polled.of(await readOrder(context, caller, params.id)),

  async acceptOrder(context, { caller, params }) {
    await acceptOrder(context, caller.id, params.id);
    return readOrder(context, caller, params.id);
  },

  async changeStatus(context, { caller, params, body }) {
    await changeStatus(context, caller.id, params.id, body);
    return readOrder(context, caller, params.id);
  },

  async rateTrip(context, { caller, body }) {
    const { rating, repeated } = await rateTrip(context, caller.id, body);
    return repeated ? new Repeated(rating) : rating;
  },
} satisfies Partial<Handlers>;
