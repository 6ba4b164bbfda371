import {
  bookingStart,
  isStale,
  isUnderWay,
  legTarget,
  type Order,
  type Tracking,
} from "@ride-cargo/core";
import { noSuchOrder, Refusal } from "../../refusal";
import { toTimestamp } from "../../services/clock";
import type { OrderDetails } from "../../storage/orderDetails";
import type { Context } from "../context";
import { currentOrder } from "../orders/currentOrder";
import { partyView, roleIn } from "../orders/orderViews";

/** Where the provider was while a booking waited stays private. */
const sharedFrom = ({ scheduledAt, arrivedAt }: OrderDetails) =>
  scheduledAt === null ? 0 : Math.min(bookingStart(scheduledAt), arrivedAt ?? Infinity);

/** The provider's position, if the order's parties may see it. */
function sharedPosition(order: OrderDetails, now: number) {
  const { lat, lng, heading, recordedAt, status, scheduledAt } = order;
  if (lat === null || lng === null || recordedAt === null) return null;
  const isShared = isUnderWay(status, scheduledAt, now) && recordedAt >= sharedFrom(order);
  return isShared ? { lat, lng, heading, recordedAt } : null;
}

/** The drive that the provider is on, if they are driving. */
function legOf({ id, providerId, status, vehicleType, capacityKg }: OrderDetails, view: Order) {
  const end = legTarget(status);
  const stop = end && view[end];
  if (!stop || !vehicleType || capacityKg === null) return null;
  return { id: `${id} ${providerId} ${end}`, stop, vehicle: { type: vehicleType, capacityKg } };
}

const NO_ESTIMATE = { etaMin: null, route: null };

async function track(context: Context, order: OrderDetails, view: Order) {
  const now = context.clock.now();
  const position = sharedPosition(order, now);
  if (!position) return null;

  const { lat, lng, heading, recordedAt } = position;
  const stale = isStale(recordedAt, now);
  const leg = stale ? null : legOf(order, view);
  const { etaMin, route } = leg ? await context.etas.estimate(leg, position) : NO_ESTIMATE;
  const [updatedAt, routeId] = [toTimestamp(Math.min(recordedAt, now)), route?.routeId ?? null];
  const tracking: Tracking = { lat, lng, heading, updatedAt, stale, etaMin, routeId };
  return { tracking, route };
}

/** The parties' view, with the provider's position and ETA while the job is under way. */
export async function trackedView(context: Context, order: OrderDetails, readerId: string) {
  const view = partyView(order, readerId);
  view.tracking = (await track(context, order, view))?.tracking ?? null;
  return view;
}

/** It begins at a position of the provider's, so it is shown only when their position is. */
export async function readTrackedRoute(context: Context, readerId: string, orderId: string) {
  const order = await currentOrder(context, orderId);
  if (!roleIn(order, readerId)) throw noSuchOrder();
  const route = (await track(context, order, partyView(order, readerId)))?.route;
  if (!route) throw new Refusal("no_route", { message: "The driver's route isn't known now" });
  return route;
}
