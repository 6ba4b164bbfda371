import type { ReactNode } from "react";

/** A phone's navigators keep a covered screen as it was, so it needs no wrapper. */
export const screenLayout = undefined;

/** One of several screens that take turns in one place. A browser keeps the others ready. */
export function Turn({ taken, children }: { taken: boolean; children: ReactNode }) {
  return taken && children;
}
