import type { OpenOrder } from "@ride-cargo/core";
import { acceptOrder } from "../actions/matching/acceptOrder";
import { changeStatus } from "../actions/orders/changeStatus";
import { listOpenOrders } from "../actions/matching/listOpenOrders";
import { placeOrder } from "../actions/orders/placeOrder";
import { rateTrip } from "../actions/orders/rateTrip";
import { readHistory } from "../actions/orders/readHistory";
import { readOrder } from "../actions/orders/readOrder";
import { readTakings, readTakingsByDay } from "../actions/orders/readTakings";
import { reportPresence } from "../actions/tracking/reportPresence";
import { readTrackedRoute } from "../actions/tracking/trackedView";
import { VersionedJson, Repeated, type Handlers } from "./handlers";

export const orderHandlers = {
  async placeOrder(context, { caller, body, headers }) {
    const { id, repeated } = await placeOrder(context, caller.id, body, headers["idempotency-key"]);
    const order = await readOrder(context, caller, id);
    return repeated ? new Repeated(order) : order;
  },

  history: (context, { caller, query }) => readHistory(context, caller.id, query),

  openOrders: async (context, { caller, query }) =>
    new VersionedJson<OpenOrder[]>((accepted) => listOpenOrders(context, caller, query, accepted)),

  order: (context, { caller, params }) => readOrder(context, caller, params.id),

  orderRoute: (context, { caller, params }) => readTrackedRoute(context, caller.id, params.id),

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

  reportPresence: (context, { caller, body }) => reportPresence(context, caller, body),

  takings: (context, { caller, query }) => readTakings(context, caller.id, query.since),

  takingsByDay: (context, { caller, query }) => readTakingsByDay(context, caller.id, query),
} satisfies Partial<Handlers>;
