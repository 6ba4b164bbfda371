import { View } from "react-native";
import { Text } from "../../ui/Text";
import type { Covered } from "./canvasProps";

export function NoMap({ reason, covered }: { reason: string; covered: Covered }) {
  return (
    <View
      testID="no-map"
      className="absolute inset-0 items-center justify-center bg-fill px-14"
      style={{ paddingTop: covered.top, paddingBottom: covered.bottom }}
    >
      <Text look="strong">The map can’t be shown</Text>
      <Text look="caption" color="mutedOnFill" className="text-center">
        {reason} Search and lists still work.
      </Text>
    </View>
  );
}
