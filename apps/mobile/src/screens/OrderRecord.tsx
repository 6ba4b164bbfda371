/** One order from History, as it stands now. Its customer can rate it or order it again. */
import { isActive, isRouted } from "@ride-cargo/core";
import { View } from "react-native";
import { DriverCard } from "../components/customer/DriverCard";
import { OrderAgain } from "../components/customer/OrderAgain";
import { FailureBanner } from "../components/FailureBanner";
import { MapPreview } from "../components/map/MapPreview";
import { OrderFacts, QuotedText } from "../components/OrderFacts";
import { PartyRow } from "../components/PartyRow";
import { StatusBadge } from "../components/StatusBadge";
import { SupportRow } from "../components/SupportRow";
import type { ScreenProps } from "../navigation/routes";
import { api } from "../state/api";
import { failureOf } from "../state/failures";
import { awaitsRating } from "../state/slices/trips";
import { usePullToRefresh } from "../state/usePullToRefresh";
import { useRoute } from "../state/useRoute";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Fact } from "../ui/Fact";
import { Page } from "../ui/Page";
import { Text } from "../ui/Text";
import { counted } from "../wording/quantities";
import { dateAndTime } from "../wording/times";

const CANCELLERS = {
  customer: "The customer",
  provider: "The driver",
  system: "The service",
} as const;

export function OrderRecord({ navigation, route }: ScreenProps<"OrderRecord">) {
  const { order: listed, side } = route.params;
  const query = api.useOrderRecordQuery({ params: { id: listed.id } });
  const pullToRefresh = usePullToRefresh(query.refetch);
  const order = query.currentData ?? listed;
  const { pickup, dropoff, rating, cancelledBy } = order;
  const { path } = useRoute(pickup, dropoff, order.scheduledAt);

  return (
    <Page
      testID="order-record-screen"
      title={side === "customer" ? "Your order" : "Your job"}
      onBack={navigation.goBack}
      pullToRefresh={pullToRefresh}
      footer={
        side === "customer" &&
        !isActive(order.status) &&
        isRouted(order) && (
          <>
            {awaitsRating(order) && (
              <Button
                kind="outline"
                label="Rate this trip"
                onPress={() => navigation.navigate("RatePastTrip", { order })}
              />
            )}
            <OrderAgain order={order} />
          </>
        )
      }
    >
      <FailureBanner failure={failureOf(query)} onRetry={pullToRefresh.onRefresh} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusBadge status={order.status} />
        <Text look="caption" color="muted">
          Placed {dateAndTime(order.createdAt)}
        </Text>
      </View>
      {pickup && (
        <MapPreview
          height={180}
          focus={[pickup, dropoff, ...(path ?? [])]}
          pickup={pickup}
          dropoff={dropoff}
          path={path}
        />
      )}
      <OrderFacts order={order} />
      {side === "customer" && order.provider && <DriverCard provider={order.provider} />}
      {side === "provider" && order.customer && (
        <Card>
          <PartyRow party={order.customer} detail="Customer" />
        </Card>
      )}
      {order.status === "cancelled" && cancelledBy && (
        <Card>
          <Fact
            label="Cancelled by"
            value={cancelledBy === side ? "You" : CANCELLERS[cancelledBy]}
          />
          <QuotedText label="Reason" text={order.cancelReason} />
        </Card>
      )}
      {rating && (
        <Card>
          <Fact label="Rating" value={counted(rating.stars, "star")} />
          <QuotedText label="Comment" text={rating.comment} />
        </Card>
      )}
      <Card>
        <Fact label="Reference" value={order.reference} testID="order-reference" />
      </Card>
      <SupportRow />
    </Page>
  );
}
