import { useNavigation } from "@react-navigation/native";
import { useAppSelector } from "../../state/hooks";
import type { TripEnd } from "../../state/slices/drafts";
import { Banner } from "../../ui/Banner";

/** Shown under a stop whose house number the map lacks, until the customer has placed its pin. */
export function UnmappedNumber({ end }: { end: TripEnd }) {
  const navigation = useNavigation();
  const stop = useAppSelector((state) => state.drafts.trip[end]);
  if (!stop?.unmappedNumber || stop.pinned) return null;
  return (
    <Banner
      tint="caution"
      text={`Number ${stop.unmappedNumber} isn't on the map, so the pin is on the street.`}
      action={{ label: "Move pin", onPress: () => navigation.navigate("PinPlace", { end }) }}
    />
  );
}
