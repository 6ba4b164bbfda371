import type { Db, WithdrawalRow } from "./tables";

export const insertWithdrawal = (trx: Db, withdrawal: WithdrawalRow) =>
  trx.insertInto("withdrawals").values(withdrawal).execute();

export const listWithdrawals = (db: Db, providerId: string, orderIds: string[]) =>
  db
    .selectFrom("withdrawals")
    .selectAll()
    .where("providerId", "=", providerId)
    .where("orderId", "in", orderIds)
    .execute();

export const findWithdrawal = async (db: Db, providerId: string, orderId: string) =>
  (await listWithdrawals(db, providerId, [orderId]))[0];
