/** The load, the time and the price, then Place order. */
import { describeOfferBounds } from "@ride-cargo/core";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { FailureBanner } from "../components/FailureBanner";
import { FormPhoto } from "../components/form/FormPhoto";
import { FormSchedule } from "../components/form/FormSchedule";
import { FormSeats } from "../components/form/FormSeats";
import { FormText } from "../components/form/FormText";
import { EMPTY_ORDER_FORM, orderForm, suggestionFor } from "../components/form/orderForm";
import { SubmitButton } from "../components/form/SubmitButton";
import { useDraftForm } from "../components/form/useDraftForm";
import { Hint } from "../components/Hint";
import { MapPreview } from "../components/map/MapPreview";
import { Stops } from "../components/Stops";
import type { ScreenProps } from "../navigation/routes";
import { placeOrder } from "../state/thunks/orders";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectOffline, selectRegion, serverTime } from "../state/selectors";
import { useRoute } from "../state/useRoute";
import { Card, Divider } from "../ui/Card";
import { Fact } from "../ui/Fact";
import { Page } from "../ui/Page";
import { Spinner } from "../ui/Spinner";
import { tripLength } from "../wording/orders";
import { money } from "../wording/quantities";

export function OrderDetails({ navigation, route: { params } }: ScreenProps<"OrderDetails">) {
  const { kind, pickup, dropoff } = params;
  const dispatch = useAppDispatch();
  const currency = useAppSelector((state) => selectRegion(state)?.currency);
  const offline = useAppSelector(selectOffline);
  const { route, path, failure, retry } = useRoute(pickup, dropoff);

  const trip = { kind, pickup, dropoff, route };
  const form = useDraftForm({
    draft: "order",
    schema: orderForm(trip, () => dispatch((_, getState) => serverTime(getState()))),
    defaults: EMPTY_ORDER_FORM,
    send: (order) => dispatch(placeOrder(order)),
  });
  const { control, trigger } = form;

  const suggestion = suggestionFor(trip, useWatch({ control, name: "cargoWeightKg" }));
  useEffect(() => void trigger("offeredPrice"), [trigger, suggestion]);

  return (
    <Page
      testID="order-details-screen"
      title={kind === "cargo" ? "Your delivery" : "Your ride"}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label="Place order" disabled={offline || !route} />}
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
        {!route && !failure && <Spinner label="Finding the route" />}
        {route && <Fact label="Trip" value={tripLength(route)} testID="trip-length" />}
        {suggestion !== undefined && (
          <Fact
            label="Suggested price"
            value={currency ? money(suggestion, currency) : suggestion.toFixed(2)}
            testID="suggested-price"
          />
        )}
      </Card>
      <Hint id="order-details" />
      {kind === "cargo" ? (
        <FormText control={control} name="cargoWeightKg" kind="decimal" label="Weight (kg)" />
      ) : (
        <FormSeats control={control} name="passengers" label="Passengers" />
      )}
      <FormText
        control={control}
        name="offeredPrice"
        kind="decimal"
        label={currency ? `Your price (${currency})` : "Your price"}
        fallback={suggestion?.toFixed(2)}
        help={
          suggestion === undefined ? undefined : `Anything in ${describeOfferBounds(suggestion)}`
        }
      />
      <FormSchedule control={control} name="scheduledAt" />
      {kind === "cargo" && (
        <>
          <FormText
            control={control}
            name="cargoDescription"
            kind="sentences"
            label="What is it? (optional)"
          />
          <FormPhoto
            removable
            control={control}
            name="cargoPhotoUrl"
            draft="order"
            label="Cargo photo (optional)"
          />
        </>
      )}
      <FormText
        control={control}
        name="comment"
        kind="sentences"
        label="Comment (optional)"
        help="Nearby drivers can read this before they accept."
      />
    </Page>
  );
}
