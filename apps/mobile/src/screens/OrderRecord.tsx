/** One order from History, to read only. */
import { View } from "react-native";
import { DriverCard } from "../components/customer/DriverCard";
import { MapPreview } from "../components/map/MapPreview";
import { OrderFacts, QuotedText } from "../components/OrderFacts";
import { PartyRow } from "../components/PartyRow";
import { StatusBadge } from "../components/StatusBadge";
import type { ScreenProps } from "../navigation/routes";
import { useRoute } from "../state/useRoute";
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
  const { order, side } = route.params;
  const { pickup, dropoff, rating, cancelledBy } = order;
  const { path } = useRoute(pickup, dropoff);

  return (
    <Page
      testID="order-record-screen"
      title={side === "customer" ? "Your order" : "Your job"}
      onBack={navigation.goBack}
    >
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
    </Page>
  );
}
