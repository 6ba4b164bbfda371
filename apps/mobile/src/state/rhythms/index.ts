import { selectJob } from "../selectors";
import { modeChosen } from "../slices/session";
import type { AppStore } from "../store";
import { accountRhythms } from "./account";
import { boardRhythms } from "./board";
import { connectionRhythms } from "./connection";
import { legRhythms } from "./leg";
import { presenceRhythms } from "./presence";
import { conduct } from "./rhythm";
import { tripRhythms } from "./trips";

/** Sets a freshly opened store going. Returns the function that stops it. */
export function startRhythms(store: AppStore) {
  if (selectJob(store.getState())) store.dispatch(modeChosen("provider"));
  return conduct(store, [
    ...connectionRhythms,
    ...accountRhythms,
    ...tripRhythms,
    ...presenceRhythms,
    ...boardRhythms,
    ...legRhythms,
  ]);
}
