import { fromCents, type Me, type Takings } from "@ride-cargo/core";
import { findNewestOrder, sumTakings } from "../storage/orders";
import { getAccount } from "../storage/users";
import { findVehicle } from "../storage/vehicles";
import { accountView } from "./accountViews";
import type { Context } from "./context";
import { currentEngagements } from "./expire";

export async function readAccount(context: Context, userId: string): Promise<Me> {
  const { db } = context;
  const { order, job } = await currentEngagements(context, userId);
  const newest = await findNewestOrder(db, userId);
  return {
    ...accountView(await getAccount(db, userId), await findVehicle(db, userId)),
    activeOrderId: order?.id ?? null,
    activeJobId: job?.id ?? null,
    unratedOrderId: newest?.status === "completed" && newest.stars === null ? newest.id : null,
  };
}

export async function readTakings(
  { db, settings: { currency } }: Context,
  providerId: string,
  since: string,
): Promise<Takings> {
  const { jobs, cents } = await sumTakings(db, providerId, Date.parse(since), currency);
  return { jobs, amount: fromCents(cents), currency };
}
