import { findEngagements } from "../storage/orders";
import type { Db } from "../storage/tables";
import { lockAccount } from "../storage/users";
import type { Context } from "./context";
import { currentEngagements } from "./expire";

type Engagements = Awaited<ReturnType<typeof findEngagements>>;

/** A transaction during which the user can't gain an order or a job by any other. */
export async function withEngagements<T>(
  context: Context,
  userId: string,
  work: (trx: Db, engagements: Engagements) => Promise<T>,
): Promise<T> {
  await currentEngagements(context, userId);
  return context.db.transaction().execute(async (trx) => {
    await lockAccount(trx, userId);
    return work(trx, await findEngagements(trx, userId));
  });
}
