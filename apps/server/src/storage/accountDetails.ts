import { ACTIVE_STATUSES, JOB_STATUSES } from "@ride-cargo/core";
import { newestOrderOf, statusIn } from "./orders";
import { preparedLookup } from "./prepared";
import { openAccounts } from "./users";

/** An open account and what it is doing. Every open app keeps asking, so it is one query. */
export const findAccountDetails = preparedLookup((db, id) =>
  openAccounts(db)
    .leftJoin("orders as placed", (join) =>
      join.onRef("placed.customerId", "=", "users.id").on(statusIn(ACTIVE_STATUSES, "placed")),
    )
    .leftJoin("orders as job", (join) =>
      join.onRef("job.providerId", "=", "users.id").on(statusIn(JOB_STATUSES, "job")),
    )
    .leftJoin("orders as newest", (join) =>
      join.on("newest.id", "=", newestOrderOf(db, id).select("id")),
    )
    .leftJoin("ratings", "ratings.orderId", "newest.id")
    .select((eb) => [
      "placed.id as orderId",
      "placed.statusAt as orderStatusAt",
      "placed.dueAt as orderDueAt",
      "job.id as jobId",
      "job.statusAt as jobStatusAt",
      "job.dueAt as jobDueAt",
      "newest.id as newestId",
      "newest.status as newestStatus",
      "ratings.stars as newestStars",
      eb
        .selectFrom("withdrawals")
        .select((eb) => eb.fn.max("withdrawnAt").as("withdrawnAt"))
        .whereRef("withdrawals.providerId", "=", "users.id")
        .as("lastWithdrawalAt"),
    ])
    .where("users.id", "=", id),
);
