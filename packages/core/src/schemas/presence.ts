import { z } from "zod";
import { clientTime } from "../fields/scalars";
import { latitude, longitude } from "./place";

const HEADING_RULE = "Heading must be 0–359 degrees";
export const headingField = z.number(HEADING_RULE).min(0, HEADING_RULE).lt(360, HEADING_RULE);

const heading = headingField.nullish().describe("Degrees clockwise from north");
const recordedAt = clientTime.nullish();

export const presenceReportSchema = z.discriminatedUnion(
  "online",
  [
    z.object({ online: z.literal(true), lat: latitude, lng: longitude, heading, recordedAt }),
    z.object({
      online: z.literal(false),
      lat: latitude.nullish(),
      lng: longitude.nullish(),
      heading,
      recordedAt,
    }),
  ],
  "Say whether you are online, as true or false",
);
export type PresenceReport = z.output<typeof presenceReportSchema>;
