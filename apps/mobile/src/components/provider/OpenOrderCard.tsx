import type { OpenOrder } from "@ride-cargo/core";
import { memo } from "react";
import { View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import { selectRoadTime } from "../../state/selectors";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { fare, farePerHour, farePerKm, kindAndLoad } from "../../wording/orders";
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
  const toPickup = useAppSelector((state) => selectRoadTime(state, order));
  const when = pickupTime(order.scheduledAt);
  const notes = {
    pickup: toPickup
      ? `${minutes(toPickup.durationMin)} · ${distance(toPickup.distanceKm)}`
      : toPickup === null
        ? "No way there"
        : `${distance(order.pickupDistanceKm)} direct`,
    dropoff: `${minutes(order.durationMin)} · ${distance(order.distanceKm)}`,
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
            {when}
          </Text>
        </View>
        <View className="ml-auto items-end">
          <Text look="price">{fare(order)}</Text>
          <Text look="caption" color="muted">
            {toPickup ? farePerHour(order, toPickup.durationMin) : farePerKm(order)}
          </Text>
        </View>
      </View>
      <Stops brief pickup={order.pickup} dropoff={order.dropoff} notes={notes} />
    </PressableCard>
  );
});
