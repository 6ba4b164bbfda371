import { setImmediate as nextTurn } from "node:timers/promises";
import { KEEP, TOKEN, UNATTACHED_PHOTOS } from "../limits";
import { deleteOldAttempts } from "../storage/attempts";
import { accountsToErase, eraseAccount } from "../storage/erasure";
import { correctFutureTimes } from "../storage/futureTimes";
import { outOfDateOrders } from "../storage/orders";
import { deletePhotoUnlessShown, markSurplusForReview, photosToReview } from "../storage/photos";
import { eraseIdlePositions, redateFuturePresence, switchOffSilent } from "../storage/presence";
import { deleteOldResetCodes } from "../storage/resetCodes";
import { deleteIdleSessions } from "../storage/sessions";
import type { Context, DataContext } from "./context";
import { bringUpToDate } from "./orders/currentOrder";

/** SQLite works on the main thread, so a backlog gives way to requests between its items. */
async function oneByOne<T>(items: Promise<T[]>, work: (item: T) => Promise<unknown>) {
  for (const item of await items) {
    await work(item);
    await nextTurn();
  }
}

export const bringOrdersUpToDate = (context: DataContext) =>
  oneByOne(outOfDateOrders(context.db, context.clock.now()), ({ id }) =>
    bringUpToDate(context, id),
  );

export const eraseClosedAccounts = ({ db, clock }: DataContext) =>
  oneByOne(accountsToErase(db, clock.now() - KEEP.closedAccountMs), ({ id }) =>
    eraseAccount(db, id, clock.now()),
  );

/** Ends orders whose time is up, and removes what may no longer be kept. Any process may run it. */
export async function sweep(context: Context) {
  const { db } = context;
  // Read for each step: after a long one, all that was written meanwhile would lie in the future.
  const now = () => context.clock.now();
  await bringOrdersUpToDate(context);
  await correctFutureTimes(db, now());
  await eraseClosedAccounts(context);
  await markSurplusForReview(db, UNATTACHED_PHOTOS, now());
  await oneByOne(photosToReview(db, now()), ({ url }) => deletePhotoUnlessShown(db, url, now()));
  await redateFuturePresence(db, now());
  await switchOffSilent(db, now() - KEEP.silentPositionMs);
  await eraseIdlePositions(db, now());
  await deleteIdleSessions(db, now() - TOKEN.idleMs);
  await deleteOldResetCodes(db, now());
  await deleteOldAttempts(db, now());
  await context.overwriteErasedData(now());
}
