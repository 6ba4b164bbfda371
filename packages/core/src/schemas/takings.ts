import { z } from "zod";
import { urlNumber, wholeNumber } from "../fields/scalars";
import { LIMITS } from "../limits";

export const takingsSchema = z.object({ jobs: z.int(), amount: z.number(), currency: z.string() });
export type Takings = z.output<typeof takingsSchema>;

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const DATE_RULE = "Give the first day as a date, such as 2027-01-04";
const ZONE_RULE = "Give a time zone by its name, such as Europe/Stockholm";

export const takingsByDayQuerySchema = z.object({
  // The days after it must have four-digit years too.
  from: z.iso.date(DATE_RULE).refine((date) => date < "9999", DATE_RULE),
  days: urlNumber(wholeNumber(1, LIMITS.takingsDays, `Ask for 1–${LIMITS.takingsDays} days`)),
  timeZone: z.string(ZONE_RULE).refine(isTimeZone, ZONE_RULE),
});
export type TakingsByDayQuery = z.output<typeof takingsByDayQuerySchema>;

const dayTakingsSchema = z.object({
  date: z.iso.date(),
  jobs: z.int(),
  amount: z.number(),
  distanceKm: z.number(),
});
export type DayTakings = z.output<typeof dayTakingsSchema>;

export const takingsByDaySchema = z.object({
  currency: z.string(),
  days: z.array(dayTakingsSchema),
});
export type TakingsByDay = z.output<typeof takingsByDaySchema>;
