/** Provider mode between jobs: the online switch, and open orders as pins and as a list, or a booking. */
import type { OpenOrder } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { Hint } from "../components/Hint";
import { LocationBanner } from "../components/LocationBanner";
import { HALF, MapWithSheet, PEEK } from "../components/map/MapWithSheet";
import { ModeSwitch } from "../components/ModeSwitch";
import { BookingCard } from "../components/provider/BookingCard";
import { ListingControls } from "../components/provider/ListingControls";
import { OnlineSwitch } from "../components/provider/OnlineSwitch";
import { OpenOrderList } from "../components/provider/OpenOrderList";
import { OpenOrdersMap } from "../components/provider/OpenOrdersMap";
import { StatusCapsule } from "../components/provider/StatusCapsule";
import { useFrozenWhileTouched } from "../hooks/useFrozenWhileTouched";
import { useAppSelector } from "../state/hooks";
import {
  selectBooking,
  selectLooking,
  selectOpenOrders,
  selectProviderStatus,
} from "../state/selectors";
import { Banner } from "../ui/Banner";
import { MapPinIcon } from "../ui/icons";
import { counted } from "../wording/quantities";

export function ProviderHome() {
  const navigation = useNavigation();
  const status = useAppSelector(selectProviderStatus);
  const looking = useAppSelector(selectLooking);
  const booking = useAppSelector(selectBooking);
  const filtered = useAppSelector((state) => state.availability.filter !== "all");
  const choice = useAppSelector((state) => state.openOrders.listing?.choice);
  const { unchanged, touch, scroll } = useFrozenWhileTouched();
  const orders = useAppSelector(selectOpenOrders, unchanged);

  // A filter can be the reason for an empty list, so its controls stay in reach.
  const hasContent = booking !== null || (looking && (Boolean(orders?.length) || filtered));
  const [rest, setRest] = useState(hasContent ? HALF : PEEK);
  const [hadContent, setHadContent] = useState(hasContent);
  if (hadContent !== hasContent) {
    setHadContent(hasContent);
    setRest(hasContent ? Math.max(rest, HALF) : looking ? rest : PEEK);
  }

  // A tap on a count narrows the map and the list to its orders, so that even those at one address can be told apart.
  const [clusterIds, setClusterIds] = useState<string[]>();
  const inCluster = useMemo(
    () => clusterIds && orders?.filter(({ id }) => clusterIds.includes(id)),
    [orders, clusterIds],
  );
  if (clusterIds && !inCluster?.length) setClusterIds(undefined);
  const cluster = clusterIds?.join();
  const openCluster = useCallback((members: OpenOrder[]) => {
    setClusterIds(members.map(({ id }) => id));
    setRest(HALF);
  }, []);
  const openOffer = useCallback(
    (offer: OpenOrder) => navigation.navigate("OrderOffer", { offer }),
    [navigation],
  );

  return (
    <MapWithSheet
      testID="provider-home-screen"
      map={
        <OpenOrdersMap
          orders={inCluster ?? orders}
          cluster={cluster}
          booking={booking}
          onOrder={openOffer}
          onCluster={openCluster}
        />
      }
      above={
        <>
          <ModeSwitch overMap />
          <StatusCapsule status={status} />
        </>
      }
      head={
        <View className="gap-3">
          <OnlineSwitch status={status} count={orders?.length} />
          <LocationBanner situation={booking ? "booked" : looking ? "online" : "offline"} />
          {status === "offline" && <Hint id="go-online" />}
          {status === "online" && <Hint id={orders?.length ? "pick-order" : "await-orders"} />}
        </View>
      }
      list={{ rest, onRest: setRest }}
    >
      {booking ? (
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-4">
          <BookingCard booking={booking} />
        </ScrollView>
      ) : (
        <>
          {inCluster ? (
            <View className="px-4 pb-3">
              <Banner
                tint="neutral"
                icon={MapPinIcon}
                text={`${counted(inCluster.length, "order")} here`}
                action={{ label: "Show all", onPress: () => setClusterIds(undefined) }}
              />
            </View>
          ) : (
            hasContent && <ListingControls />
          )}
          <View className="flex-1" {...touch}>
            <OpenOrderList
              {...scroll}
              orders={inCluster ?? orders}
              status={status}
              choice={`${choice} ${cluster}`}
              onOpen={openOffer}
            />
          </View>
        </>
      )}
    </MapWithSheet>
  );
}
