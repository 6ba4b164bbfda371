import { View } from "react-native";
import { Text } from "./Text";

/** A label and its value on one line, or nothing when there is no value. */
export function Fact({
  label,
  value,
  testID,
}: {
  label: string;
  value: string | null;
  testID?: string;
}) {
  if (!value) return null;
  return (
    <View className="flex-row justify-between gap-4">
      <Text color="muted" className="max-w-[50%]">
        {label}
      </Text>
      <Text look="strong" className="flex-1 text-right" testID={testID}>
        {value}
      </Text>
    </View>
  );
}
