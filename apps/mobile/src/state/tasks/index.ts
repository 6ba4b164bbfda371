import { selectJob } from "../selectors";
import { modeChosen } from "../slices/session";
import type { AppStore } from "../store";
import { accountTasks } from "./account";
import { openOrderTasks } from "./openOrders";
import { connectionTasks } from "./connection";
import { legTasks } from "./leg";
import { presenceTasks } from "./presence";
import { runTasks } from "./task";
import { tripTasks } from "./trips";

/** Sets a freshly opened store going. Returns the function that stops it. */
export function startTasks(store: AppStore) {
  if (selectJob(store.getState())) store.dispatch(modeChosen("provider"));
  return runTasks(store, [
    ...connectionTasks,
    ...accountTasks,
    ...tripTasks,
    ...presenceTasks,
    ...openOrderTasks,
    ...legTasks,
  ]);
}
