import type { NewVehicle, Vehicle } from "@ride-cargo/core";
import { Refusal } from "../../refusal";
import { newId } from "../../services/secrets";
import { isPhotoStored, markForReview } from "../../storage/photos";
import type { Db } from "../../storage/tables";
import { findVehicle, upsertVehicle } from "../../storage/vehicles";
import { vehicleView } from "./accountViews";
import type { Context } from "../context";
import { attachPhoto, PHOTO_GONE } from "../photos";
import { withActiveOrders } from "../orders/withActiveOrders";

/** The completeness check. The schema has already required every field. */
const whyIncomplete = async (db: Db, vehicle: NewVehicle) =>
  (await isPhotoStored(db, vehicle.photoUrl)) ? null : PHOTO_GONE;

/** A vehicle is pending only during this call: the reply has it active or rejected. */
export const submitVehicle = (context: Context, ownerId: string, details: NewVehicle) =>
  withActiveOrders(context, ownerId, async (trx, { job }): Promise<Vehicle> => {
    if (job) throw new Refusal("active_job");
    const now = context.clock.now();
    const previous = await findVehicle(trx, ownerId);
    const pending = { ...details, id: previous?.id ?? newId(), ownerId, updatedAt: now };

    const rejectionReason = await whyIncomplete(trx, details);
    if (rejectionReason) return vehicleView(pending, rejectionReason);

    await attachPhoto(trx, ownerId, details.photoUrl);
    await upsertVehicle(trx, pending);
    if (previous && previous.photoUrl !== details.photoUrl) {
      await markForReview(trx, previous.photoUrl, now);
    }
    return vehicleView(pending);
  });
