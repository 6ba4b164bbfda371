import clsx from "clsx";
import { View } from "react-native";
import { TINTS, type Tint } from "./tints";
import { Text } from "./Text";

export function Badge({ tint, label, testID }: { tint: Tint; label: string; testID?: string }) {
  const { fill, dot, color } = TINTS[tint];
  return (
    <View
      testID={testID}
      className={clsx("flex-row items-center gap-1.5 rounded-full px-2.5 py-1", fill)}
    >
      <View className={clsx("size-1.5 rounded-full", dot)} />
      <Text look="label" color={color}>
        {label}
      </Text>
    </View>
  );
}
