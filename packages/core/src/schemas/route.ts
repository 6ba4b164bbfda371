import { z } from "zod";
import { urlNumber } from "../fields/scalars";
import { latitude, longitude, type Point } from "./place";

const pointPair = z
  .string("Give the point as lat,lng")
  .transform((pair): unknown => pair.split(","))
  .pipe(z.tuple([urlNumber(latitude), urlNumber(longitude)], "Give the point as lat,lng"))
  .transform(([lat, lng]): Point => ({ lat, lng }));

export const toPointPair = ({ lat, lng }: Point) => `${lat},${lng}`;

export const routeQuerySchema = z.object({ from: pointPair, to: pointPair });

export const routeSchema = z.object({
  distanceKm: z.number(),
  durationMin: z.int(),
  polyline: z.string().describe("Encoded polyline, precision 5"),
});
export type Route = z.output<typeof routeSchema>;
