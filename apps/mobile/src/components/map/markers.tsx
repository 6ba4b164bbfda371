import type { OpenOrder, Point } from "@ride-cargo/core";
import clsx from "clsx";
import { memo } from "react";
import { View } from "react-native";
import { floating } from "../../theme";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { fare, kindAndLoad } from "../../wording/orders";
import { KIND_ICONS } from "../kinds";
import { MapMarker } from "./MapCanvas";
import { useGlide } from "./useGlide";

const STOPS = {
  pickup: { label: "Pickup", fill: "bg-success" },
  dropoff: { label: "Drop-off", fill: "bg-primary" },
} as const;

const Disc = ({ fill }: { fill: string }) => (
  <View style={floating} className={clsx("size-[22px] rounded-full border-4 border-white", fill)} />
);

export function StopMarker({ end, point }: { end: keyof typeof STOPS; point: Point }) {
  return (
    <MapMarker point={point} label={STOPS[end].label} layer={2} testID={`marker-${end}`}>
      <View className="p-2">
        <Disc fill={STOPS[end].fill} />
      </View>
    </MapMarker>
  );
}

export function MovingMarker({ point, label }: { point: Point; label: string }) {
  return (
    <MapMarker point={useGlide(point)} label={label} layer={3} testID="marker-moving">
      <View className="size-11 items-center justify-center rounded-full bg-info/20">
        <Disc fill="bg-info" />
      </View>
    </MapMarker>
  );
}

export const OrderPin = memo(function OrderPin({
  order,
  onPress,
}: {
  order: OpenOrder;
  onPress(order: OpenOrder): void;
}) {
  return (
    <MapMarker
      point={order.pickup}
      label={`${kindAndLoad(order)}, ${fare(order)}`}
      layer={1}
      onPress={() => onPress(order)}
      testID="order-pin"
    >
      <View className="p-[7px]">
        <View
          style={floating}
          className="flex-row items-center gap-1 rounded-full border-2 border-white bg-black px-2 py-1"
        >
          <Icon icon={KIND_ICONS[order.kind]} size={13} color="white" />
          <Text look="label" color="white" numberOfLines={1}>
            {fare(order)}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});
