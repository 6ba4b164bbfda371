/** Orders and jobs, newest first, a page at a time. */
import type { Order, Role } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { FailureBanner } from "../components/FailureBanner";
import { HistoryCard } from "../components/HistoryCard";
import { api } from "../state/api";
import { isCallFailure } from "../state/failures";
import { useAppSelector } from "../state/hooks";
import { selectMe } from "../state/selectors";
import { EmptyNotice } from "../ui/EmptyNotice";
import { HistoryIcon } from "../ui/icons";
import { Page } from "../ui/Page";
import { Segments } from "../ui/Segments";
import { Spinner } from "../ui/Spinner";

const FILTERS = [
  { value: "all", label: "All" },
  { value: "customer", label: "Ordered" },
  { value: "provider", label: "Driven" },
] as const;

const NOTHING_YET = {
  all: "Trips that you order or drive appear here.",
  customer: "Rides and deliveries that you order appear here.",
  provider: "Jobs that you accept appear here.",
} as const;

export function History() {
  const [filter, setFilter] = useState<Role | "all">("all");
  return (
    <Page fixed testID="history-screen" title="History">
      <View className="px-4 pb-3 pt-1">
        <Segments label="Show" segments={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <Trips filter={filter} />
    </Page>
  );
}

function Trips({ filter }: { filter: Role | "all" }) {
  const navigation = useNavigation();
  const myId = useAppSelector((state) => selectMe(state)?.id);
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    api.useHistoryInfiniteQuery(filter);
  const orders = useMemo(() => currentData?.pages.flatMap(({ items }) => items), [currentData]);
  const failure = !isFetching && isCallFailure(error) ? error : null;
  const open = useCallback(
    (order: Order, side: Role) => navigation.navigate("OrderRecord", { order, side }),
    [navigation],
  );

  return (
    <>
      {failure && (
        <View className="px-4 pb-3">
          <FailureBanner failure={failure} onRetry={() => void refetch()} />
        </View>
      )}
      <FlashList
        key={filter}
        tabIndex={0}
        testID="history-list"
        data={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <HistoryCard
            order={item}
            side={item.customerId === myId ? "customer" : "provider"}
            onPress={open}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        ListEmptyComponent={
          orders && (
            <EmptyNotice icon={HistoryIcon} title="No trips yet" text={NOTHING_YET[filter]} />
          )
        }
        ListFooterComponent={<ListEnd loading={isFetching} />}
      />
    </>
  );
}

function ListEnd({ loading }: { loading: boolean }) {
  return (
    <View className="h-12 justify-center">{loading && <Spinner label="Loading trips" />}</View>
  );
}
