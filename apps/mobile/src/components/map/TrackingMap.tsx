/** The customer's map: the trip, and the driver on the road to the next stop. */
import {
  isStale,
  legTarget,
  SECOND_MS,
  type PreparedRoute,
  type RoutedOrder,
  type Tracking,
} from "@ride-cargo/core";
import { useNow } from "../../state/hooks";
import { useDriverRoute } from "../../state/useDriverRoute";
import { useRoute } from "../../state/useRoute";
import { VehicleMarker } from "./markers";
import { RouteLines } from "./RouteLines";
import { TripMap } from "./TripMap";
import { useDriveAlong } from "./useDriveAlong";

export function TrackingMap({ order }: { order: RoutedOrder }) {
  const { status, pickup, dropoff, tracking } = order;
  const trip = useRoute(pickup, dropoff, order.scheduledAt).path;
  const route = useDriverRoute(order);
  const end = legTarget(status) ?? "pickup";

  return (
    <TripMap
      subject={status}
      focus={
        tracking
          ? [tracking, order[end], ...(route?.path ?? [])]
          : [pickup, dropoff, ...(trip ?? [])]
      }
      pickup={pickup}
      dropoff={dropoff}
      path={route && end === "dropoff" ? undefined : trip}
    >
      {tracking && (
        <Driver
          key={order.providerId}
          tracking={tracking}
          route={route}
          toPickup={end === "pickup"}
        />
      )}
    </TripMap>
  );
}

interface DriverProps {
  tracking: Tracking;
  route: PreparedRoute | null;
  toPickup: boolean;
}

function Driver({ tracking, route, toPickup }: DriverProps) {
  // By the phone's clock too, as no poll may be getting through.
  const stale = isStale(Date.parse(tracking.updatedAt), useNow(SECOND_MS)) || tracking.stale;
  const { point, heading, segment } = useDriveAlong(tracking, route);
  return (
    <>
      {route && (
        <RouteLines
          path={route.path}
          point={segment === undefined ? null : point}
          segment={segment ?? 0}
          tint={toPickup ? "approach" : "trip"}
        />
      )}
      <VehicleMarker point={point} heading={heading} stale={stale} />
    </>
  );
}
