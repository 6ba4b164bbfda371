import { findActiveOrders } from "../../storage/orders";
import type { Db } from "../../storage/tables";
import { lockAccount } from "../../storage/users";
import type { DataContext } from "../context";
import { currentActiveOrders } from "./currentOrder";

export type ActiveOrders = Awaited<ReturnType<typeof findActiveOrders>>;

/** A transaction during which the user can't gain an order or a job by any other. */
export async function withActiveOrders<T>(
  context: DataContext,
  userId: string,
  work: (trx: Db, activeOrders: ActiveOrders) => Promise<T>,
): Promise<T> {
  await currentActiveOrders(context, userId);
  return context.db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    return work(trx, await findActiveOrders(trx, userId));
  });
}
