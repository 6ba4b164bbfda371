import type { PresenceReport } from "@ride-cargo/core";
import { noVehicle } from "../../refusal";
import { eraseIdlePositions, toPresenceRow, upsertPresence } from "../../storage/presence";
import type { Db, PresenceRow } from "../../storage/tables";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";

/** The position is kept only during a job that is under way. */
async function storeOffline(trx: Db, row: PresenceRow, now: number) {
  await upsertPresence(trx, [row], now);
  await eraseIdlePositions(trx, now, row.providerId);
}

export const markOffline = (trx: Db, providerId: string, now: number) =>
  storeOffline(trx, toPresenceRow(providerId, false, null, now), now);

export async function reportPresence(context: Context, caller: Caller, report: PresenceReport) {
  if (!caller.vehicle) throw noVehicle();
  // No later than the call began, so that a slow report can't undo a sign-out that overtook it.
  const { calledAt } = caller;
  const time = report.recordedAt ? Math.min(Date.parse(report.recordedAt), calledAt) : calledAt;
  const { write, written } = context.presenceWriter;
  if (report.online) return write(toPresenceRow(caller.id, true, report, time));

  const { lat, lng, heading } = report;
  const hasPosition = typeof lat === "number" && typeof lng === "number";
  const row = toPresenceRow(caller.id, false, hasPosition ? { lat, lng, heading } : null, time);
  // Of two reports with one time, the one sent last must stand.
  await written(caller.id);
  await context.db.transaction().execute((trx) => storeOffline(trx, row, context.clock.now()));
}
