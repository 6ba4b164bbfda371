import { isInFuture, isStale, SECOND_MS, waitingSince, type Order } from "@ride-cargo/core";
import { View } from "react-native";
import { useNow } from "../../state/hooks";
import { Text } from "../../ui/Text";
import { minutes } from "../../wording/quantities";
import { ago, clockTime, stopwatch } from "../../wording/times";

/** Judged by the phone's clock too, so that an ETA also goes stale while no poll gets through. */
function figuresOf({ status, arrivedAt, scheduledAt, tracking }: Order, now: number) {
  const seenAt = tracking && Date.parse(tracking.updatedAt);
  const stale = seenAt !== null && (tracking?.stale || isStale(seenAt, now));
  const etaMin = stale ? null : tracking?.etaMin;
  const bookedFor = scheduledAt === null ? null : Date.parse(scheduledAt);
  const early = bookedFor !== null && now < bookedFor;
  return [
    status === "arrived" &&
      arrivedAt &&
      (early
        ? { id: "booked-for", label: "Booked for", value: clockTime(bookedFor) }
        : {
            id: "waiting-timer",
            label: "Waiting",
            value: stopwatch(now - waitingSince(Date.parse(arrivedAt), bookedFor)),
          }),
    stale && {
      id: "last-seen",
      label: "Last seen",
      value: isInFuture(seenAt, now) ? "A while ago" : ago(Math.max(now - seenAt, 0)),
    },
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
          <Text look={id === "last-seen" ? "lead" : "section"}>{value}</Text>
        </View>
      ))}
    </View>
  );
}
