/**
 * For screens that can be preloaded, and so can be mounted long before they open. Opening gives such
 * a screen a new `navigation`, so a large one keeps its content in a memoised component.
 */
import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useDeferredValue, useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useStore } from "react-redux";
import type { RootState } from "../state/reducer";

export const OpenedContext = createContext(true);
/** Follows `OpenedContext` a render behind. */
export const ShownContext = createContext(true);

/** False for as long as the screen is only preloaded. */
export const useOpened = () => use(OpenedContext);

/** True from the render after the screen's first frame, for work that a tap shouldn't wait for. */
export const useShown = () => useDeferredValue(use(ShownContext), false);

/** Open, and under no other screen. */
export function useInFront() {
  const opened = useOpened();
  return useIsFocused() && opened;
}

/** A part of the state as it was when the screen opened. Later changes render nothing. */
export function useOnOpening<T>(select: (state: RootState) => T): T {
  const store = useStore<RootState>();
  const opened = useOpened();
  const read = () => ({ value: select(store.getState()) });
  const [kept, keep] = useState(() => (opened ? read() : null));
  if (opened && !kept) keep(read());
  return (kept ?? read()).value;
}

/** For a field that starts with the focus. `autoFocus` acts only as it mounts. */
export function useFocusOnOpening() {
  const opened = useOpened();
  const [autoFocus] = useState(opened);
  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (opened && !autoFocus) field.current?.focus();
  }, [opened, autoFocus]);
  return { field, autoFocus };
}
