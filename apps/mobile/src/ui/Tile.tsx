import { View } from "react-native";
import { Txt } from "./Txt";

/** A figure to be read at a glance. */
export function Tile({ label, value, testID }: { label: string; value: string; testID?: string }) {
  return (
    <View className="flex-1 rounded-xl bg-mist px-3 py-2">
      <Txt look="overline" color="graphite">
        {label}
      </Txt>
      <Txt look="section" testID={testID}>
        {value}
      </Txt>
    </View>
  );
}
