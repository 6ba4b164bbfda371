import { preparedQuery } from "./prepared";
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

/** Newest first. */
export const withdrawalsAfter = preparedQuery((db, providerId: string, time: number) =>
  db
    .selectFrom("withdrawals")
    .select("withdrawnAt")
    .where("providerId", "=", providerId)
    .where("withdrawnAt", ">", time)
    .orderBy("withdrawnAt", "desc"),
);

export const redateFutureWithdrawals = (db: Db, providerId: string, now: number) =>
  db
    .updateTable("withdrawals")
    .set({ withdrawnAt: now })
    .where("providerId", "=", providerId)
    .where("withdrawnAt", ">", now)
    .execute();

export const listWithdrawalsFrom = (db: Db, orderId: string) =>
  db
    .selectFrom("withdrawals")
    .selectAll()
    .where("orderId", "=", orderId)
    .orderBy("updatedAt")
    .execute();
