import { z } from "zod";

/** Every reason the API refuses for, with its usual status and a message fit to show. */
export const REFUSALS = {
  invalid: [400, "Some of the details aren't valid"],
  unauthorized: [401, "Sign in to continue"],
  wrong_credentials: [401, "Wrong e-mail or password"],
  forbidden: [403, "You can't do that"],
  not_found: [404, "Not found"],
  no_route: [404, "No route between these points"],
  email_taken: [409, "An account with this e-mail already exists"],
  active_order: [409, "Finish or cancel your active order first"],
  active_job: [409, "Finish your current job first"],
  key_reused: [409, "This idempotency key was used for a different order"],
  already_taken: [409, "This order is already taken by another driver"],
  cancelled: [409, "This order was cancelled"],
  expired: [409, "This order has expired"],
  withdrawn: [409, "You withdrew from this order"],
  offline: [409, "Go online, with location on, to see and accept orders"],
  too_far: [409, "The pickup is more than 15 km away"],
  does_not_fit: [409, "This order doesn't fit your vehicle"],
  bad_transition: [409, "The order has moved on, so that step is no longer possible"],
  already_rated: [409, "You have already rated this trip"],
  not_completed: [409, "A trip can be rated once it is completed"],
  too_large: [413, "That is too large to send"],
  rate_limited: [429, "Too many tries. Wait a minute and try again"],
  internal: [500, "Something went wrong on our side. Try again"],
  unavailable: [503, "The service is unavailable for a moment. Try again"],
  mail_unavailable: [503, "Password reset isn't set up on this server"],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  accountDeleted: z
    .literal(true)
    .optional()
    .describe("With a 401: the token's account was deleted"),
});
export type RefusalBody = z.output<typeof refusalSchema>;
