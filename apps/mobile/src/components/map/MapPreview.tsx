import { View } from "react-native";
import { TripMap, type TripMapProps } from "./TripMap";

/** A map set into a page. It takes no touches, so that the page scrolls over it. */
export function MapPreview({ height, ...map }: TripMapProps & { height: number }) {
  return (
    <View
      className="overflow-hidden rounded-xl border border-divider"
      style={{ height, pointerEvents: "none" }}
    >
      <TripMap {...map} />
    </View>
  );
}
