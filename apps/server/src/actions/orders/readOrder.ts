import { acceptRefusal, isRouted, whyGone, type Order } from "@ride-cargo/core";
import { noSuchOrder, Refusal } from "../../refusal";
import { findPresence } from "../../storage/presence";
import { findWithdrawal } from "../../storage/withdrawals";
import type { Context } from "../context";
import { currentOrder } from "./currentOrder";
import { anonymousView, roleIn, withdrawnView } from "./orderViews";
import type { Caller } from "../accounts/sessions";
import { trackedView } from "../tracking/trackedView";

export async function readOrder(context: Context, caller: Caller, id: string): Promise<Order> {
  const order = await currentOrder(context, id);
  if (roleIn(order, caller.id)) return trackedView(context, order, caller.id);

  const { vehicle } = caller;
  if (!vehicle) throw noSuchOrder();
  const withdrawal = await findWithdrawal(context.db, caller.id, id);
  if (withdrawal) return withdrawnView(order, withdrawal);
  const gone = whyGone(order.status);
  if (gone) throw new Refusal(gone, { status: 410 });

  // The open list holds what the provider could accept, if they had no job.
  const view = anonymousView(order);
  const presence = await findPresence(context.db, caller.id);
  const attempt = { vehicle, presence, withdrew: false, hasJob: false, now: context.clock.now() };
  if (!isRouted(view) || acceptRefusal({ ...attempt, order: view })) throw noSuchOrder();
  return view;
}
