/** For failures that the app carries on through, and that the user can do nothing about. */
export function reportFault(fault: unknown): undefined {
  console.warn(fault);
}
