import { useEffect, useRef, useState } from "react";

/** Long enough to lift a finger after scrolling and put it down on a row. */
const GRACE_MS = 1500;

/**
 * Keeps a value from the store as it was while its view is touched or scrolled, and for a moment
 * after: `unchanged` is the selector's test of equality. The touch itself renders nothing.
 */
export function useFrozenWhileTouched() {
  const finger = useRef({ down: false, holding: false, withheld: false });
  const grace = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [, setReleases] = useState(0);
  useEffect(() => () => clearTimeout(grace.current), []);

  // New in each render, which has the selector look again.
  function unchanged(shown: unknown, latest: unknown) {
    finger.current.withheld = finger.current.holding && shown !== latest;
    return finger.current.holding || shown === latest;
  }

  function release() {
    finger.current.holding = false;
    if (finger.current.withheld) setReleases((count) => count + 1);
  }

  function noteTouch(down: boolean) {
    finger.current.down = down;
    finger.current.holding = true;
    clearTimeout(grace.current);
    if (!down) grace.current = setTimeout(release, GRACE_MS);
  }

  const press = () => noteTouch(true);
  const lift = () => noteTouch(false);
  return {
    unchanged,
    // Phones report touches; a browser reports pointers, its mouse included.
    touch: {
      onTouchStart: press,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerDown: press,
      onPointerUp: lift,
      onPointerLeave: lift,
    },
    scroll: { onScroll: () => noteTouch(finger.current.down), scrollEventThrottle: 500 },
  };
}
