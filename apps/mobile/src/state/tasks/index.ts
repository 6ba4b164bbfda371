import { selectActiveJob } from "../selectors";
import { foregroundChanged } from "../slices/connection";
import { modeChosen } from "../slices/session";
import type { AppStore } from "../store";
import { accountTasks } from "./account";
import { openOrderTasks } from "./openOrders";
import { connectionTasks } from "./connection";
import { guidanceTasks } from "./guidance";
import { presenceTasks } from "./presence";
import { roadTimeTasks } from "./roadTimes";
import { runTasks } from "./task";
import { tripTasks } from "./trips";

/** Sets a freshly opened store going. Returns the function that stops it. */
export function startTasks(store: AppStore) {
  store.dispatch(foregroundChanged(true));
  if (selectActiveJob(store.getState())) store.dispatch(modeChosen("provider"));
  return runTasks(store, [
    ...connectionTasks,
    ...accountTasks,
    ...tripTasks,
    ...presenceTasks,
    ...openOrderTasks,
    ...roadTimeTasks,
    ...guidanceTasks,
  ]);
}
