import type { Db, RatingRow } from "./tables";

/** Stores the rating and counts it, unless the order has one. Gives whichever now stands. */
export const insertFirstRating = (db: Db, rating: RatingRow) =>
  db.transaction().execute(async (trx) => {
    const inserted = await trx
      .insertInto("ratings")
      .values(rating)
      .onConflict((conflict) => conflict.column("orderId").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!inserted) {
      return trx
        .selectFrom("ratings")
        .selectAll()
        .where("orderId", "=", rating.orderId)
        .executeTakeFirstOrThrow();
    }
    await trx
      .updateTable("users")
      .set((eb) => ({
        ratingSum: eb("ratingSum", "+", rating.stars),
        ratingCount: eb("ratingCount", "+", 1),
      }))
      .where("id", "=", rating.toUserId)
      .where("erasedAt", "is", null)
      .execute();
    return inserted;
  });
