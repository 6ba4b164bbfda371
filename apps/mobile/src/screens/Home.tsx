/** Customer mode: choose the two ends and the kind of trip. */
import { sameSpotProblem } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { JobReminder } from "../components/customer/JobReminder";
import { KindChoice } from "../components/customer/KindChoice";
import { StopField } from "../components/customer/StopField";
import { UnmappedNumber } from "../components/customer/UnmappedNumber";
import { FailureBanner } from "../components/FailureBanner";
import { Hint } from "../components/Hint";
import { LocationBanner } from "../components/LocationBanner";
import { MapWithSheet } from "../components/map/MapWithSheet";
import { TripMap } from "../components/map/TripMap";
import { ModeSwitch } from "../components/ModeSwitch";
import { useAppSelector } from "../state/hooks";
import { selectPointInRegion } from "../state/selectors";
import { useNamedPoint, useNamedStop } from "../state/useNamedPoint";
import { useRoute } from "../state/useRoute";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function Home() {
  const navigation = useNavigation();
  const draft = useAppSelector((state) => state.drafts.trip);
  const chosenPickup = useNamedStop(draft.pickup);
  const dropoff = useNamedStop(draft.dropoff);
  const me = useAppSelector(selectPointInRegion);
  const here = useNamedPoint(chosenPickup ? null : me);
  const pickup = chosenPickup ?? here.place;
  const unnamed = !chosenPickup && here.naming && !here.named;

  const sameSpot = pickup && dropoff && sameSpotProblem(pickup, dropoff);
  const { path, failure, retry } = useRoute(sameSpot ? null : pickup, dropoff);
  const ready = pickup && dropoff && !unnamed && !sameSpot && failure?.code !== "no_route";
  const trip = ready ? { kind: draft.kind, pickup, dropoff } : null;

  return (
    <MapWithSheet
      fitted
      testID="home-screen"
      map={
        <TripMap
          subject={`${chosenPickup?.label}:${dropoff?.label}`}
          focus={[pickup ?? me, dropoff, ...(path ?? [])]}
          pickup={chosenPickup}
          dropoff={dropoff}
          moving={me}
          path={path}
        />
      }
      above={<ModeSwitch overMap />}
      head={
        <Text look="section" role="heading">
          Where to?
        </Text>
      }
      footer={
        <Button
          label="Continue"
          disabled={!trip}
          onPress={() => trip && navigation.navigate("OrderDetails", trip)}
        />
      }
    >
      <JobReminder />
      <LocationBanner situation="ordering" />
      <StopField end="pickup" label={unnamed ? "Your position" : pickup?.label} />
      <UnmappedNumber end="pickup" />
      <StopField end="dropoff" label={dropoff?.label} />
      <UnmappedNumber end="dropoff" />
      {sameSpot && <Banner tint="bad" text={sameSpot} />}
      <FailureBanner failure={failure} onRetry={retry} />
      <KindChoice />
      <Hint id={!pickup ? "choose-pickup" : !dropoff ? "choose-dropoff" : "choose-kind"} />
    </MapWithSheet>
  );
}
