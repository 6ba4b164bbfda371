import { View } from "react-native";
import { Txt } from "../../ui/Txt";
import type { Covered } from "./canvasProps";

export function NoMap({ reason, covered }: { reason: string; covered: Covered }) {
  return (
    <View
      testID="no-map"
      className="absolute inset-0 items-center justify-center bg-mist px-14"
      style={{ paddingTop: covered.top, paddingBottom: covered.bottom }}
    >
      <Txt look="strong">The map can’t be shown</Txt>
      <Txt look="caption" color="graphite" className="text-center">
        {reason} Search and lists still work.
      </Txt>
    </View>
  );
}
