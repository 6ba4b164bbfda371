import type { NewRating, Rating } from "@ride-cargo/core";
import { noSuchOrder, Refusal } from "../../refusal";
import { toTimestamp } from "../../services/clock";
import { newId } from "../../services/secrets";
import { findOrder } from "../../storage/orders";
import { insertFirstRating } from "../../storage/ratings";
import type { Context } from "../context";
import { roleIn } from "./orderViews";

export async function rateTrip(
  { db, clock }: Context,
  userId: string,
  given: NewRating,
): Promise<{ rating: Rating; repeated: boolean }> {
  const order = await findOrder(db, given.orderId);
  const role = order && roleIn(order, userId);
  if (!order || !role) throw noSuchOrder();
  if (role !== "customer") {
    throw new Refusal("forbidden", { message: "Only the customer rates a trip" });
  }
  if (order.status !== "completed" || !order.providerId) throw new Refusal("not_completed");

  const id = newId();
  const stored = await insertFirstRating(db, {
    ...given,
    id,
    fromUserId: userId,
    toUserId: order.providerId,
    createdAt: clock.now(),
  });
  if (stored.stars !== given.stars || stored.comment !== given.comment) {
    throw new Refusal("already_rated");
  }
  return {
    rating: { ...stored, createdAt: toTimestamp(stored.createdAt) },
    repeated: stored.id !== id,
  };
}
