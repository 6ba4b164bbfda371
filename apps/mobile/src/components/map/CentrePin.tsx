import clsx from "clsx";
import { View } from "react-native";
import type { TripEnd } from "../../state/slices/drafts";
import { floating } from "../../theme";

/** Stands over a map, with its tip on the map's centre. */
export function CentrePin({ end }: { end: TripEnd }) {
  return (
    <View
      className="absolute inset-x-0 top-0 h-1/2 items-center justify-end"
      style={{ pointerEvents: "none" }}
    >
      <View
        style={floating}
        className={clsx(
          "size-8 rounded-full border-[5px] border-white",
          end === "pickup" ? "bg-success" : "bg-primary",
        )}
      />
      <View className="h-5 w-0.5 bg-black" />
    </View>
  );
}
