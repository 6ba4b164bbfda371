import { setImmediate as nextTurn } from "node:timers/promises";
import { KEEP, SWEEP_EVERY_MS, UNATTACHED_PHOTOS } from "../limits";
import { deleteOldAttempts } from "../storage/attempts";
import { accountsToErase, eraseAccount } from "../storage/erasure";
import { outOfDateOrders } from "../storage/orders";
import { deletePhotoUnlessShown, markSurplusForReview, photosToReview } from "../storage/photos";
import { eraseIdlePositions, switchOffSilent } from "../storage/presence";
import { deleteOldResetCodes } from "../storage/resetCodes";
import type { Context } from "./context";
import { bringUpToDate } from "./orders/currentOrder";

/** SQLite works on the main thread, so a backlog gives way to requests between its items. */
async function oneByOne<T>(items: Promise<T[]>, work: (item: T) => Promise<unknown>) {
  for (const item of await items) {
    await work(item);
    await nextTurn();
  }
}

/** Ends overdue orders and removes what may no longer be kept. Any number of processes may run it. */
export async function sweep(context: Context) {
  const { db } = context;
  const now = context.clock.now();
  await oneByOne(outOfDateOrders(db, now), ({ id }) => bringUpToDate(context, id));
  await oneByOne(accountsToErase(db, now - KEEP.closedAccountMs), ({ id }) =>
    eraseAccount(db, id, now),
  );
  await markSurplusForReview(db, UNATTACHED_PHOTOS, now);
  await oneByOne(photosToReview(db, now), ({ url }) => deletePhotoUnlessShown(db, url, now));
  await switchOffSilent(db, now - KEEP.silentPositionMs);
  await eraseIdlePositions(db);
  await deleteOldResetCodes(db, now);
  await deleteOldAttempts(db, now);
  await context.overwriteErasedData(now);
}

/** Sweeps now and then at intervals, one sweep at a time. Gives the function that stops it. */
export function keepSweeping(context: Context) {
  let sweeping = false;
  function begin() {
    if (sweeping) return;
    sweeping = true;
    const work = sweep(context).finally(() => (sweeping = false));
    context.background.run("The sweep", work);
  }
  begin();
  const timer = setInterval(begin, SWEEP_EVERY_MS);
  return () => clearInterval(timer);
}
