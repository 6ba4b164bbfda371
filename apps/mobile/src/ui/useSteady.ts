import { useEffect, useState } from "react";

/** `value`, once it has stayed the same for `delayMs`; until then the one before, or `initial`. */
export function useSteady<T>(value: T, delayMs: number, initial: T = value): T {
  const [steady, setSteady] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSteady(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return steady;
}
