/** The browser's stack. The library's hides screens with `display: none`: see `Scene.web.tsx`. */
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";
import { screenLayout } from "./Scene";

interface Entry {
  key: string;
  name: string;
  element: ReactNode;
}

/** A screen that has left is hidden at once, and taken apart once the one under it shows. */
function Screens({ entries, names }: { entries: Entry[]; names: string[] }) {
  const leaving = useDeferredValue(entries).filter(
    // Signing out removes the names too, and those screens can't render without an account.
    ({ key, name }) => names.includes(name) && !entries.some((entry) => entry.key === key),
  );
  // In a fixed order, because a screen that moves in the page loses its layout.
  return [...entries, ...leaving]
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ element }) => element);
}

function Navigator({ children }: { children: ReactNode }) {
  const { state, descriptors, describe, render } = useNavigationBuilder(StackRouter, {
    children,
    screenLayout,
  });
  const entries = [...state.routes, ...state.preloadedRoutes].map((route) => ({
    key: route.key,
    name: route.name,
    element: (descriptors[route.key] ?? describe(route, true)).render(),
  }));
  return render(<Screens entries={entries} names={state.routeNames} />);
}

export const Stack: unknown = createNavigatorFactory(Navigator)();
