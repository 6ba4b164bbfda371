import { z } from "zod";
import { clientTime } from "../fields/scalars";
import { latitude, longitude } from "./place";

const recordedAt = clientTime.nullish();

export const presenceReportSchema = z.discriminatedUnion(
  "online",
  [
    z.object({ online: z.literal(true), lat: latitude, lng: longitude, recordedAt }),
    z.object({
      online: z.literal(false),
      lat: latitude.nullish(),
      lng: longitude.nullish(),
      recordedAt,
    }),
  ],
  "Say whether you are online, as true or false",
);
export type PresenceReport = z.output<typeof presenceReportSchema>;
