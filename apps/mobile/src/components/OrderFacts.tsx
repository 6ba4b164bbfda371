import { isActive, type Order } from "@ride-cargo/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider } from "../ui/Card";
import { Fact } from "../ui/Fact";
import { Text } from "../ui/Text";
import { fare, kindAndLoad, tripLength } from "../wording/orders";
import { pickupTime } from "../wording/times";
import { ZoomablePhoto } from "./Photo";
import { Stops } from "./Stops";

export function QuotedText({ label, text }: { label: string; text: string | null | undefined }) {
  if (!text) return null;
  return (
    <View>
      <Text color="muted">{label}</Text>
      <Text>{text}</Text>
    </View>
  );
}

/** Everything that was ordered. `children` are further facts, shown first. */
export function OrderFacts({ order, children }: { order: Order; children?: ReactNode }) {
  const time = order.scheduledAt ?? (isActive(order.status) ? null : order.createdAt);
  return (
    <Card testID="order-facts">
      <Stops pickup={order.pickup} dropoff={order.dropoff} />
      {(order.cargoPhotoUrl || order.cargoDescription) && (
        <View className="flex-row gap-3">
          {order.cargoPhotoUrl && (
            <ZoomablePhoto photo={order.cargoPhotoUrl} label="Cargo photo" size={64} />
          )}
          <View className="flex-1">
            <QuotedText label="Cargo" text={order.cargoDescription} />
          </View>
        </View>
      )}
      <QuotedText label="Comment" text={order.comment} />
      <Divider />
      {children}
      <Fact label="Trip" value={tripLength(order)} />
      <Fact label="Load" value={kindAndLoad(order)} />
      <Fact label="When" value={pickupTime(time)} testID="pickup-time" />
      <Fact label="Price" value={fare(order)} testID="order-price" />
    </Card>
  );
}
