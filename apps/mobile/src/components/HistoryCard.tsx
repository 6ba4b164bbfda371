import type { Order, Role } from "@ride-cargo/core";
import { memo } from "react";
import { View } from "react-native";
import { PressableCard, Rule } from "../ui/Card";
import { Glyph } from "../ui/Glyph";
import { ChevronRightIcon } from "../ui/icons";
import { Txt } from "../ui/Txt";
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
        <Txt look="caption" color="stone">
          {date}
        </Txt>
      </View>
      <Stops brief pickup={order.pickup} dropoff={order.dropoff} />
      <Rule />
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-w-28 flex-1">
          <Txt look="caption" color="stone">
            {ROLE_NAMES[side]} · {kindAndLoad(order)}
          </Txt>
        </View>
        <Txt look="section">{fare(order)}</Txt>
        <Glyph icon={ChevronRightIcon} size={18} color="stone" />
      </View>
    </PressableCard>
  );
});
