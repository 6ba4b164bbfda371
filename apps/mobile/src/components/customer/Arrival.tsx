import { isStale, SECOND_MS, type Order } from "@ride-cargo/core";
import { View } from "react-native";
import { useNow } from "../../state/hooks";
import { Text } from "../../ui/Text";
import { minutes } from "../../wording/quantities";
import { ago, stopwatch } from "../../wording/times";

/** Judged by the phone's clock too, so that an ETA also goes stale while no poll gets through. */
function figuresOf({ status, arrivedAt, tracking }: Order, now: number) {
  const seenAt = tracking && Date.parse(tracking.updatedAt);
  const stale = seenAt !== null && (tracking?.stale || isStale(seenAt, now));
  const etaMin = stale ? null : tracking?.etaMin;
  return [
    status === "arrived" &&
      arrivedAt && {
        id: "waiting-timer",
        label: "Waiting",
        value: stopwatch(now - Date.parse(arrivedAt)),
      },
    stale && { id: "last-seen", label: "Last seen", value: ago(now - seenAt) },
    typeof etaMin === "number" && { id: "eta", label: "ETA", value: minutes(etaMin) },
  ].filter((figure) => typeof figure === "object" && figure !== null);
}

/** How long until the driver is there, how long they have waited, or how old their position is. */
export function Arrival({ order }: { order: Order }) {
  const figures = figuresOf(order, useNow(SECOND_MS));
  return (
    <View className="ml-auto max-w-full flex-row flex-wrap justify-end gap-x-4">
      {figures.map(({ id, label, value }) => (
        <View key={id} testID={id} className="items-end">
          <Text look="overline" color={id === "last-seen" ? "warningText" : "muted"}>
            {label}
          </Text>
          <Text look={id === "last-seen" ? "lead" : "price"}>{value}</Text>
        </View>
      ))}
    </View>
  );
}
