/** Every bound and interval that the form, the server and the docs must agree on. */

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  /** Labels, search text and reasons, in characters. */
  shortText: 200,
  /** Comments and descriptions, in characters. */
  longText: 500,
  seats: 8,
  weightKg: 20_000,
  photoPixels: 1024,
  matchRadiusKm: 15,
  openOrdersListed: 50,
  scheduleAheadMs: 168 * HOUR_MS,
  resetCodeDigits: 8,
  resetCodeMinutes: 15,
  performanceSamples: 50,
  routeTimeTargets: 20,
  takingsDays: 31,
  /** After this many a provider can't accept, as each accept reveals a name and a phone number. */
  withdrawalsAnHour: 5,
} as const;

export const TIMING = {
  pollMs: 5 * SECOND_MS,
  presenceMs: 10 * SECOND_MS,
  requestTimeoutMs: 15 * SECOND_MS,
  /** Silence after which the customer reads "last seen" in place of an ETA. */
  staleAfterMs: 30 * SECOND_MS,
  /** Silence after which a provider is no longer matched. */
  unavailableAfterMs: 90 * SECOND_MS,
  noShowAfterMs: 5 * MINUTE_MS,
  /** How long before its pickup a booking stops waiting, and the position starts to be shared. */
  shareAheadMs: HOUR_MS,
  /** Beyond twice the trip's duration. */
  overdueAfterMs: 30 * MINUTE_MS,
  abandonedAfterMs: DAY_MS,
  /** How far two right clocks may differ. */
  clockSkewMs: 5 * SECOND_MS,
} as const;
