/** The load, the time and the price, then Place order. */
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { FailureBanner } from "../components/FailureBanner";
import { FormPage } from "../components/form/FormPage";
import { FormPhoto } from "../components/form/FormPhoto";
import { FormPrice } from "../components/form/FormPrice";
import { FormSchedule } from "../components/form/FormSchedule";
import { FormSeats } from "../components/form/FormSeats";
import { FormText } from "../components/form/FormText";
import { OfferMore } from "../components/form/OfferMore";
import { EMPTY_ORDER_FORM, orderForm, quoteFor } from "../components/form/orderForm";
import { OrderSummary } from "../components/form/OrderSummary";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import { MapPreview } from "../components/map/MapPreview";
import { Stops } from "../components/Stops";
import type { ScreenProps } from "../navigation/routes";
import { placeOrder } from "../state/thunks/orders";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import type { RootState } from "../state/reducer";
import { selectRegion, serverTime } from "../state/selectors";
import { useNamedStop } from "../state/useNamedPoint";
import { useRoute } from "../state/useRoute";
import { Card, Divider } from "../ui/Card";
import { Fact } from "../ui/Fact";
import { Spinner } from "../ui/Spinner";
import { tripLength } from "../wording/orders";
import { money } from "../wording/quantities";

/** From the draft, since the form's rules need the route that this decides. */
function selectBookedTime({ drafts }: RootState) {
  const time = drafts.forms.order?.scheduledAt;
  return typeof time === "string" && time ? time : null;
}

export function OrderDetails({ navigation, route: { params } }: ScreenProps<"OrderDetails">) {
  const { kind, expiredOffer } = params;
  const pickup = useNamedStop(params.pickup);
  const dropoff = useNamedStop(params.dropoff);
  const dispatch = useAppDispatch();
  const tariff = useAppSelector(selectRegion);
  const bookedTime = useAppSelector(selectBookedTime);
  const { route, lastRoute, path, failure, retry } = useRoute(pickup, dropoff, bookedTime);

  const trip = { kind, pickup, dropoff, route: lastRoute, tariff };
  const form = useDraftForm({
    draft: "order",
    schema: orderForm(trip, () => dispatch((_, getState) => serverTime(getState()))),
    defaults: EMPTY_ORDER_FORM,
    send: (order) => dispatch(placeOrder(order)),
  });
  const { control, markMistakes } = form;

  const quote = quoteFor(trip, useWatch({ control, name: "cargoWeightKg" }));
  useEffect(markMistakes, [markMistakes, quote?.suggestion]);

  return (
    <FormPage
      testID="order-details-screen"
      title={kind === "cargo" ? "Your delivery" : "Your ride"}
      onBack={navigation.goBack}
      form={form}
      summary={<OrderSummary control={control} kind={kind} quote={quote} />}
      submitLabel="Place order"
      submitDisabled={!route}
    >
      <MapPreview
        height={180}
        focus={[pickup, dropoff, ...(path ?? [])]}
        pickup={pickup}
        dropoff={dropoff}
        path={path}
      />
      <FailureBanner failure={failure} onRetry={retry} />
      <Card>
        <Stops pickup={pickup} dropoff={dropoff} />
        {!failure && <Divider />}
        {!lastRoute && !failure && <Spinner label="Finding the route" />}
        {lastRoute && <Fact label="Trip" value={tripLength(lastRoute)} testID="trip-length" />}
        <Fact
          label="Suggested price"
          value={quote && money(quote.suggestion, quote.tariff.currency)}
          testID="suggested-price"
        />
      </Card>
      {expiredOffer ? (
        <OfferMore control={control} quote={quote} expiredOffer={expiredOffer} />
      ) : (
        <Hint id="order-details" />
      )}
      {kind === "cargo" ? (
        <FormText control={control} name="cargoWeightKg" kind="decimal" label="Weight (kg)" />
      ) : (
        <FormSeats control={control} name="passengers" label="Passengers" />
      )}
      <FormPrice control={control} quote={quote} />
      <FormSchedule control={control} name="scheduledAt" />
      {kind === "cargo" && (
        <>
          <FormText
            control={control}
            name="cargoDescription"
            kind="sentences"
            label="What is it? (optional)"
          />
          <FormPhoto removable form={form} name="cargoPhotoUrl" label="Cargo photo (optional)" />
        </>
      )}
      <FormText
        control={control}
        name="comment"
        kind="sentences"
        label="Comment (optional)"
        help="Nearby drivers can read this before they accept."
      />
    </FormPage>
  );
}
