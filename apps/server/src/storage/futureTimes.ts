import { TIMING } from "@ride-cargo/core";
import { KEEP } from "../limits";
import type { Db } from "./tables";

/** After the clock was set back, the times that it wrote would keep things for too long. */
export async function correctFutureTimes(db: Db, now: number) {
  const future = now + TIMING.clockSkewMs;
  const corrections = [
    db.updateTable("sessions").set({ usedAt: now }).where("usedAt", ">", future),
    db
      .updateTable("users")
      .set({ deletionRequestedAt: now })
      .where("deletionRequestedAt", ">", future)
      .where("erasedAt", "is", null),
    db
      .updateTable("photos")
      .set({ reviewAt: now })
      .where("reviewAt", ">", future)
      .where("ownerId", "is not", null),
    db
      .updateTable("photos")
      .set({ reviewAt: now + KEEP.unattachedPhotoMs })
      .where("reviewAt", ">", future + KEEP.unattachedPhotoMs),
  ];
  for (const correction of corrections) await correction.execute();
}
