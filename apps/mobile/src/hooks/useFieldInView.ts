import { useEffect, useRef } from "react";
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from "react-native";

/** Room for the field's error or help. */
const BELOW_FIELD = 48;

/** Props for a ScrollView that keeps the focused field in view once the keyboard has shortened it. */
export function useFieldInView() {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(0);

  useEffect(() => {
    const shown = Keyboard.addListener("keyboardDidShow", () =>
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
        TextInput.State.currentlyFocusedInput()?.measureInWindow(
          (_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
            const hidden = fieldTop + fieldHeight + BELOW_FIELD - (top + height);
            if (height > 0 && hidden > 0) ref.current?.scrollTo({ y: scrolled.current + hidden });
          },
        ),
      ),
    );
    return () => shown.remove();
  }, []);

  const onScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) => {
    scrolled.current = nativeEvent.contentOffset.y;
  };
  return { ref, onScroll, scrollEventThrottle: 50 };
}
