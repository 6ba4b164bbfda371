import { JOB_STATUSES, type Point, type Presence } from "@ride-cargo/core";
import { sql } from "kysely";
import geohash from "ngeohash";
import { sharedLookup } from "./prepared";
import type { Db, PresenceRow } from "./tables";

const NO_POSITION = { lat: null, lng: null, geohash: null, recordedAt: null };

export function toPresenceRow(
  providerId: string,
  online: boolean,
  position: Point | null,
  time: number,
): PresenceRow {
  const fix = position && {
    lat: position.lat,
    lng: position.lng,
    geohash: geohash.encode(position.lat, position.lng),
    recordedAt: time,
  };
  return { providerId, online: online ? 1 : 0, updatedAt: time, ...(fix ?? NO_POSITION) };
}

const newOrKept = <T>(column: keyof PresenceRow) =>
  sql<T>`coalesce(excluded.${sql.ref(column)}, presence.${sql.ref(column)})`;

/** One row a provider at most. An older report changes nothing; one with no position keeps the last. */
export const upsertPresence = (db: Db, rows: PresenceRow[]) =>
  db
    .insertInto("presence")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column("providerId")
        .doUpdateSet((eb) => ({
          online: eb.ref("excluded.online"),
          updatedAt: eb.ref("excluded.updatedAt"),
          lat: newOrKept<number>("lat"),
          lng: newOrKept<number>("lng"),
          geohash: newOrKept<string>("geohash"),
          recordedAt: newOrKept<number>("recordedAt"),
        }))
        .whereRef("excluded.updatedAt", ">=", "presence.updatedAt"),
    )
    .execute();

/** Their next report puts them online again. */
export const switchOffSilent = (db: Db, silentSince: number) =>
  db
    .updateTable("presence")
    .set({ online: 0 })
    .where("online", "=", 1)
    .where("updatedAt", "<=", silentSince)
    .execute();

/** Erases where providers are who are offline and have no job: one of them, or all. */
export function eraseIdlePositions(db: Db, providerId?: string) {
  const idle = db
    .updateTable("presence")
    .set(NO_POSITION)
    .where("online", "=", 0)
    .where("lat", "is not", null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("orders")
            .select("id")
            .whereRef("orders.providerId", "=", "presence.providerId")
            .where("status", "in", JOB_STATUSES),
        ),
      ),
    );
  return (providerId ? idle.where("providerId", "=", providerId) : idle).execute();
}

const lookUpPresence = sharedLookup(
  (db, providerIds) =>
    db
      .selectFrom("presence")
      .crossJoin("openList")
      .select(["providerId", "online", "lat", "lng", "recordedAt", "revision"])
      .where("providerId", "in", providerIds),
  (row) => row.providerId,
);

/** Brings the open list's revision along, which saves the list's poll a query. */
export async function findPresence(
  db: Db,
  providerId: string,
): Promise<(Presence & { listRevision: number }) | null> {
  const row = await lookUpPresence(db, providerId);
  if (!row || row.lat === null || row.lng === null || row.recordedAt === null) return null;
  const { lat, lng, recordedAt } = row;
  return { online: row.online === 1, lat, lng, recordedAt, listRevision: row.revision };
}
