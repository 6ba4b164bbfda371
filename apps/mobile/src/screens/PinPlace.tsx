/** Sets either end by moving the map under a fixed pin. It works when search doesn't. */
import type { Point } from "@ride-cargo/core";
import { useState } from "react";
import { View } from "react-native";
import { Hint } from "../components/Hint";
import { CentrePin } from "../components/map/CentrePin";
import { TripMap } from "../components/map/TripMap";
import type { ScreenProps } from "../navigation/routes";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { selectPointInRegion, selectRegion } from "../state/selectors";
import { tripEdited } from "../state/slices/drafts";
import { useNamedPoint } from "../state/useNamedPoint";
import { Button } from "../ui/Button";
import { Page } from "../ui/Page";
import { Text } from "../ui/Text";
import { useDebouncedValue } from "../hooks/useDebouncedValue";

const TITLES = { pickup: "Pin the pickup", dropoff: "Pin the drop-off" } as const;

export function PinPlace({ navigation, route }: ScreenProps<"PinPlace">) {
  const { end } = route.params;
  const dispatch = useAppDispatch();
  const likely = useAppSelector(
    (state) =>
      state.drafts.trip[end] ??
      selectPointInRegion(state) ??
      state.drafts.trip.pickup ??
      selectRegion(state)?.center ??
      null,
  );
  const [start] = useState(likely && { lat: likely.lat, lng: likely.lng });
  const [centre, setCentre] = useState(start);
  const [moving, setMoving] = useState(false);
  const debounced = useDebouncedValue(centre, 200);
  const { place, naming } = useNamedPoint(debounced);

  function settle(point: Point) {
    setMoving(false);
    setCentre(point);
  }

  function confirm() {
    dispatch(tripEdited({ [end]: place }));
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
            {place?.label ?? "The map isn't loaded yet"}
          </Text>
          <Button
            label="Use this spot"
            disabled={!place}
            busy={moving || naming || debounced !== centre}
            onPress={confirm}
          />
        </>
      }
    >
      <View className="flex-1">
        <TripMap focus={[start]} onPan={() => setMoving(true)} onSettle={settle} />
        <CentrePin end={end} />
      </View>
    </Page>
  );
}
