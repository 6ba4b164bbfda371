import { sql, type Kysely } from "kysely";
import { key, required, user, type ColumnTypes } from "./columns";

export async function createAccounts({ schema }: Kysely<unknown>, types: ColumnTypes) {
  const steps = [
    schema
      .createTable("users")
      .addColumn("id", "text", key)
      .addColumn("email", "text", (column) => column.unique())
      .addColumn("passwordHash", "text")
      .addColumn("name", "text", required)
      .addColumn("phone", "text")
      .addColumn("photoUrl", "text")
      .addColumn("mode", "text", required)
      .addColumn("ratingSum", "integer", required)
      .addColumn("ratingCount", "integer", required)
      .addColumn("pushToken", "text")
      .addColumn("createdAt", "bigint", required)
      .addColumn("deletionRequestedAt", "bigint")
      .addColumn("erasedAt", "bigint"),
    schema
      .createIndex("users_to_erase")
      .on("users")
      .column("deletionRequestedAt")
      .where(sql<boolean>`"deletionRequestedAt" is not null and "erasedAt" is null`),

    schema
      .createTable("sessions")
      .addColumn("tokenHash", "text", key)
      .addColumn("userId", "text", (column) => required(user(column)))
      .addColumn("createdAt", "bigint", required),
    schema.createIndex("sessions_by_user").on("sessions").column("userId"),

    schema
      .createTable("attempts")
      .addColumn("key", "text", key)
      .addColumn("count", "integer", required)
      .addColumn("endsAt", "bigint", required),

    schema
      .createTable("resetCodes")
      .addColumn("emailHash", "text", key)
      .addColumn("userId", "text", user)
      .addColumn("codeHash", "text", required)
      .addColumn("triesLeft", "integer", required)
      .addColumn("expiresAt", "bigint", required),

    schema
      .createTable("photos")
      .addColumn("url", "text", key)
      .addColumn("ownerId", "text", user)
      .addColumn("reviewAt", "bigint")
      .addColumn("jpeg", types.bytes, required),
    schema.createIndex("photos_by_owner").on("photos").column("ownerId"),
    schema.createIndex("photos_to_review").on("photos").column("reviewAt"),

    schema
      .createTable("vehicles")
      .addColumn("ownerId", "text", (column) => key(user(column)))
      .addColumn("id", "text", required)
      .addColumn("type", "text", required)
      .addColumn("make", "text", required)
      .addColumn("model", "text", required)
      .addColumn("plate", "text")
      .addColumn("colour", "text")
      .addColumn("seats", "integer", required)
      .addColumn("capacityKg", "integer", required)
      .addColumn("photoUrl", "text", required)
      .addColumn("updatedAt", "bigint", required),

    schema
      .createTable("presence")
      .addColumn("providerId", "text", (column) => key(user(column)))
      .addColumn("online", "integer", required)
      .addColumn("updatedAt", "bigint", required)
      .addColumn("lat", "double precision")
      .addColumn("lng", "double precision")
      .addColumn("geohash", "text")
      .addColumn("recordedAt", "bigint"),
  ];
  for (const step of steps) await step.execute();
}
