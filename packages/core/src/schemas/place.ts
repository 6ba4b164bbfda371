import { z } from "zod";
import { urlNumber } from "../fields/scalars";
import { text } from "../fields/text";
import { LIMITS } from "../limits";

const degrees = (subject: string, limit: number) => {
  const message = `${subject} must be between -${limit} and ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
};

export const latitude = degrees("Latitude", 90);
export const longitude = degrees("Longitude", 180);

export const pointSchema = z.object({ lat: latitude, lng: longitude });
export type Point = z.output<typeof pointSchema>;

export const placeSchema = pointSchema.extend({ label: text("Address", 1, LIMITS.shortText) });
export type Place = z.output<typeof placeSchema>;

export const pointQuerySchema = z.object({ lat: urlNumber(latitude), lng: urlNumber(longitude) });

export const placeSearchSchema = pointQuerySchema
  .partial()
  .extend({ q: text("Search text", 0, LIMITS.shortText) });

export const boundsSchema = z.object({
  south: latitude,
  west: longitude,
  north: latitude,
  east: longitude,
});
export type Bounds = z.output<typeof boundsSchema>;

export const regionSchema = z.object({
  name: z.string(),
  center: pointSchema,
  bounds: boundsSchema,
  currency: z.string(),
  demo: z.boolean().describe("True on throw-away data, where the app may simulate its position"),
});
export type Region = z.output<typeof regionSchema>;

export const MAX_TILE_ZOOM = 14;

export const tileAddressSchema = z
  .object({
    z: urlNumber(z.int().min(0).max(MAX_TILE_ZOOM)),
    x: urlNumber(z.int().min(0)),
    y: urlNumber(z.int().min(0)),
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, "No such tile at this zoom");
export type TileAddress = z.output<typeof tileAddressSchema>;
