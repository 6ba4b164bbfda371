import { sharedLookup } from "./prepared";
import type { Db } from "./tables";

/** An order with its people, position and rating, read at one moment. */
const selectDetails = (db: Db) =>
  db
    .selectFrom("orders")
    .innerJoin("users as customer", "customer.id", "orders.customerId")
    .leftJoin("users as provider", "provider.id", "orders.providerId")
    .leftJoin("presence", "presence.providerId", "orders.providerId")
    .leftJoin("vehicles", "vehicles.ownerId", "orders.providerId")
    .leftJoin("ratings", "ratings.orderId", "orders.id")
    .selectAll("orders")
    .select([
      "customer.name as customerName",
      "customer.photoUrl as customerPhotoUrl",
      "customer.phone as customerPhone",
      "provider.name as providerName",
      "provider.photoUrl as providerPhotoUrl",
      "provider.phone as providerPhone",
      "provider.ratingSum",
      "provider.ratingCount",
      "presence.lat",
      "presence.lng",
      "presence.heading",
      "presence.recordedAt",
      "vehicles.type as vehicleType",
      "vehicles.capacityKg",
      "ratings.stars",
      "ratings.comment as ratingComment",
    ]);

export const findOrderDetails = sharedLookup(
  (db, ids) => selectDetails(db).where("orders.id", "in", ids),
  (order) => order.id,
);

export type OrderDetails = NonNullable<Awaited<ReturnType<typeof findOrderDetails>>>;

export const listOrderDetails = (db: Db, ids: string[]) =>
  selectDetails(db)
    .where("orders.id", "in", ids)
    .orderBy("orders.createdAt", "desc")
    .orderBy("orders.id", "desc")
    .execute();
