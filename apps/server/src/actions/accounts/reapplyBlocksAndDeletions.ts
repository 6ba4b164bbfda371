import { blockedOrUnerasedAccounts } from "../../storage/carryOver";
import { findActiveOrders } from "../../storage/orders";
import type { DataContext } from "../context";
import { releaseOrdersOf } from "../orders/endBySystem";
import { eraseClosedAccounts } from "../sweep";
import { signOutEverywhere } from "./sessions";

/** A backup still holds the orders, position and data of accounts blocked or deleted since. */
export async function reapplyBlocksAndDeletions(context: DataContext) {
  const { db, clock } = context;
  for (const { id } of await blockedOrUnerasedAccounts(db)) {
    await db.transaction().execute(async (trx) => {
      await releaseOrdersOf(context, trx, await findActiveOrders(trx, id));
      await signOutEverywhere(trx, id, clock.now());
    });
  }
  await eraseClosedAccounts(context);
}
