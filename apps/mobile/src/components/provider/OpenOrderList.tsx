import type { OpenOrder } from "@ride-cargo/core";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";
import type { ScrollViewProps } from "react-native";
import type { ProviderStatus } from "../../state/selectors";
import { NoOrders } from "./NoOrders";
import { OpenOrderCard } from "./OpenOrderCard";

interface Props extends Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle"> {
  orders: OpenOrder[] | undefined;
  status: ProviderStatus;
  /** The list starts from its top again when this changes. */
  choice: string;
  onOpen(order: OpenOrder): void;
}

// The list would otherwise scroll to keep its first row in place, hiding a new order above it.
const FROM_THE_TOP = { disabled: true };

export function OpenOrderList({ orders, status, choice, onOpen, ...scroll }: Props) {
  const list = useRef<FlashListRef<OpenOrder>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0 }), [choice]);
  const renderCard: ListRenderItem<OpenOrder> = useCallback(
    ({ item }) => <OpenOrderCard order={item} onPress={onOpen} />,
    [onOpen],
  );

  return (
    <FlashList
      {...scroll}
      ref={list}
      tabIndex={0}
      testID="open-orders"
      data={orders}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListEmptyComponent={<NoOrders status={status} answered={orders !== undefined} />}
    />
  );
}
