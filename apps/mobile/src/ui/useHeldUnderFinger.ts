import { useMemo, useState } from "react";
import { useSteady } from "./useSteady";

/** Long enough to lift a finger after scrolling and put it down on a row. */
const GRACE_MS = 1500;

/** Keeps `value` as it was while its view is touched or scrolled, and for a moment after. */
export function useHeldUnderFinger<T>(value: T) {
  const [down, setDown] = useState(false);
  const [activity, setActivity] = useState(0);
  const holding = useSteady(activity, GRACE_MS) !== activity || down;

  const [shown, setShown] = useState(value);
  if (!holding && shown !== value) setShown(value);

  const handlers = useMemo(() => {
    const stir = () => setActivity((count) => count + 1);
    const press = () => setDown(true);
    const lift = () => {
      setDown(false);
      stir();
    };
    return {
      // Phones report touches; a browser reports pointers, its mouse included.
      touch: {
        onTouchStart: press,
        onTouchEnd: lift,
        onTouchCancel: lift,
        onPointerDown: press,
        onPointerUp: lift,
        onPointerLeave: lift,
      },
      scroll: { onScroll: stir, scrollEventThrottle: 500 },
    };
  }, []);

  return { shown, ...handlers };
}
