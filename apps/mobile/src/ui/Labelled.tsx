import { use, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { useAccessibilityAnnouncement } from "../hooks/useAccessibilityAnnouncement";
import { ScrollIntoViewContext } from "../hooks/useFieldInView";

export interface FieldNotes {
  label: string;
  help?: string;
  error?: string;
}

/** A control with its label above, and its error or help below. A new error scrolls into view. */
export function Labelled({ label, help, error, children }: FieldNotes & { children: ReactNode }) {
  const field = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useAccessibilityAnnouncement(error);
  return (
    <View ref={field} collapsable={false} className="gap-1.5">
      <Text look="label">{label}</Text>
      {children}
      {error ? (
        <Text
          key={error}
          look="caption"
          color="primaryText"
          role="alert"
          onLayout={() => scrollIntoView?.(field.current)}
        >
          {error}
        </Text>
      ) : help ? (
        <Text look="caption" color="muted">
          {help}
        </Text>
      ) : null}
    </View>
  );
}
