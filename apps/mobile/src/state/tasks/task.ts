/** Work that runs for as long as the state calls for it, so that no screen owns a timer. */
import type { UnknownAction } from "@reduxjs/toolkit";
import { reportFault } from "../../services/faults";
import type { RootState } from "../reducer";
import { selectOffline, selectSignedIn } from "../selectors";
import type { AppStore, AppThunk } from "../store";

type Stop = () => void;

export interface Task {
  /** Runs while this is truthy, and starts afresh whenever it changes. */
  when(state: RootState): string | boolean | null | undefined;
  start: AppThunk<Stop>;
}

/** Runs `work` at once and then on a fixed interval, without waiting for a run that hangs. */
export const every =
  (intervalMs: number, work: AppThunk<Promise<unknown>>): AppThunk<Stop> =>
  (dispatch) => {
    const run = () => void dispatch(work).catch(reportFault);
    const timer = setInterval(run, intervalMs);
    run();
    return () => clearInterval(timer);
  };

/** Dispatches `action` once the task has run for `delayMs` without starting afresh. */
export const after =
  (delayMs: number, action: UnknownAction): AppThunk<Stop> =>
  (dispatch) => {
    const timer = setTimeout(() => dispatch(action), delayMs);
    return () => clearTimeout(timer);
  };

export const canCall = (state: RootState) => selectSignedIn(state) && !selectOffline(state);
export const canPoll = (state: RootState) => canCall(state) && state.connection.isForeground;

export function runTasks(store: AppStore, tasks: Task[]): Stop {
  const running = new Map<Task, { key: string | true; stop: Stop }>();
  let ended = false;
  let due = false;

  function adjust() {
    due = false;
    for (const task of tasks) {
      const key = (!ended && task.when(store.getState())) || undefined;
      if (key === running.get(task)?.key) continue;
      running.get(task)?.stop();
      running.delete(task);
      if (key) running.set(task, { key, stop: store.dispatch(task.start) });
    }
  }

  // Deferred, because starting a task dispatches, which would land back here half-way through.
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
