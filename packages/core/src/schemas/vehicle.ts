import { z } from "zod";
import { photoField } from "../fields/identity";
import { timestamp, wholeNumber } from "../fields/scalars";
import { optionalText, text } from "../fields/text";
import { LIMITS } from "../limits";

export const vehicleTypeSchema = z.enum(["car", "van", "truck"], "Choose car, van or truck");
export type VehicleType = z.output<typeof vehicleTypeSchema>;

export const newVehicleSchema = z.object({
  type: vehicleTypeSchema,
  make: text("Make", 1, 40),
  model: text("Model", 1, 40),
  plate: optionalText("Plate", 40),
  colour: optionalText("Colour", 40),
  seats: wholeNumber(1, LIMITS.seats, `Seats must be 1–${LIMITS.seats}`),
  capacityKg: wholeNumber(0, LIMITS.weightKg, "Capacity must be a whole number, 0–20,000 kg"),
  photoUrl: photoField,
});
export type NewVehicle = z.output<typeof newVehicleSchema>;

/** What a customer sees of a vehicle. An order keeps its own copy. */
export const vehicleCardSchema = z.object({
  type: vehicleTypeSchema,
  make: z.string(),
  model: z.string(),
  plate: z.string().nullable(),
  colour: z.string().nullable(),
  photoUrl: z.string(),
});
export type VehicleCard = z.output<typeof vehicleCardSchema>;

export const vehicleSchema = vehicleCardSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  seats: z.int(),
  capacityKg: z.int(),
  status: z.enum(["pending", "active", "rejected"]),
  rejectionReason: z.string().nullable(),
  updatedAt: timestamp,
});
export type Vehicle = z.output<typeof vehicleSchema>;
