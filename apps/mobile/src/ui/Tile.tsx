import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

/** Side by side, or one under the other when a figure needs the width. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** A figure to be read at a glance. */
export function Tile({ label, value, testID }: { label: string; value: string; testID?: string }) {
  return (
    <View className="min-w-[47%] shrink grow rounded-xl bg-fill px-3 py-2">
      <Text look="overline" color="mutedOnFill">
        {label}
      </Text>
      <Text look="section" testID={testID}>
        {value}
      </Text>
    </View>
  );
}
