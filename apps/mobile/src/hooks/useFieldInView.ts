import { createContext, useCallback, useEffect, useRef } from "react";
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from "react-native";

/** Room for the field's error or help. */
const BELOW_INPUT = 48;
const MARGIN = 8;

type ScrollIntoView = (view: Pick<View, "measureInWindow"> | null, roomBelow?: number) => void;

/** Scrolls the page just far enough to show one of its views. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** For a ScrollView of fields. Keeps the focused one in view once the keyboard has shortened it. */
export function useFieldInView() {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  const scrollIntoView = useCallback<ScrollIntoView>((view, roomBelow = MARGIN) => {
    ref.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
      view?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
        const hiddenBelow = viewTop + viewHeight + roomBelow - (top + height);
        const by = hiddenBelow > 0 ? hiddenBelow : Math.min(viewTop - MARGIN - top, 0);
        if (height > 0 && by !== 0) ref.current?.scrollTo({ y: scrolled.current + by });
      }),
    );
  }, []);

  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput(), BELOW_INPUT),
    );
    return () => shown.remove();
  }, [scrollIntoView]);

  const onScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) => {
    scrolled.current = nativeEvent.contentOffset.y;
  };
  return { scrollIntoView, scrollViewProps: { ref, onScroll, scrollEventThrottle: 16 } };
}
