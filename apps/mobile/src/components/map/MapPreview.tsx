import { View } from "react-native";
import { useSteady } from "../../ui/useSteady";
import { TripMap, type TripMapProps } from "./TripMap";

/** A map set into a page. It takes no touches, so that the page scrolls over it. */
export function MapPreview({ height, ...map }: TripMapProps & { height: number }) {
  // A page fills in a deferred render, within which React would not defer the map again.
  const pageFilled = useSteady(true, 0, false);
  return (
    <View
      className="overflow-hidden rounded-xl border border-line"
      style={{ height, pointerEvents: "none" }}
    >
      {pageFilled && <TripMap {...map} />}
    </View>
  );
}
