import { sql, type Kysely } from "kysely";
import { key, required, user, type ColumnTypes } from "./columns";

export async function createOrders(db: Kysely<unknown>, types: ColumnTypes) {
  const { schema } = db;
  const index = (name: string, columns: string[]) =>
    schema.createIndex(name).on("orders").columns(columns);

  const steps = [
    schema
      .createTable("orders")
      .addColumn("id", types.sortableText, key)
      .addColumn("customerId", "text", (column) => required(user(column)))
      .addColumn("providerId", "text", user)
      .addColumn("vehicleId", "text")
      .addColumn("vehicleCard", "text")
      .addColumn("kind", "text", required)
      .addColumn("stops", "text")
      .addColumn("distanceKm", "double precision", required)
      .addColumn("durationMin", "integer", required)
      .addColumn("passengers", "integer")
      .addColumn("cargoDescription", "text")
      .addColumn("cargoWeightKg", "double precision")
      .addColumn("cargoPhotoUrl", "text")
      .addColumn("scheduledAt", "bigint")
      .addColumn("suggestedCents", "integer", required)
      .addColumn("offeredCents", "integer", required)
      .addColumn("currency", "text", required)
      .addColumn("comment", "text")
      .addColumn("status", "text", required)
      .addColumn("cancelledBy", "text")
      .addColumn("cancelReason", "text")
      .addColumn("createdAt", "bigint", required)
      .addColumn("updatedAt", "bigint", required)
      .addColumn("dueAt", "bigint")
      .addColumn("arrivedAt", "bigint")
      .addColumn("reopenedAt", "bigint")
      .addColumn("idempotencyKey", "text")
      .addColumn("requestHash", "text")
      .addColumn("listRevision", "bigint", required),

    index("one_active_order", ["customerId"])
      .unique()
      .where(sql<boolean>`status in ('open', 'accepted', 'arrived', 'in_progress')`),
    index("one_active_job", ["providerId"])
      .unique()
      .where(sql<boolean>`status in ('accepted', 'arrived', 'in_progress')`),
    index("one_order_a_key", ["customerId", "idempotencyKey"])
      .unique()
      .where(sql<boolean>`"idempotencyKey" is not null`),
    index("orders_by_customer", ["customerId", "createdAt", "id"]),
    index("orders_by_customer_status", ["customerId", "status", "createdAt", "id"]),
    index("orders_by_provider", ["providerId", "createdAt", "id"]),
    index("orders_by_provider_status", ["providerId", "status", "createdAt", "id"]),
    index("takings", ["providerId", "updatedAt"]).where(sql<boolean>`status = 'completed'`),
    index("orders_due", ["dueAt"]).where(sql<boolean>`"dueAt" is not null`),
    index("orders_by_list_revision", ["listRevision"]),

    schema.createTable("openList").addColumn("revision", "bigint", required),

    schema
      .createTable("withdrawals")
      .addColumn("orderId", types.sortableText, (column) => column.references("orders.id"))
      .addColumn("providerId", "text", user)
      .addColumn("reason", "text")
      .addColumn("withdrawnAt", "bigint", required)
      .addColumn("createdAt", "bigint", required)
      .addColumn("arrivedAt", "bigint")
      .addColumn("reopenedAt", "bigint")
      .addPrimaryKeyConstraint("one_withdrawal", ["orderId", "providerId"]),
    schema
      .createIndex("withdrawals_by_provider")
      .on("withdrawals")
      .columns(["providerId", "createdAt", "orderId"]),

    schema
      .createTable("ratings")
      .addColumn("orderId", types.sortableText, (column) => key(column).references("orders.id"))
      .addColumn("id", "text", required)
      .addColumn("fromUserId", "text", (column) => required(user(column)))
      .addColumn("toUserId", "text", (column) => required(user(column)))
      .addColumn("stars", "integer", required)
      .addColumn("comment", "text")
      .addColumn("createdAt", "bigint", required),
    schema.createIndex("ratings_by_author").on("ratings").column("fromUserId"),
  ];
  for (const step of steps) await step.execute();
  await sql`insert into "openList" (revision) values (0)`.execute(db);
}
