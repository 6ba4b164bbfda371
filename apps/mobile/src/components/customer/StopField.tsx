import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Pressable, View } from "react-native";
import type { TripEnd } from "../../state/slices/drafts";
import { Glyph } from "../../ui/Glyph";
import { SearchIcon } from "../../ui/icons";
import { Txt } from "../../ui/Txt";
import { END_NAMES } from "../../wording/orders";
import { StopDot } from "../Stops";

const PROMPTS = { pickup: "Choose a pickup", dropoff: "Choose a destination" } as const;

/** From or To, as a row that opens the search. */
export const StopField = memo(function StopField({
  end,
  label,
}: {
  end: TripEnd;
  label: string | undefined;
}) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${END_NAMES[end]}: ${label ?? PROMPTS[end]}`}
      testID={`${end}-field`}
      onPress={() => navigation.navigate("PlaceSearch", { end })}
      className="min-h-14 flex-row items-center gap-3 rounded-xl border border-line px-3.5 py-2 active:bg-mist"
    >
      <StopDot end={end} />
      <View className="flex-1">
        <Txt look="overline" color="stone">
          {END_NAMES[end]}
        </Txt>
        <Txt look={label ? "strong" : "body"} color={label ? "coal" : "stone"} numberOfLines={2}>
          {label ?? PROMPTS[end]}
        </Txt>
      </View>
      <Glyph icon={SearchIcon} size={18} color="stone" />
    </Pressable>
  );
});
