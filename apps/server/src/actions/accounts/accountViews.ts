import type { Me, Vehicle } from "@ride-cargo/core";
import { toTimestamp, toTimestampOrNull } from "../../services/clock";
import { toReadableEmail } from "../../services/emailAddress";
import type { VehicleRow } from "../../storage/tables";
import type { Account } from "../../storage/users";

export const averageRating = (sum: number, count: number) =>
  count === 0 ? 0 : Math.round((sum / count) * 100) / 100;

export const vehicleView = (
  vehicle: VehicleRow,
  rejectionReason: string | null = null,
): Vehicle => ({
  ...vehicle,
  status: rejectionReason ? "rejected" : "active",
  rejectionReason,
  updatedAt: toTimestamp(vehicle.updatedAt),
});

export const accountView = (
  account: Account,
  vehicle: VehicleRow | undefined,
): Omit<Me, "activeOrderId" | "activeJobId" | "unratedOrderId" | "recentWithdrawals"> => ({
  id: account.id,
  email: toReadableEmail(account.email),
  name: account.name,
  phone: account.phone,
  photoUrl: account.photoUrl,
  registrationType: vehicle ? "full" : "basic",
  mode: account.mode,
  ratingAvg: averageRating(account.ratingSum, account.ratingCount),
  ratingCount: account.ratingCount,
  pushToken: account.pushToken,
  deletionRequestedAt: toTimestampOrNull(account.deletionRequestedAt),
  createdAt: toTimestamp(account.createdAt),
  vehicle: vehicle ? vehicleView(vehicle) : null,
});
