/** Orders and jobs, newest first, a page at a time. */
import type { Order, Role } from "@ride-cargo/core";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { FailureBanner } from "../components/FailureBanner";
import { HistoryCard } from "../components/HistoryCard";
import { api } from "../state/api";
import { failureOf } from "../state/failures";
import { useAppSelector } from "../state/hooks";
import { selectMe } from "../state/selectors";
import { usePullToRefresh } from "../state/usePullToRefresh";
import { Button } from "../ui/Button";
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
  const query = api.useHistoryInfiniteQuery(filter, { refetchOnMountOrArgChange: true });
  const { currentData, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const pullToRefresh = usePullToRefresh(refetch);
  const orders = useMemo(() => currentData?.pages.flatMap(({ items }) => items), [currentData]);
  const open = useCallback(
    (order: Order, side: Role) => navigation.navigate("OrderRecord", { order, side }),
    [navigation],
  );

  const failure = failureOf(query);
  const retry = isFetchNextPageError ? fetchNextPage : refetch;
  const banner = failure && (
    <View className="px-4 pb-3">
      <FailureBanner failure={failure} onRetry={() => void retry()} />
    </View>
  );

  return (
    <>
      {!isFetchNextPageError && banner}
      <FlashList
        key={filter}
        {...pullToRefresh}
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
        onEndReached={() =>
          hasNextPage && !isFetching && !isFetchNextPageError && void fetchNextPage()
        }
        ListEmptyComponent={
          orders && (
            <EmptyNotice icon={HistoryIcon} title="No trips yet" text={NOTHING_YET[filter]} />
          )
        }
        ListFooterComponent={
          isFetchNextPageError ? (
            banner
          ) : (
            <ListEnd loading={isFetching} onMore={hasNextPage ? fetchNextPage : null} />
          )
        }
      />
    </>
  );
}

/** The button is for an end that was reached during a refresh, which the list doesn't report again. */
function ListEnd({ loading, onMore }: { loading: boolean; onMore: (() => unknown) | null }) {
  return (
    <View className="min-h-12 justify-center">
      {loading ? (
        <Spinner label="Loading trips" />
      ) : (
        onMore && <Button kind="quiet" label="Show older trips" onPress={onMore} />
      )}
    </View>
  );
}
