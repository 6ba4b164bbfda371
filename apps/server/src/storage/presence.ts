import { JOB_STATUSES, TIMING, type Point, type Presence } from "@ride-cargo/core";
import { sql } from "kysely";
import geohash from "ngeohash";
import { statusIn } from "./orders";
import { sharedLookup } from "./prepared";
import type { Db, PresenceRow } from "./tables";

const NO_POSITION = { lat: null, lng: null, geohash: null, heading: null, recordedAt: null };

export type Position = Point & { heading?: number | null };

export function toPresenceRow(
  providerId: string,
  online: boolean,
  position: Position | null,
  time: number,
): PresenceRow {
  const fix = position && {
    lat: position.lat,
    lng: position.lng,
    geohash: geohash.encode(position.lat, position.lng),
    heading: typeof position.heading === "number" ? Math.round(position.heading) % 360 : null,
    recordedAt: time,
  };
  return { providerId, online: online ? 1 : 0, updatedAt: time, ...(fix ?? NO_POSITION) };
}

function newOrKept<T>(name: keyof typeof NO_POSITION) {
  const column = sql.ref(name);
  return sql<T>`case when excluded.lat is null then presence.${column} else excluded.${column} end`;
}

/**
 * One row a provider at most. A report with no position keeps the last. An older report changes
 * nothing, unless the stored one is dated in the future.
 */
export const upsertPresence = (db: Db, rows: PresenceRow[], now: number) =>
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
          heading: newOrKept<number>("heading"),
          recordedAt: newOrKept<number>("recordedAt"),
        }))
        .where((eb) =>
          eb.or([
            eb("presence.updatedAt", "<=", eb.ref("excluded.updatedAt")),
            eb("presence.updatedAt", ">", now + TIMING.clockSkewMs),
          ]),
        ),
    )
    .execute();

/** Dates as old what was stored while the clock ran fast, or it would be fresh when its time came. */
export function redateFuturePresence(db: Db, now: number) {
  const [old, future] = [now - TIMING.unavailableAfterMs, now + TIMING.clockSkewMs];
  const redated = (name: "updatedAt" | "recordedAt") =>
    sql<number>`case when ${sql.ref(name)} > ${future} then ${old} else ${sql.ref(name)} end`;
  return db
    .updateTable("presence")
    .set({ updatedAt: redated("updatedAt"), recordedAt: redated("recordedAt") })
    .where((eb) => eb("updatedAt", ">", future).or("recordedAt", ">", future))
    .execute();
}

/** Their next report puts them online again. */
export const switchOffSilent = (db: Db, silentSince: number) =>
  db
    .updateTable("presence")
    .set({ online: 0 })
    .where("online", "=", 1)
    .where("updatedAt", "<=", silentSince)
    .execute();

/** Erases where providers are who are offline and have no job under way: one of them, or all. */
export function eraseIdlePositions(db: Db, now: number, providerId?: string) {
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
            .where(statusIn(JOB_STATUSES))
            .where((eb) =>
              eb.or([
                eb("status", "!=", "accepted"),
                eb("scheduledAt", "is", null),
                eb("scheduledAt", "<=", now + TIMING.shareAheadMs),
              ]),
            ),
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
