import { isStale, isUnderWay, legTarget, type Order } from "@ride-cargo/core";
import { toTimestamp } from "../../services/clock";
import type { OrderDetails } from "../../storage/orderDetails";
import type { Context } from "../context";
import { partyView } from "../orders/orderViews";

/** The parties' view, with the provider's position and ETA while the job is under way. */
export async function trackedView(context: Context, order: OrderDetails): Promise<Order> {
  const view = partyView(order);
  const { lat, lng, recordedAt, status } = order;
  const now = context.clock.now();
  if (lat === null || lng === null || recordedAt === null) return view;
  if (!isUnderWay(status, order.scheduledAt, now)) return view;

  const stale = isStale(recordedAt, now);
  const end = legTarget(status);
  const target = end && !stale ? view[end] : null;
  const legId = `${order.id} ${order.providerId} ${end}`;
  const etaMin = target && (await context.etas.minutesLeft(legId, { lat, lng }, target));
  view.tracking = { lat, lng, updatedAt: toTimestamp(recordedAt), stale, etaMin };
  return view;
}
