import type { ReactNode } from "react";
import { View } from "react-native";
import { Txt } from "./Txt";
import { useSpoken } from "./useSpoken";

export interface FieldNotes {
  label: string;
  help?: string;
  error?: string;
}

/** A control with its label above, and its error or help below. */
export function Labelled({ label, help, error, children }: FieldNotes & { children: ReactNode }) {
  useSpoken(error);
  return (
    <View className="gap-1.5">
      <Txt look="label">{label}</Txt>
      {children}
      {error ? (
        <Txt look="caption" color="actionDeep" role="alert">
          {error}
        </Txt>
      ) : help ? (
        <Txt look="caption" color="stone">
          {help}
        </Txt>
      ) : null}
    </View>
  );
}
