/** The server's own limits. Those that the app shares are in core. */
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";

export const JSON_BODY_KB = 32;
export const UPLOAD_MB = 15;
export const UPLOAD_MEGAPIXELS = 52;
/** In all, of the photos larger than the app sends, which wait to be shrunk one at a time. */
export const LARGE_PHOTOS_HELD_MB = 120;
export const LARGE_PHOTO_RETRY_MS = 5 * SECOND_MS;
/** Guests may upload, so the oldest unused photos make way. A real one is attached within seconds. */
export const UNATTACHED_PHOTOS = 5000;
export const HISTORY_PAGE = 20;
/** About one packet, which holds a tracked order: compressing that would cost more than it saves. */
export const GZIP_FROM_BYTES = 1400;

/** For one e-mail address, narrowest first. Counted in the database, to hold across processes. */
export const WRONG_PASSWORDS = [
  { from: "one address", max: 10, windowMs: MINUTE_MS },
  { from: "one address", max: 30, windowMs: HOUR_MS },
  { from: "all", max: 100, windowMs: HOUR_MS },
] as const;

/** Counted likewise. */
export const RESET_MAILS = { max: 5, windowMs: 15 * MINUTE_MS } as const;

export const RESET_CODE = { validMs: LIMITS.resetCodeMinutes * MINUTE_MS, tries: 5 } as const;

export const TOKEN = { idleMs: 90 * DAY_MS, recordUseEveryMs: DAY_MS } as const;

export const KEEP = {
  unattachedPhotoMs: DAY_MS,
  closedAccountMs: DAY_MS,
  /** Of a provider with no job who closed the app without going offline. */
  silentPositionMs: HOUR_MS,
  oldRowVersionsMs: HOUR_MS,
} as const;

export const SWEEP_EVERY_MS = 5 * SECOND_MS;
export const CERTIFICATE_CHECK_EVERY_MS = SECOND_MS;
export const RECEIVE_REQUEST_MS = 2 * MINUTE_MS;
export const DATABASE_WAIT_MS = 5 * SECOND_MS;
/** Then an order is sent without its ETA. */
export const ETA_WAIT_MS = 500;
/** Then they are refused, well before a phone would take the server for unreachable. */
export const ROAD_TIMES_WAIT_MS = 3 * SECOND_MS;
export const SMTP_WAIT_MS = 10 * SECOND_MS;
export const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;

/** Room for a city's phones to reconnect at once, if the system allows as much. Node's own is 511. */
export const WAITING_CONNECTIONS = 4096;
