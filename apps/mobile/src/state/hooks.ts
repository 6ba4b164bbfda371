import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { toFailure, type CallFailure } from "./failures";
import type { RootState } from "./reducer";
import type { AppStore } from "./store";

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** A part of the state as it was when the component mounted. Later changes render nothing. */
export const useSelectorOnce = <T>(select: (state: RootState) => T) =>
  useAppSelector(select, () => true);

/** The server's time, refreshed every `intervalMs`. Keep it in small components. */
export function useNow(intervalMs: number): number {
  const skew = useAppSelector((state) => Math.round(state.connection.clockSkewMs / 1000) * 1000);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now + skew;
}

/** Runs one piece of work at a time, and keeps its spinner and its failure for the screen. */
export function useAsyncAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<CallFailure | null>(null);

  function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    work(...args)
      .catch((error: unknown) => setFailure(toFailure(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, failure };
}
