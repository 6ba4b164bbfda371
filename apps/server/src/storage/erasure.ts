import { DELETED_USER_NAME } from "@ride-cargo/core";
import type { Db } from "./tables";

export const accountsToErase = (db: Db, closedBefore: number) =>
  db
    .selectFrom("users")
    .select("id")
    .where("deletionRequestedAt", "<=", closedBefore)
    .where("erasedAt", "is", null)
    .execute();

/** Removes all that a closed account wrote or was. Its orders keep date, price and status. */
export const eraseAccount = (db: Db, id: string, now: number) =>
  db.transaction().execute(async (trx) => {
    const placed = trx.updateTable("orders").where("customerId", "=", id);
    const steps = [
      trx.updateTable("users").where("id", "=", id).set({
        name: DELETED_USER_NAME,
        phone: null,
        photoUrl: null,
        ratingSum: 0,
        ratingCount: 0,
        erasedAt: now,
      }),
      placed.set({
        stops: null,
        comment: null,
        cargoDescription: null,
        cargoWeightKg: null,
        cargoPhotoUrl: null,
        cancelReason: null,
        reopenReason: null,
        idempotencyKey: null,
        requestHash: null,
      }),
      trx
        .updateTable("orders")
        .where("providerId", "=", id)
        .set({ vehicleId: null, vehicleCard: null }),
      trx.updateTable("ratings").where("fromUserId", "=", id).set({ comment: null }),
      trx.deleteFrom("withdrawals").where("providerId", "=", id),
      trx.deleteFrom("vehicles").where("ownerId", "=", id),
      trx.deleteFrom("presence").where("providerId", "=", id),
      trx.deleteFrom("photos").where("ownerId", "=", id),
    ];
    for (const step of steps) await step.execute();
  });
