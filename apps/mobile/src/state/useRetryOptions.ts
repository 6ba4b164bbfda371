import { TIMING } from "@ride-cargo/core";
import { isCallFailure, isRetryable } from "./failures";
import { useAppSelector } from "./hooks";
import { selectOffline } from "./selectors";

/** Options that have a query repeated for as long as it fails in a way that can pass. */
export function useRetryOptions(error: unknown) {
  const offline = useAppSelector(selectOffline);
  const retrying = !offline && isCallFailure(error) && isRetryable(error);
  return { pollingInterval: retrying ? TIMING.pollMs : 0, skipPollingIfUnfocused: true };
}
