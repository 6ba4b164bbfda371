import { View } from "react-native";
import { Txt } from "./Txt";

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
      <Txt color="stone" className="max-w-[50%]">
        {label}
      </Txt>
      <Txt look="strong" className="flex-1 text-right" testID={testID}>
        {value}
      </Txt>
    </View>
  );
}
