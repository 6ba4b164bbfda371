/** The customer's order, live: its status in plain words, the driver, and where they are. */
import { isActive, type RoutedOrder } from "@ride-cargo/core";
import { View } from "react-native";
import { Arrival } from "../components/customer/Arrival";
import { CancelOrder } from "../components/customer/CancelOrder";
import { DriverCard } from "../components/customer/DriverCard";
import { JobReminder } from "../components/customer/JobReminder";
import { OrderAgain } from "../components/customer/OrderAgain";
import { Hint } from "../components/Hint";
import { MapWithSheet } from "../components/map/MapWithSheet";
import { TrackingMap } from "../components/map/TrackingMap";
import { ModeSwitch } from "../components/ModeSwitch";
import { OrderFacts } from "../components/OrderFacts";
import { StatusBadge } from "../components/StatusBadge";
import { TimeLeftTile } from "../components/Timers";
import { useAppDispatch } from "../state/hooks";
import { orderClosed } from "../state/slices/trips";
import { Button } from "../ui/Button";
import { Tile, TileRow } from "../ui/Tile";
import { Text } from "../ui/Text";
import { fare } from "../wording/orders";
import { customerNews } from "../wording/statusNews";

export function OrderTracking({ order }: { order: RoutedOrder }) {
  const dispatch = useAppDispatch();
  const { status, provider, tracking, scheduledAt } = order;
  const { title, body } = customerNews(order);
  const booked = status === "accepted" && scheduledAt && !tracking;

  return (
    <MapWithSheet
      testID="order-tracking-screen"
      map={<TrackingMap order={order} />}
      above={<ModeSwitch overMap />}
      head={
        <View className="gap-1">
          <Text look="section" role="heading">
            {title}
          </Text>
          <View className="flex-row items-center gap-2">
            <StatusBadge status={status} />
            <Text look="caption" color="muted" className="flex-1">
              {body}
            </Text>
          </View>
        </View>
      }
    >
      <JobReminder />
      {!isActive(status) && (
        <>
          <OrderAgain order={order} />
          <Button
            kind="quiet"
            label="Back to Home"
            onPress={() => dispatch(orderClosed(order.id))}
          />
        </>
      )}
      {status === "open" && order.expiresAt && (
        <TileRow>
          <Tile label="Your price" value={fare(order)} />
          <TimeLeftTile until={order.expiresAt} />
        </TileRow>
      )}
      {provider && <DriverCard provider={provider} aside={<Arrival order={order} />} />}
      {isActive(status) && <Hint id={booked ? "track-booked" : `track-${status}`} />}
      {isActive(status) && <CancelOrder order={order} />}
      <OrderFacts order={order} />
    </MapWithSheet>
  );
}
