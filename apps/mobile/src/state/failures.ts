import type { CallFailure } from "../services/apiClient";
import { reportFault } from "../services/faults";

export { isPassing, type CallFailure } from "../services/apiClient";

export const isCallFailure = (error: unknown): error is CallFailure =>
  typeof error === "object" && error !== null && "httpStatus" in error;

const UNEXPECTED: CallFailure = {
  httpStatus: null,
  code: "internal",
  message: "Something went wrong. Try again",
  fields: {},
};

/** Whatever a command threw, in a form fit to show. */
export function toFailure(error: unknown): CallFailure {
  if (isCallFailure(error)) return error;
  reportFault(error);
  return UNEXPECTED;
}
