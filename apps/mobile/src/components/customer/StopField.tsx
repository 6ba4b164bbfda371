import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Pressable, View } from "react-native";
import type { TripEnd } from "../../state/slices/drafts";
import { Icon } from "../../ui/Icon";
import { SearchIcon } from "../../ui/icons";
import { Text } from "../../ui/Text";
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
      className="min-h-14 flex-row items-center gap-3 rounded-xl border border-divider px-3.5 py-2 active:bg-fill"
    >
      <StopDot end={end} />
      <View className="flex-1">
        <Text look="overline" color="muted">
          {END_NAMES[end]}
        </Text>
        <Text look={label ? "strong" : "body"} color={label ? "black" : "muted"} numberOfLines={2}>
          {label ?? PROMPTS[end]}
        </Text>
      </View>
      <Icon icon={SearchIcon} size={18} color="muted" />
    </Pressable>
  );
});
