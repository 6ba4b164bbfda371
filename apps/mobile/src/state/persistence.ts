/** Which state outlives the app. Changing or removing a field needs a migration. */
import { shallowEqual } from "react-redux";
import { z } from "zod";
import { reportFault } from "../services/faults";
import type { SavedData } from "../services/savedData";
import { reducer, type RootState } from "./reducer";
import type { Notice } from "./slices/notices";

const pickSaved = ({
  phone,
  session,
  trips,
  availability,
  takings,
  drafts,
  notices,
}: RootState) => ({
  phone,
  session,
  trips,
  availability,
  takings,
  drafts,
  notices,
});

export type SavedState = ReturnType<typeof pickSaved>;

// Only the outline: the document is written whole, and the format's version vouches for the rest.
const part = z.looseObject({});
const outline = z.object({
  phone: part,
  session: part,
  trips: part,
  availability: part,
  drafts: part,
  notices: z.array(part),
});

const UNREADABLE: Notice = {
  topic: "saved-data",
  title: "Sign in again",
  body: "What was saved on this phone couldn't be read. Your account and trips are safe.",
  lasting: false,
};

const UNSAVED: Notice = {
  topic: "saved-data",
  title: "This phone couldn't save",
  body: "Free some storage. Until then, closing the app loses drafts and unsent steps.",
  lasting: false,
};

/** A field that was added after the state was saved starts at its initial value. */
function withAddedFields(saved: SavedState) {
  const { notices, ...initial } = pickSaved(reducer(undefined, { type: "" }));
  const names = Object.keys(initial) as (keyof typeof initial)[];
  const slices = names.map((name) => [name, { ...initial[name], ...saved[name] }]);
  return Object.fromEntries(slices) as typeof initial;
}

/** Starts afresh if the data is unreadable: signing in brings back everything but drafts. */
export async function loadState(saved: SavedData<SavedState>): Promise<Partial<SavedState>> {
  try {
    const found = await saved.load();
    if (found === null) return {};
    outline.parse(found);
    const state = found as SavedState;
    return { ...withAddedFields(state), notices: state.notices.filter(({ lasting }) => lasting) };
  } catch (fault) {
    reportFault(fault);
    return { notices: [UNREADABLE] };
  }
}

/** Saves what has changed or failed to be saved; resolves once the write is over. */
export function createSaver(saved: SavedData<SavedState>, warn: (notice: Notice) => void) {
  let last: SavedState | undefined;
  let written: Promise<void> = Promise.resolve();
  let failing = false;

  function onSaved() {
    failing = false;
  }

  function onFailure(fault: unknown) {
    last = undefined;
    // Once, as the warning itself is a change to save.
    if (failing) return;
    failing = true;
    reportFault(fault);
    warn(UNSAVED);
  }

  return (state: RootState) => {
    const next = pickSaved(state);
    if (!shallowEqual(next, last)) {
      last = next;
      written = saved.save(next).then(onSaved, onFailure);
    }
    return written;
  };
}
