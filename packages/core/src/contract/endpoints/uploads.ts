import { z } from "zod";
import type { Endpoint } from "../endpoint";

export const UPLOAD_ENDPOINTS = {
  upload: {
    method: "POST",
    path: "/uploads",
    summary: "Store a JPEG for a photo field",
    guest: true,
    multipart: true,
    status: 201,
    response: z.object({ url: z.string() }),
    rate: { user: 30, address: 1200 },
  },
  photo: {
    method: "GET",
    path: "/uploads/:file",
    summary: "A photo, once attached",
    guest: true,
    params: z.object({ file: z.string() }),
    status: 200,
    media: "image/jpeg",
    refusals: ["not_found"],
    cacheControl: "private, max-age=86400",
  },
} as const satisfies Record<string, Endpoint>;
