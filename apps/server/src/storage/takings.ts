import { sql } from "kysely";
import type { Db } from "./tables";

const completedSince = (db: Db, providerId: string, currency: string, since: number) =>
  db
    .selectFrom("orders")
    .where("providerId", "=", providerId)
    .where("status", "=", sql.lit("completed"))
    .where("statusAt", ">=", since)
    .where("currency", "=", currency);

export const sumTakings = (db: Db, providerId: string, currency: string, since: number) =>
  completedSince(db, providerId, currency, since)
    .select([
      sql<number>`count(*)`.as("jobs"),
      // PostgreSQL would send the sum as text.
      sql<number>`cast(coalesce(sum("offeredCents"), 0) as bigint)`.as("cents"),
    ])
    .executeTakeFirstOrThrow();

export const listCompletedJobs = (
  db: Db,
  providerId: string,
  currency: string,
  since: number,
  until: number,
) =>
  completedSince(db, providerId, currency, since)
    .where("statusAt", "<", until)
    .select(["statusAt", "offeredCents", "distanceKm"])
    .execute();
