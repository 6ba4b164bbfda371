import type { ReactNode } from "react";
import { useShown } from "./opening";

/** Mounts its children after the screen's first frame, with `meanwhile` in their place until then. */
export function OnceShown({ meanwhile, children }: { meanwhile?: ReactNode; children: ReactNode }) {
  return useShown() ? children : meanwhile;
}
