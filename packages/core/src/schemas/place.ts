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

export const searchResultSchema = placeSchema.extend({
  unmappedNumber: z
    .string()
    .optional()
    .describe("The typed house number, if the map lacks it. The point is then on its street."),
  unit: z.string().optional().describe("The flat, floor or door that was typed with the address"),
});
export type SearchResult = z.output<typeof searchResultSchema>;

/** A search result as an order's stop. Its label takes in the flat, which the driver needs. */
export function placeOfResult({ lat, lng, label, unit }: SearchResult): Place {
  const [name, ...details] = label.split(", ");
  const withUnit = unit ? [name, unit, ...details].join(", ") : label;
  return { lat, lng, label: Array.from(withUnit).slice(0, LIMITS.shortText).join("") };
}

export const namedPointSchema = placeSchema.extend({
  nearRoad: z.boolean().describe("False where no vehicle can stop near enough to reach the point"),
});
export type NamedPoint = z.output<typeof namedPointSchema>;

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
  // The defaults fill in a region that a phone saved without these.
  priceScale: z.number().positive().default(1).describe("Multiplies the suggested price"),
  supportContact: z
    .string()
    .nullable()
    .default(null)
    .describe("The operator's e-mail address or phone number"),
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
