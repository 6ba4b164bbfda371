import type { Db, VehicleRow } from "./tables";

export const findVehicle = (db: Db, ownerId: string) =>
  db.selectFrom("vehicles").selectAll().where("ownerId", "=", ownerId).executeTakeFirst();

export const upsertVehicle = (db: Db, vehicle: VehicleRow) =>
  db
    .insertInto("vehicles")
    .values(vehicle)
    .onConflict((conflict) => conflict.column("ownerId").doUpdateSet(vehicle))
    .execute();
