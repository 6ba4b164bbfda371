import { miniSerializeError } from "@reduxjs/toolkit";
import { UNREACHABLE, type CallFailure } from "../services/apiClient";
import { reportFault } from "../services/faults";

export { isRetryable, type CallFailure } from "../services/apiClient";

export const isCallFailure = (error: unknown): error is CallFailure =>
  typeof error === "object" && error !== null && "httpStatus" in error;

/** Why a query failed, unless it is being tried again. */
export const failureOf = ({ isFetching, error }: { isFetching: boolean; error?: unknown }) =>
  !isFetching && isCallFailure(error) ? error : null;

/** A write that got no answer may have taken effect, and `message` says so. */
export const ifUnanswered = (failure: CallFailure, message: string): CallFailure =>
  failure.code === "unreachable" ? { ...failure, message } : failure;

const UNEXPECTED: CallFailure = {
  httpStatus: null,
  code: "internal",
  message: "Something went wrong. Try again",
  fields: {},
};

/** Whatever a thunk threw, in a form fit to show. */
export function toFailure(error: unknown): CallFailure {
  if (isCallFailure(error)) return error;
  // RTK Query drops the calls under way when a session ends.
  if (miniSerializeError(error).name === "AbortError") return UNREACHABLE;
  reportFault(error);
  return UNEXPECTED;
}
