/** Everything about an open order, with the way to its pickup, and Accept. */
import type { OpenOrder } from "@ride-cargo/core";
import { FailureBanner } from "../components/FailureBanner";
import { Hint } from "../components/Hint";
import { MapPreview } from "../components/map/MapPreview";
import { OrderFacts } from "../components/OrderFacts";
import { AcceptButton } from "../components/provider/AcceptButton";
import { TimeLeftTile } from "../components/Timers";
import type { ScreenProps } from "../navigation/routes";
import { useAppSelector, useSelectorOnce } from "../state/hooks";
import { selectMe, selectPoint } from "../state/selectors";
import { useOffer } from "../state/useOffer";
import { useVehicleRoute } from "../state/useVehicleRoute";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Fact } from "../ui/Fact";
import { CalendarClockIcon } from "../ui/icons";
import { Page } from "../ui/Page";
import { Tile, TileRow } from "../ui/Tile";
import { fare, farePerHour, farePerKm, tripLength } from "../wording/orders";
import { distance } from "../wording/quantities";
import { dayAndTime } from "../wording/times";

export function OrderOffer({ navigation, route }: ScreenProps<"OrderOffer">) {
  const { offer } = route.params;
  // A notice can put another order in this one's place.
  return <Offer key={offer.id} offer={offer} onBack={navigation.goBack} />;
}

function Offer({ offer, onBack }: { offer: OpenOrder; onBack(): void }) {
  const { pickup, dropoff, scheduledAt } = offer;
  // Where the driver was on opening: a moving start would ask for a new route with every fix.
  const me = useSelectorOnce(selectPoint);
  const approach = useVehicleRoute(me, pickup, scheduledAt);
  const trip = useVehicleRoute(pickup, dropoff, scheduledAt);
  const noWay = trip.refusal ?? approach.refusal;
  // An order is priced on a car's route, so only a larger vehicle has to wait to learn whether it gets through.
  const isCar = useAppSelector((state) => selectMe(state)?.vehicle?.type === "car");
  const checking = !isCar && (trip.isLoading || approach.isLoading);
  const { expiresAt, gone, accept, busy, failure } = useOffer(offer);

  return (
    <Page
      testID="order-offer-screen"
      title={offer.kind === "cargo" ? "Cargo order" : "Passenger order"}
      onBack={onBack}
      footer={
        <>
          {gone ? (
            <Banner tint="bad" text={gone} testID="offer-gone" />
          ) : (
            <>
              {noWay && <Banner tint="bad" text={noWay} testID="no-way" />}
              {!noWay && !isCar && (trip.failed || approach.failed) && (
                <Banner
                  tint="caution"
                  text="It isn't known yet whether your vehicle can get through. Checking again…"
                />
              )}
              <FailureBanner failure={failure} />
              <AcceptButton busy={busy} disabled={checking} onPress={accept} />
            </>
          )}
          <Button kind="outline" label="Back" onPress={onBack} />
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
              : `${distance(offer.pickupDistanceKm)} direct`
          }
          testID="to-pickup"
        />
        {approach.route && (
          <Fact
            label="With the drive there"
            value={farePerHour(offer, approach.route.durationMin)}
          />
        )}
        <Fact label="Rate" value={farePerKm(offer)} />
      </OrderFacts>
    </Page>
  );
}
