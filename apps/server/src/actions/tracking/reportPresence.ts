import type { Point, PresenceReport } from "@ride-cargo/core";
import { noVehicle } from "../../refusal";
import { eraseIdlePositions, toPresenceRow, upsertPresence } from "../../storage/presence";
import type { Db } from "../../storage/tables";
import type { Context } from "../context";
import type { Caller } from "../accounts/sessions";

/** Ends matching. The position is kept, and follows `position`, only during a job. */
export async function markOffline(
  trx: Db,
  providerId: string,
  time: number,
  position: Point | null = null,
) {
  await upsertPresence(trx, [toPresenceRow(providerId, false, position, time)]);
  await eraseIdlePositions(trx, providerId);
}

export async function reportPresence(context: Context, caller: Caller, report: PresenceReport) {
  if (!caller.vehicle) throw noVehicle();
  // No later than the call began, so that a slow report can't undo a sign-out that overtook it.
  const { calledAt } = caller;
  const time = report.recordedAt ? Math.min(Date.parse(report.recordedAt), calledAt) : calledAt;
  if (report.online) return context.writePresence(toPresenceRow(caller.id, true, report, time));

  const { lat, lng } = report;
  const position = typeof lat === "number" && typeof lng === "number" ? { lat, lng } : null;
  await context.db.transaction().execute((trx) => markOffline(trx, caller.id, time, position));
}
