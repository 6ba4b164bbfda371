import { z } from "zod";
import { LIMITS } from "../limits";

export const timestamp = z.iso.datetime();

/** A time sent by a client, which may carry its own offset. */
export const clientTime = z.iso.datetime({
  offset: true,
  error: "Give the time in ISO 8601, with its zone",
});

export const wholeNumber = (min: number, max: number, message: string) =>
  z.int(message).min(min, message).max(max, message);

/** A number in a query string. Blank is refused, where coercion would read it as 0. */
export const urlNumber = (rule: z.ZodType<number, number>) =>
  z
    .union([z.string().trim().min(1, "Give a number"), z.number()], "Give a number")
    .transform(Number)
    .pipe(rule);

/** For a write that a client may have to send again, when its reply is lost. */
export const idempotencyHeaders = z.looseObject({
  "idempotency-key": z.string().min(1).max(LIMITS.shortText).optional(),
});
