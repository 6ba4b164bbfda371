/** Customer mode: choose the two ends and the kind of trip. */
import { sameSpotProblem } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { JobReminder } from "../components/customer/JobReminder";
import { StopField } from "../components/customer/StopField";
import { FailureBanner } from "../components/FailureBanner";
import { Hint } from "../components/Hint";
import { KIND_SEGMENTS } from "../components/kinds";
import { LocationBanner } from "../components/LocationBanner";
import { MapWithSheet } from "../components/map/MapWithSheet";
import { ModeSwitch } from "../components/ModeSwitch";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectPointInRegion } from "../state/selectors";
import { tripEdited } from "../state/slices/drafts";
import { useNamedPoint } from "../state/useNamedPoint";
import { useRoute } from "../state/useRoute";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Segments } from "../ui/Segments";
import { Txt } from "../ui/Txt";

export function Home() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { kind, pickup: chosenPickup, dropoff } = useAppSelector((state) => state.drafts.trip);
  const me = useAppSelector(selectPointInRegion);
  const here = useNamedPoint(chosenPickup ? null : me);
  const pickup = chosenPickup ?? here.place;
  const unnamed = !chosenPickup && here.naming && !here.named;

  const sameSpot = pickup && dropoff && sameSpotProblem(pickup, dropoff);
  const { path, failure, retry } = useRoute(sameSpot ? null : pickup, dropoff);
  const ready = pickup && dropoff && !unnamed && !sameSpot && failure?.code !== "no_route";

  return (
    <MapWithSheet
      fitted
      testID="home-screen"
      map={{
        subject: `${chosenPickup?.label}:${dropoff?.label}`,
        focus: [pickup ?? me, dropoff, ...(path ?? [])],
        pickup: chosenPickup,
        dropoff,
        moving: me,
        path,
      }}
      above={<ModeSwitch overMap />}
      head={
        <Txt look="section" role="heading">
          Where to?
        </Txt>
      }
      footer={
        <Button
          label="Continue"
          disabled={!ready}
          onPress={() => ready && navigation.navigate("OrderDetails", { pickup, dropoff })}
        />
      }
    >
      <JobReminder />
      <LocationBanner situation="ordering" />
      <StopField end="pickup" label={unnamed ? "Your position" : pickup?.label} />
      <StopField end="dropoff" label={dropoff?.label} />
      {sameSpot && <Banner tint="bad" text={sameSpot} />}
      <FailureBanner failure={failure} onRetry={retry} />
      <Segments
        label="Kind of trip"
        segments={KIND_SEGMENTS}
        value={kind}
        onChange={(next) => dispatch(tripEdited({ kind: next }))}
      />
      <Hint id={!pickup ? "choose-pickup" : !dropoff ? "choose-dropoff" : "choose-kind"} />
    </MapWithSheet>
  );
}
