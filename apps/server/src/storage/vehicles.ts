import { preparedLookup } from "./prepared";
import type { Db, VehicleRow } from "./tables";

export const findVehicle = preparedLookup((db, ownerId) =>
  db.selectFrom("vehicles").selectAll().where("ownerId", "=", ownerId),
);

export const upsertVehicle = (db: Db, vehicle: VehicleRow) =>
  db
    .insertInto("vehicles")
    .values(vehicle)
    .onConflict((conflict) => conflict.column("ownerId").doUpdateSet(vehicle))
    .execute();
