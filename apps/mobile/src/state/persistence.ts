/** Which state outlives the app. Changing its shape needs a new format in `savedData`. */
import { shallowEqual } from "react-redux";
import { reportFault } from "../services/faults";
import type { SavedData } from "../services/savedData";
import type { RootState } from "./reducer";

const pickSaved = ({ phone, session, trips, duty, drafts, notices }: RootState) => ({
  phone,
  session,
  trips,
  duty,
  drafts,
  notices,
});

export type SavedState = ReturnType<typeof pickSaved>;

export async function loadState(saved: SavedData<SavedState>): Promise<SavedState | undefined> {
  const state = await saved.load();
  return state ? { ...state, notices: state.notices.filter(({ lasting }) => lasting) } : undefined;
}

/** Saves what has changed, if anything has; resolves once it is on disk. */
export function createSaver(saved: SavedData<SavedState>) {
  let last: SavedState | undefined;
  let written: Promise<void> = Promise.resolve();
  return (state: RootState) => {
    const next = pickSaved(state);
    if (!shallowEqual(next, last)) {
      last = next;
      written = saved.save(next).catch(reportFault);
    }
    return written;
  };
}
