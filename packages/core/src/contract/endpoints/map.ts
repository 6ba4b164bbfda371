import { z } from "zod";
import * as place from "../../schemas/place";
import type { Endpoint } from "../endpoint";

export const MAP_ENDPOINTS = {
  region: {
    method: "GET",
    path: "/region",
    summary: "The area served",
    guest: true,
    status: 200,
    response: place.regionSchema,
  },
  tile: {
    method: "GET",
    path: "/tiles/:z/:x/:y",
    summary: "A vector tile of the region's roads",
    guest: true,
    params: place.tileAddressSchema,
    status: 200,
    media: "application/vnd.mapbox-vector-tile",
    compressible: true,
    cacheControl: "public, max-age=3600",
    rate: { user: 1200, address: 12_000 },
  },
  searchPlaces: {
    method: "GET",
    path: "/places",
    summary: "Find addresses, streets and places",
    query: place.placeSearchSchema,
    status: 200,
    response: z.array(place.searchResultSchema),
    rate: { user: 300 },
  },
  namePoint: {
    method: "GET",
    path: "/places/reverse",
    summary: "Label a point",
    query: place.pointQuerySchema,
    status: 200,
    response: place.namedPointSchema,
    rate: { user: 120 },
  },
} as const satisfies Record<string, Endpoint>;
