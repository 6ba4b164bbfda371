import type { OpenOrder } from "@ride-cargo/core";
import { memo } from "react";
import { View } from "react-native";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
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
        <View className="size-10 items-center justify-center rounded-full bg-fill">
          <Icon icon={KIND_ICONS[order.kind]} />
        </View>
        <View className="min-w-24 flex-1">
          <Text look="lead">{kindAndLoad(order)}</Text>
          <Text
            look={order.scheduledAt ? "label" : "caption"}
            color={order.scheduledAt ? "warningText" : "muted"}
          >
            {when} · {minutes(order.durationMin)} drive
          </Text>
        </View>
        <View className="ml-auto items-end">
          <Text look="price">{fare(order)}</Text>
          <Text look="caption" color="muted">
            {farePerKm(order)}
          </Text>
        </View>
      </View>
      <Stops brief pickup={order.pickup} dropoff={order.dropoff} notes={notes} />
    </PressableCard>
  );
});
