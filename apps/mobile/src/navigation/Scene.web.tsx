/**
 * Keeps a screen that is out of sight laid out, while the browser neither draws, focuses nor reads
 * it. Under `display: none` a list would measure its rows as 0 high and render them all, and
 * showing the screen would lay it out anew.
 */
import { useIsFocused } from "@react-navigation/native";
import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from "react";
import { OpenedContext, ShownContext } from "./opening";

// An older browser would let the keyboard reach a hidden Accept. Its own way restyles every element.
const HIDDEN: CSSProperties = CSS.supports("content-visibility", "hidden")
  ? { contentVisibility: "hidden" }
  : { visibility: "hidden" };

interface Props {
  inSight: boolean;
  opened: boolean;
  children: ReactNode;
}

function Layer({ inSight, opened, children }: Props) {
  // Until it opens, a screen renders in the background, where a tap can interrupt it.
  const prepared = useDeferredValue(children, opened ? children : null);
  const shown = useDeferredValue(opened);

  const box = useRef<HTMLDivElement>(null);
  const early = !shown && prepared;
  useEffect(() => {
    // Measuring has the browser lay it out now, and not when it opens.
    if (early) box.current?.firstElementChild?.getBoundingClientRect();
  }, [early]);

  return (
    <div
      ref={box}
      aria-hidden={!inSight}
      // The tabs turn pointer events off above it, which would restyle all that inherits them.
      className="pointer-events-auto absolute inset-0 flex flex-col bg-paper"
      style={{ contain: "strict", ...(!inSight && { ...HIDDEN, zIndex: -1 }) }}
    >
      <OpenedContext value={opened}>
        <ShownContext value={shown}>{opened ? children : prepared}</ShownContext>
      </OpenedContext>
    </div>
  );
}

function Scene({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [opened, setOpened] = useState(focused);
  if (focused && !opened) setOpened(true);
  return (
    <Layer inSight={focused} opened={opened}>
      {children}
    </Layer>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;

export function Turn({ taken, children }: { taken: boolean; children: ReactNode }) {
  return (
    <Layer inSight={taken} opened={taken}>
      {children}
    </Layer>
  );
}
