export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export const toTimestamp = (time: number) => new Date(time).toISOString();

export const toTimestampOrNull = (time: number | null) =>
  time === null ? null : toTimestamp(time);
