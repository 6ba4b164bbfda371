import { MINUTE_MS, REFUSALS, type RefusalBody, type RefusalCode } from "@ride-cargo/core";

interface Particulars {
  message?: string;
  status?: number;
  fields?: Record<string, string>;
  accountDeleted?: true;
  /** How long to wait before trying again. */
  retryAfterMs?: number;
  cause?: unknown;
}

/** A "no" in the contract's terms. Any layer may throw one; the error handler sends it. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;
  readonly retryAfterMs: number | undefined;

  constructor(code: "rate_limited", particulars: Particulars & { retryAfterMs: number });
  constructor(code: Exclude<RefusalCode, "rate_limited">, particulars?: Particulars);
  constructor(code: RefusalCode, particulars: Particulars = {}) {
    const { message, status, fields, accountDeleted, retryAfterMs, cause } = particulars;
    const [usualStatus, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    this.status = status ?? usualStatus;
    this.body = { code, message: this.message, fields, accountDeleted };
    this.retryAfterMs = retryAfterMs;
  }
}

export const invalidField = (field: string, message: string) =>
  new Refusal("invalid", { message, fields: { [field]: message } });

export const noSuchOrder = () => new Refusal("not_found", { message: "There is no such order" });

export const noVehicle = () =>
  new Refusal("forbidden", { message: "Add a vehicle in your profile to offer transport" });

export const emailTaken = () =>
  new Refusal("email_taken", { fields: { email: REFUSALS.email_taken[1] } });

export function tooManyTries(retryAfterMs: number, advice = "Too many tries. Try again") {
  const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
  const message = `${advice} in ${minutes > 1 ? `${minutes} minutes` : "a minute"}`;
  return new Refusal("rate_limited", { message, retryAfterMs });
}

export const accountBlocked = (supportContact: string | null) =>
  new Refusal("forbidden", {
    message: `This account is blocked. Contact ${supportContact ?? "the service's operator"}`,
  });
