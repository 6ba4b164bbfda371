/** Work that runs for as long as the state calls for it, so that no screen owns a timer. */
import { reportFault } from "../../services/faults";
import type { RootState } from "../reducer";
import { selectOffline, selectSignedIn } from "../selectors";
import type { AppStore, AppThunk } from "../store";

type Stop = () => void;

export interface Rhythm {
  /** Runs while this is truthy, and starts afresh whenever it changes. */
  when(state: RootState): string | boolean | null | undefined;
  start: AppThunk<Stop>;
}

/** Beats at once and then on a fixed interval, without waiting for a beat that hangs. */
export const every =
  (intervalMs: number, beat: AppThunk<Promise<unknown>>): AppThunk<Stop> =>
  (dispatch) => {
    const run = () => void dispatch(beat).catch(reportFault);
    const timer = setInterval(run, intervalMs);
    run();
    return () => clearInterval(timer);
  };

export const canCall = (state: RootState) => selectSignedIn(state) && !selectOffline(state);
export const canPoll = (state: RootState) => canCall(state) && state.connection.inFront;

export function conduct(store: AppStore, rhythms: Rhythm[]): Stop {
  const playing = new Map<Rhythm, { key: string | true; stop: Stop }>();
  let ended = false;
  let due = false;

  function adjust() {
    due = false;
    for (const rhythm of rhythms) {
      const key = (!ended && rhythm.when(store.getState())) || undefined;
      if (key === playing.get(rhythm)?.key) continue;
      playing.get(rhythm)?.stop();
      playing.delete(rhythm);
      if (key) playing.set(rhythm, { key, stop: store.dispatch(rhythm.start) });
    }
  }

  // Deferred, because starting a rhythm dispatches, which would land back here half-way through.
  const unsubscribe = store.subscribe(() => {
    if (!due) queueMicrotask(adjust);
    due = true;
  });
  due = true;
  queueMicrotask(adjust);

  return () => {
    ended = true;
    unsubscribe();
    adjust();
  };
}
