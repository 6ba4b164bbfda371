import type { Place } from "@ride-cargo/core";
import clsx from "clsx";
import { View } from "react-native";
import type { TripEnd } from "../state/slices/drafts";
import { Text } from "../ui/Text";

export function StopDot({ end }: { end: TripEnd }) {
  return (
    <View
      className={clsx("size-2.5 rounded-full", end === "pickup" ? "bg-success" : "bg-primary")}
    />
  );
}

interface Props {
  pickup: Place | null;
  dropoff: Place | null;
  /** Shown at the end of each row. */
  notes?: Record<TripEnd, string>;
  /** For cards, whose detail screen shows the addresses whole. */
  brief?: boolean;
}

/** Pickup above drop-off. */
export function Stops({ notes, brief, ...places }: Props) {
  return (
    <View className="gap-2">
      {(["pickup", "dropoff"] as const).map((end) => (
        <View key={end} className="flex-row items-center gap-2.5">
          <StopDot end={end} />
          <Text
            className="flex-1"
            numberOfLines={brief ? 2 : undefined}
            color={places[end] ? "black" : "muted"}
          >
            {places[end]?.label ?? "Address removed"}
          </Text>
          {notes && (
            <Text look="caption" color="muted" className="max-w-[40%] text-right">
              {notes[end]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
