import {
  offerProblem,
  scheduleProblem,
  suggestPrice,
  toCents,
  type NewOrder,
} from "@ride-cargo/core";
import { invalidField, Refusal } from "../../refusal";
import { digest } from "../../services/secrets";
import { findNewestOrder, findOrderByKey, insertOrder, type Stops } from "../../storage/orders";
import type { Db } from "../../storage/tables";
import type { Context } from "../context";
import { findRoute } from "../routing/findRoute";
import { dueTime } from "./moveOrder";
import { attachPhoto } from "../photos";
import { withActiveOrders } from "./withActiveOrders";

const NO_LOAD = {
  passengers: null,
  cargoDescription: null,
  cargoWeightKg: null,
  cargoPhotoUrl: null,
};

/** Checks the request and works out what the server decides: route and suggestion. */
async function priceOrder(context: Context, request: NewOrder) {
  const { pickup, dropoff, offeredPrice, scheduledAt: pickupTime, ...load } = request;
  const scheduledAt = pickupTime === null ? null : Date.parse(pickupTime);
  const badTime = scheduledAt !== null && scheduleProblem(scheduledAt, context.clock.now());
  if (badTime) throw invalidField("scheduledAt", badTime);

  const at = scheduledAt ?? undefined;
  const { distanceKm, durationMin } = await findRoute(context, pickup, dropoff, { at });
  const suggestedPrice = suggestPrice({ ...load, distanceKm, durationMin }, context.settings);
  const badOffer = offerProblem(offeredPrice, suggestedPrice, context.settings);
  if (badOffer) throw invalidField("offeredPrice", badOffer);

  return {
    ...NO_LOAD,
    ...load,
    stops: JSON.stringify({ pickup, dropoff } satisfies Stops),
    distanceKm,
    durationMin,
    scheduledAt,
    suggestedCents: toCents(suggestedPrice),
    offeredCents: toCents(offeredPrice),
    currency: context.settings.currency,
  };
}

export async function placeOrder(
  context: Context,
  customerId: string,
  request: NewOrder,
  key: string | undefined,
): Promise<{ id: string; repeated: boolean }> {
  const requestHash = digest(JSON.stringify(request));
  async function findRepeat(db: Db) {
    const earlier = key && (await findOrderByKey(db, customerId, key));
    if (!earlier) return null;
    if (earlier.requestHash !== requestHash) throw new Refusal("key_reused");
    return { id: earlier.id, repeated: true };
  }

  // Before the checks, since by now the pickup time of a repeated order may have passed.
  const repeat = await findRepeat(context.db);
  if (repeat) return repeat;
  const priced = await priceOrder(context, request);

  return withActiveOrders(context, customerId, async (trx, activeOrders) => {
    const twin = await findRepeat(trx);
    if (twin) return twin;
    if (activeOrders.order) throw new Refusal("active_order");
    if (priced.cargoPhotoUrl) {
      await attachPhoto(trx, customerId, priced.cargoPhotoUrl, "cargoPhotoUrl");
    }
    const now = context.clock.now();
    // A customer's orders follow one another, even if the clock has been set back.
    const previous = await findNewestOrder(trx, customerId);
    const createdAt = Math.max(now, (previous?.createdAt ?? 0) + 1);
    const id = await insertOrder(trx, {
      ...priced,
      customerId,
      providerId: null,
      vehicleId: null,
      vehicleCard: null,
      status: "open",
      cancelledBy: null,
      cancelReason: null,
      createdAt,
      updatedAt: createdAt,
      statusAt: now,
      dueAt: dueTime(context, priced, "open", now),
      arrivedAt: null,
      reopenedAt: null,
      reopenReason: null,
      idempotencyKey: key ?? null,
      requestHash,
    });
    return { id, repeated: false };
  });
}
