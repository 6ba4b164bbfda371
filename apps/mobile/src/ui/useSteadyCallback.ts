import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for good, which calls the newest `callback`, so that a memoised child stays put. */
export function useSteadyCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
