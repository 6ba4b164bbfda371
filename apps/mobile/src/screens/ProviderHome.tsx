/** Provider mode between jobs: the online switch, and the same open orders as pins and as a list. */
import type { OpenOrder } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Hint } from "../components/Hint";
import { LocationBanner } from "../components/LocationBanner";
import { HALF, MapWithSheet, PEEK } from "../components/map/MapWithSheet";
import { ModeSwitch } from "../components/ModeSwitch";
import { StatusCapsule } from "../components/provider/StatusCapsule";
import { OnlineSwitch } from "../components/provider/OnlineSwitch";
import { ListingControls } from "../components/provider/ListingControls";
import { NoOrders } from "../components/provider/NoOrders";
import { OpenOrderCard } from "../components/provider/OpenOrderCard";
import { useAppSelector } from "../state/hooks";
import { selectPointInRegion } from "../state/selectors";
import { useFrozenWhileTouched } from "../hooks/useFrozenWhileTouched";

/** More would zoom the map out until the nearest pins cover each other. */
const PINS_KEPT_IN_VIEW = 5;
/** The list's default on a phone. In a browser it is twice this. */
const DRAW_DISTANCE = 250;
// The list would otherwise scroll to keep its first row in place, hiding a new order above it.
const FROM_THE_TOP = { disabled: true };

export function ProviderHome() {
  const navigation = useNavigation();
  const online = useAppSelector((state) => state.availability.online);
  const filtered = useAppSelector((state) => state.availability.kind !== "all");
  const choice = useAppSelector((state) => state.openOrders.listing?.choice);
  const me = useAppSelector(selectPointInRegion);
  const { unchanged, touch, scroll } = useFrozenWhileTouched();
  const orders = useAppSelector((state) => state.openOrders.listing?.orders, unchanged);

  // A filter can be the reason for an empty list, so its controls stay in reach.
  const worthShowing = online && (Boolean(orders?.length) || filtered);
  const [sheet, setSheet] = useState({ rest: worthShowing ? HALF : PEEK, worthShowing });
  if (sheet.worthShowing !== worthShowing) {
    setSheet({
      worthShowing,
      rest: worthShowing ? Math.max(sheet.rest, HALF) : online ? sheet.rest : PEEK,
    });
  }

  const list = useRef<FlashListRef<OpenOrder>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [choice]);

  const open = useCallback(
    (offer: OpenOrder) => navigation.navigate("OrderOffer", { offer }),
    [navigation],
  );
  const renderCard: ListRenderItem<OpenOrder> = useCallback(
    ({ item }) => <OpenOrderCard order={item} onPress={open} />,
    [open],
  );

  return (
    <MapWithSheet
      testID="provider-home-screen"
      map={{
        focus: [me, ...(orders ?? []).slice(0, PINS_KEPT_IN_VIEW).map(({ pickup }) => pickup)],
        moving: me,
        offers: orders,
        onOffer: open,
      }}
      above={
        <>
          <ModeSwitch overMap />
          <StatusCapsule online={online} />
        </>
      }
      head={
        <View className="gap-3">
          <OnlineSwitch count={orders?.length} />
          <LocationBanner situation={online ? "online" : "offline"} />
          <Hint id={!online ? "go-online" : orders?.length ? "pick-order" : "await-orders"} />
        </View>
      }
      list={{ rest: sheet.rest, onRest: (rest) => setSheet((held) => ({ ...held, rest })) }}
    >
      {worthShowing && <ListingControls />}
      <View className="flex-1" {...touch}>
        <FlashList
          {...scroll}
          ref={list}
          tabIndex={0}
          testID="open-orders"
          data={orders}
          keyExtractor={({ id }) => id}
          renderItem={renderCard}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FROM_THE_TOP}
          ListEmptyComponent={<NoOrders answered={orders !== undefined} />}
        />
      </View>
    </MapWithSheet>
  );
}
