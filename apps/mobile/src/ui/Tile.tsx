import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { TINTS, type Tint } from "./tints";

/** Side by side, or one under the other when a figure needs the width. */
export function TileRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

interface Props {
  label: string;
  value: string;
  tint?: Tint;
  testID?: string;
}

/** A figure to be read at a glance. */
export function Tile({ label, value, tint = "neutral", testID }: Props) {
  const { fill, color } = TINTS[tint];
  return (
    <View className={clsx("min-w-[47%] shrink grow rounded-xl px-3 py-2", fill)}>
      <Text look="overline" color={color}>
        {label}
      </Text>
      <Text look="section" testID={testID}>
        {value}
      </Text>
    </View>
  );
}
