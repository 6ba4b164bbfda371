// A thread's copy of the open list. A bundle takes this file as an entry point.
import type { Changes } from "./listing";
import { Listings, type Poll } from "./listings";

export interface Task {
  /** Names what the copy must hold for `changes` to apply. Null for a list that starts empty. */
  before: string | null;
  changes: Changes;
  /** Names what it then holds. */
  after: string;
  polls: readonly Poll[];
}

let listings = new Listings();
let held: string | null = null;

/** Null if the copy holds something else, as in a thread that has been replaced. */
export function answerPolls({ before, changes, after, polls }: Task) {
  if (before === null) listings = new Listings();
  else if (before !== held) return null;
  listings.apply(changes);
  held = after;
  return polls.map((poll) => listings.answer(poll));
}
