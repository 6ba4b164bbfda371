import { bookingStart, MINUTE_MS, straightLineKm } from "@ride-cargo/core";
import { View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import { selectPointInRegion, type Booking } from "../../state/selectors";
import { useVehicleRoute } from "../../state/useVehicleRoute";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { fare, kindAndLoad } from "../../wording/orders";
import { minutes } from "../../wording/quantities";
import { clockTime, dayAndTime } from "../../wording/times";
import { CallButton } from "../CallButton";
import { CancelJob } from "../job/CancelJob";
import { StepRetryNote } from "../job/StepRetryNote";
import { OrderFacts } from "../OrderFacts";
import { PartyRow } from "../PartyRow";

/** To park and find the customer. */
const SPARE_MIN = 5;
const MOVED_KM = 0.5;

/** A booking that waits: its time, when to set off, and all that was ordered. */
export function BookingCard({ booking }: { booking: Booking }) {
  const { customer, scheduledAt } = booking;
  const me = useAppSelector(selectPointInRegion, (a, b) =>
    a && b ? straightLineKm(a, b) < MOVED_KM : a === b,
  );
  const { route, refusal } = useVehicleRoute(me, booking.pickup, scheduledAt);
  const pickupAt = Date.parse(scheduledAt);

  return (
    <>
      <Card testID="booking-card">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text look="section">{dayAndTime(scheduledAt)}</Text>
          <Text look="section">{fare(booking)}</Text>
        </View>
        <Text look="strong" testID="set-off">
          {me && route
            ? `Set off by ${clockTime(pickupAt - (route.durationMin + SPARE_MIN) * MINUTE_MS)}. It is ${minutes(route.durationMin)} from here.`
            : "When to set off isn't known yet."}
        </Text>
        {refusal && <Banner tint="bad" text={refusal} />}
        <Text look="caption" color="muted">
          The job opens at {clockTime(bookingStart(pickupAt))}, so have the app open by then. Until
          then your position isn’t shared.
        </Text>
      </Card>
      {customer && <PartyRow party={customer} detail={kindAndLoad(booking)} />}
      <OrderFacts order={booking} />
      {customer?.phone && <CallButton phone={customer.phone} />}
      <CancelJob job={booking} />
      <StepRetryNote />
    </>
  );
}
