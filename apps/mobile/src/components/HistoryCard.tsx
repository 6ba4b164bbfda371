import type { Order, Role } from "@ride-cargo/core";
import { memo } from "react";
import { View } from "react-native";
import { PressableCard, Divider } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ChevronRightIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { fare, kindAndLoad, STATUS_NAMES } from "../wording/orders";
import { dateAndTime } from "../wording/times";
import { StatusBadge } from "./StatusBadge";
import { Stops } from "./Stops";

const ROLE_NAMES = { customer: "As customer", provider: "As driver" } as const;

interface Props {
  order: Order;
  side: Role;
  onPress(order: Order, side: Role): void;
}

export const HistoryCard = memo(function HistoryCard({ order, side, onPress }: Props) {
  const date = dateAndTime(order.scheduledAt ?? order.createdAt);
  const spoken = [
    STATUS_NAMES[order.status],
    date,
    order.pickup?.label,
    order.dropoff?.label,
    fare(order),
    ROLE_NAMES[side],
  ];
  return (
    <PressableCard
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => onPress(order, side)}
      testID="history-order"
      className="mx-4 mb-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusBadge status={order.status} />
        <Text look="caption" color="muted">
          {date}
        </Text>
      </View>
      <Stops brief pickup={order.pickup} dropoff={order.dropoff} />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-w-28 flex-1">
          <Text look="caption" color="muted">
            {ROLE_NAMES[side]} · {kindAndLoad(order)}
          </Text>
        </View>
        <Text look="section">{fare(order)}</Text>
        <Icon icon={ChevronRightIcon} size={18} color="muted" />
      </View>
    </PressableCard>
  );
});
