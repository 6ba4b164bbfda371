import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { useAccessibilityAnnouncement } from "../hooks/useAccessibilityAnnouncement";

export interface FieldNotes {
  label: string;
  help?: string;
  error?: string;
}

/** A control with its label above, and its error or help below. */
export function Labelled({ label, help, error, children }: FieldNotes & { children: ReactNode }) {
  useAccessibilityAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text look="label">{label}</Text>
      {children}
      {error ? (
        <Text look="caption" color="primaryText" role="alert">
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
