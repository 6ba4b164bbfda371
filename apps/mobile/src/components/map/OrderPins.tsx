/** Open orders on the map. Pins that would overlap merge into a count. */
import type { OpenOrder, Point } from "@ride-cargo/core";
import { memo, use, useMemo } from "react";
import { View } from "react-native";
import Supercluster from "supercluster";
import { floating } from "../../theme";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { fare, kindAndLoad } from "../../wording/orders";
import { KIND_ICONS } from "../kinds";
import { ZoomContext } from "./contexts";
import { MapMarker } from "./MapCanvas";

interface Props {
  orders: OpenOrder[];
  onOrder(order: OpenOrder): void;
  onCluster(orders: OpenOrder[]): void;
}

const pinWidth = (order: OpenOrder) => 36 + 7 * fare(order).length;

/** Past any map's, so that orders at one address never come apart into pins that hide each other. */
const MAX_ZOOM = 22;

const indexOf = (orders: OpenOrder[], zoom: number) =>
  new Supercluster<{ order: OpenOrder }, object>({
    // The library knows only whole zooms.
    radius: Math.max(0, ...orders.map(pinWidth)) / 2 ** (zoom % 1),
    maxZoom: MAX_ZOOM,
  }).load(
    orders.map((order) => ({
      type: "Feature",
      properties: { order },
      geometry: { type: "Point", coordinates: [order.pickup.lng, order.pickup.lat] },
    })),
  );

export const OrderPins = memo(function OrderPins({ orders, onOrder, onCluster }: Props) {
  const zoom = use(ZoomContext);
  const index = useMemo(() => indexOf(orders, zoom), [orders, zoom]);
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }) => {
    if ("order" in properties)
      return <OrderPin key={properties.order.id} order={properties.order} onPress={onOrder} />;
    const members = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.order);
    const [lng = 0, lat = 0] = geometry.coordinates;
    return (
      <ClusterPin
        // With the count, as a phone draws a marker's view only as it mounts.
        key={`${members[0]?.id} ${members.length}`}
        point={{ lat, lng }}
        count={members.length}
        onPress={() => onCluster(members)}
      />
    );
  });
});

function ClusterPin({ point, count, onPress }: { point: Point; count: number; onPress(): void }) {
  return (
    <MapMarker
      point={point}
      label={`${count} orders here`}
      layer={4}
      onPress={onPress}
      testID="order-cluster"
    >
      <View className="p-0.5">
        <View
          style={floating}
          className="size-10 items-center justify-center rounded-full border-2 border-white bg-black"
        >
          <Text look="strong" color="white" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
}

const OrderPin = memo(function OrderPin({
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
