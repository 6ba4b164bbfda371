import type { OpenOrder } from "@ride-cargo/core";
import { memo } from "react";
import { View } from "react-native";
import { PressableCard } from "../../ui/Card";
import { Glyph } from "../../ui/Glyph";
import { Txt } from "../../ui/Txt";
import { fare, farePerKm, kindAndLoad } from "../../wording/orders";
import { distance, minutes } from "../../wording/quantities";
import { pickupTime } from "../../wording/times";
import { KIND_ICONS } from "../kinds";
import { Stops } from "../Stops";

/** Enough to decide on without opening the offer. */
export const OpenOrderCard = memo(function OpenOrderCard({
  order,
  onPress,
}: {
  order: OpenOrder;
  onPress(order: OpenOrder): void;
}) {
  const when = pickupTime(order.scheduledAt);
  const notes = {
    pickup: `${distance(order.pickupDistanceKm)} away`,
    dropoff: `${distance(order.distanceKm)} trip`,
  };
  const spoken = [
    kindAndLoad(order),
    fare(order),
    when,
    `from ${order.pickup.label}`,
    notes.pickup,
    `to ${order.dropoff.label}`,
    notes.dropoff,
  ];
  return (
    <PressableCard
      label={spoken.join(", ")}
      onPress={() => onPress(order)}
      testID="open-order"
      className="mx-4 mb-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="size-10 items-center justify-center rounded-full bg-mist">
          <Glyph icon={KIND_ICONS[order.kind]} />
        </View>
        <View className="min-w-24 flex-1">
          <Txt look="lead">{kindAndLoad(order)}</Txt>
          <Txt
            look={order.scheduledAt ? "label" : "caption"}
            color={order.scheduledAt ? "cautionDeep" : "stone"}
          >
            {when} · {minutes(order.durationMin)} drive
          </Txt>
        </View>
        <View className="ml-auto items-end">
          <Txt look="price">{fare(order)}</Txt>
          <Txt look="caption" color="stone">
            {farePerKm(order)}
          </Txt>
        </View>
      </View>
      <Stops brief pickup={order.pickup} dropoff={order.dropoff} notes={notes} />
    </PressableCard>
  );
});
