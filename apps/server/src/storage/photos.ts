import { sql } from "kysely";
import type { Db, PhotoRow } from "./tables";

export const insertPhoto = (db: Db, photo: PhotoRow) =>
  db.insertInto("photos").values(photo).execute();

export const findAttachedPhoto = (db: Db, url: string) =>
  db
    .selectFrom("photos")
    .select("jpeg")
    .where("url", "=", url)
    .where("ownerId", "is not", null)
    .executeTakeFirst();

export const isPhotoStored = async (db: Db, url: string) =>
  Boolean(await db.selectFrom("photos").select("url").where("url", "=", url).executeTakeFirst());

/** False when the photo is gone or someone else's. */
export async function claimPhoto(trx: Db, url: string, ownerId: string) {
  const { numUpdatedRows } = await trx
    .updateTable("photos")
    .set({ ownerId, reviewAt: null })
    .where("url", "=", url)
    .where((eb) => eb.or([eb("ownerId", "is", null), eb("ownerId", "=", ownerId)]))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** For a replaced photo, which its owner may still be using elsewhere. */
export const markForReview = (trx: Db, url: string, now: number) =>
  trx.updateTable("photos").set({ reviewAt: now }).where("url", "=", url).execute();

const isShown = sql<boolean>`(
  exists (select 1 from users where id = photos."ownerId" and "photoUrl" = photos.url)
  or exists (select 1 from vehicles where "ownerId" = photos."ownerId" and "photoUrl" = photos.url)
  or exists (select 1 from orders where "customerId" = photos."ownerId" and "cargoPhotoUrl" = photos.url)
  or exists (select 1 from orders where "providerId" = photos."ownerId"
    and replace("vehicleCard", photos.url, '') != "vehicleCard")
)`;

/** Makes the unattached photos beyond the newest `kept` due for review. */
export const markSurplusForReview = (db: Db, kept: number, now: number) =>
  db
    .updateTable("photos")
    .set({ reviewAt: now })
    .where("ownerId", "is", null)
    .where("reviewAt", "<=", (eb) =>
      eb
        .selectFrom("photos")
        .select("reviewAt")
        .where("reviewAt", ">", now)
        .orderBy("reviewAt", "desc")
        .limit(1)
        .offset(kept),
    )
    .execute();

export const photosToReview = (db: Db, now: number) =>
  db.selectFrom("photos").select("url").where("reviewAt", "<=", now).execute();

export const deletePhotoUnlessShown = (db: Db, url: string, now: number) =>
  db.transaction().execute(async (trx) => {
    // Locks the photo, so the check below sees whatever was being attached meanwhile.
    const due = await trx
      .updateTable("photos")
      .set({ reviewAt: null })
      .where("url", "=", url)
      .where("reviewAt", "<=", now)
      .returning("url")
      .executeTakeFirst();
    if (!due) return;
    await trx
      .deleteFrom("photos")
      .where("url", "=", url)
      .where((eb) => eb.not(isShown))
      .execute();
  });
