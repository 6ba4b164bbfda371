import type { OpenOrder } from "@ride-cargo/core";
import { memo } from "react";
import { useAppSelector } from "../../state/hooks";
import { selectPointInRegion, type Booking } from "../../state/selectors";
import { OrderPins } from "../map/OrderPins";
import { TripMap } from "../map/TripMap";

interface Props {
  orders: OpenOrder[] | undefined;
  /** Names the cluster that `orders` were picked as, which then fills the view. */
  cluster: string | undefined;
  booking: Booking | null;
  onOrder(order: OpenOrder): void;
  onCluster(orders: OpenOrder[]): void;
}

/** More would zoom the map out until the nearest pins merge. */
const PINS_KEPT_IN_VIEW = 5;

export const OpenOrdersMap = memo(function OpenOrdersMap({
  orders,
  cluster,
  booking,
  ...pins
}: Props) {
  const me = useAppSelector(selectPointInRegion);
  const pickups = orders?.map(({ pickup }) => pickup) ?? [];
  return (
    <TripMap
      subject={cluster}
      focus={cluster ? pickups : [me, booking?.pickup, ...pickups.slice(0, PINS_KEPT_IN_VIEW)]}
      moving={me}
      pickup={booking?.pickup}
    >
      {orders && <OrderPins orders={orders} {...pins} />}
    </TripMap>
  );
});
