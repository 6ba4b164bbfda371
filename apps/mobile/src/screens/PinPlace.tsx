/** Sets either end by moving the map under a fixed pin. It works when search doesn't. */
import { isInside, type Point } from "@ride-cargo/core";
import { useState } from "react";
import { View } from "react-native";
import { Hint } from "../components/Hint";
import { CentrePin } from "../components/map/CentrePin";
import { TripMap } from "../components/map/TripMap";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector, useSelectorOnce } from "../state/hooks";
import { selectPointInRegion, selectRegion } from "../state/selectors";
import { tripEdited } from "../state/slices/drafts";
import { useNamedPoint } from "../state/useNamedPoint";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";
import { Text } from "../ui/Text";
import { useDebouncedValue } from "../hooks/useDebouncedValue";

const TITLES = { pickup: "Pin the pickup", dropoff: "Pin the drop-off" } as const;

export function PinPlace({ navigation, route }: ScreenProps<"PinPlace">) {
  const { end } = route.params;
  const dispatch = useAppDispatch();
  const region = useAppSelector(selectRegion);
  const trip = useSelectorOnce((state) => state.drafts.trip);
  const start = useSelectorOnce(
    (state): Point | null =>
      trip[end] ?? trip.pickup ?? selectPointInRegion(state) ?? region?.center ?? null,
  );
  // The map can't give a number that it lacks, so the typed address moves with the pin.
  const [typedAddress, setTypedAddress] = useState(trip[end]?.unmappedNumber ? trip[end] : null);
  const [centre, setCentre] = useState(start && { lat: start.lat, lng: start.lng });
  const [moving, setMoving] = useState(false);
  const debounced = useDebouncedValue(centre, 200);
  const { place, naming, farFromRoad } = useNamedPoint(debounced);
  const settling = moving || naming || debounced !== centre;

  const outside = centre && region && !isInside(centre, region.bounds);
  const problem = outside
    ? `This spot is outside ${region.name}, where the service runs.`
    : farFromRoad && !settling && "No vehicle can get near this spot. Move the pin to a road.";
  const mapAddress = settling ? "Finding the address…" : place?.label;

  function settle(point: Point) {
    setMoving(false);
    setCentre(point);
  }

  function confirm() {
    dispatch(tripEdited({ [end]: { ...(typedAddress ?? place), ...centre, pinned: true } }));
    navigation.popTo("Tabs");
  }

  return (
    <Page
      fixed
      testID="pin-place-screen"
      title={TITLES[end]}
      onBack={navigation.goBack}
      footer={
        <>
          <Hint id="pin-place" />
          <Text
            look="lead"
            numberOfLines={1}
            aria-live="polite"
            className="py-1"
            testID="pin-label"
          >
            {typedAddress?.label ?? mapAddress ?? "The map isn't loaded yet"}
          </Text>
          <Button
            label="Use this spot"
            disabled={!place || Boolean(problem)}
            busy={settling}
            onPress={confirm}
          />
        </>
      }
    >
      <View className="flex-1">
        <TripMap focus={[start]} onPan={() => setMoving(true)} onSettle={settle} />
        <CentrePin end={end} />
        {/* Over the map, since resizing it would move the pin. */}
        <View className="absolute inset-x-4 top-3 gap-2">
          {problem && <Banner tint="bad" text={problem} testID="pin-problem" />}
          {typedAddress && (
            <Banner
              tint="info"
              text="The driver gets the address that you typed."
              action={{ label: "Use the map's", onPress: () => setTypedAddress(null) }}
            />
          )}
        </View>
      </View>
    </Page>
  );
}
