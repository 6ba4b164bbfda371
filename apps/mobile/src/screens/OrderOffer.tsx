/** Everything about an open order, with the way to its pickup, and Accept. */
import { FailureBanner } from "../components/FailureBanner";
import { Hint } from "../components/Hint";
import { MapPreview } from "../components/map/MapPreview";
import { OrderFacts } from "../components/OrderFacts";
import { AcceptButton } from "../components/provider/AcceptButton";
import { TimeLeftTile } from "../components/Timers";
import type { ScreenProps } from "../navigation/routes";
import { useSelectorOnce } from "../state/hooks";
import { selectPoint } from "../state/selectors";
import { useOffer } from "../state/useOffer";
import { useRoute } from "../state/useRoute";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Fact } from "../ui/Fact";
import { CalendarClockIcon } from "../ui/icons";
import { Page } from "../ui/Page";
import { Tile, TileRow } from "../ui/Tile";
import { fare, farePerKm, tripLength } from "../wording/orders";
import { distance } from "../wording/quantities";
import { dayAndTime } from "../wording/times";

export function OrderOffer({ navigation, route }: ScreenProps<"OrderOffer">) {
  const { offer } = route.params;
  const { pickup, dropoff, scheduledAt } = offer;
  // Where the driver was on opening: a moving start would ask for a new route with every fix.
  const me = useSelectorOnce(selectPoint);
  const approach = useRoute(me, pickup);
  const trip = useRoute(pickup, dropoff);
  const { expiresAt, gone, accept, busy, failure } = useOffer(offer);

  return (
    <Page
      testID="order-offer-screen"
      title={offer.kind === "cargo" ? "Cargo order" : "Passenger order"}
      onBack={navigation.goBack}
      footer={
        <>
          {gone ? (
            <Banner tint="bad" text={gone} testID="offer-gone" />
          ) : (
            <>
              <FailureBanner failure={failure} />
              <AcceptButton busy={busy} onPress={accept} />
            </>
          )}
          <Button kind="outline" label="Back" onPress={navigation.goBack} />
        </>
      }
    >
      {scheduledAt && !gone && (
        <Banner
          tint="caution"
          icon={CalendarClockIcon}
          text={`Pickup is on ${dayAndTime(scheduledAt)}. You can take no other job until this one is done.`}
        />
      )}
      <MapPreview
        height={200}
        focus={[me, pickup, dropoff, ...(approach.path ?? []), ...(trip.path ?? [])]}
        moving={me}
        pickup={pickup}
        dropoff={dropoff}
        approach={approach.path}
        path={trip.path}
      />
      <TileRow>
        <Tile label="You earn" value={fare(offer)} />
        {!gone && expiresAt && <TimeLeftTile until={expiresAt} />}
      </TileRow>
      {!gone && <Hint id="order-offer" />}
      <OrderFacts order={offer}>
        <Fact
          label="To the pickup"
          value={
            approach.route
              ? tripLength(approach.route)
              : `${distance(offer.pickupDistanceKm)} in a straight line`
          }
          testID="to-pickup"
        />
        <Fact label="Rate" value={farePerKm(offer)} />
      </OrderFacts>
    </Page>
  );
}
