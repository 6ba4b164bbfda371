import { pino, type DestinationStream, type Logger } from "pino";

export type Log = Logger;

/** Leaves out the message and details, where databases and mail servers quote users' data. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Always log an error with words of our own: without them, pino uses the error's message. */
export const createLog = (destination: DestinationStream = process.stdout): Log =>
  pino({ serializers: { err: describeError }, base: { pid: process.pid } }, destination);
