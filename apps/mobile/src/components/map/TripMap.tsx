/** The app's one map. It keeps `focus` in view until the user pans, and again after Recentre. */
import type { Bounds, OpenOrder, Point } from "@ride-cargo/core";
import { useIsFocused } from "@react-navigation/native";
import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import { selectRegion } from "../../state/selectors";
import { colors } from "../../theme";
import { LocateFixedIcon } from "../../ui/icons";
import { RoundButton } from "../../ui/RoundButton";
import { Text } from "../../ui/Text";
import type { Covered } from "./canvasProps";
import { boundsAround } from "./framing";
import { MapCanvas, MapLine } from "./MapCanvas";
import { MovingMarker, OrderPin, StopMarker } from "./markers";

export interface TripMapProps {
  /** Kept in view. With none, the whole region shows. */
  focus: (Point | null | undefined)[];
  /** A change of subject, such as the next leg, takes the view back from the user. */
  subject?: string;
  pickup?: Point | null;
  dropoff?: Point | null;
  /** The blue dot. */
  moving?: Point | null;
  movingLabel?: string;
  path?: Point[];
  /** The way to the pickup, when it is shown beside the trip. */
  approach?: Point[];
  offers?: OpenOrder[];
  onOffer?(order: OpenOrder): void;
  covered?: Covered;
  onPan?(): void;
  onSettle?(centre: Point): void;
}

const UNCOVERED: Covered = { top: 0, bottom: 0 };

/** Stands still while another screen covers it, as it is the costliest part of its own. */
export function TripMap(props: TripMapProps) {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(props);
  if (isFocused && shown !== props) setShown(props);
  return (
    <View className="flex-1 overflow-hidden bg-fill">
      <FocusedMap {...shown} />
    </View>
  );
}

const FocusedMap = memo(function FocusedMap({ focus, ...props }: TripMapProps) {
  const region = useAppSelector(selectRegion);
  // By value, so that a new array of the same points neither renders nor moves the map.
  const written = JSON.stringify(
    boundsAround(focus.filter((point) => point != null)) ?? region?.bounds ?? null,
  );
  const frame = useMemo(() => JSON.parse(written) as Bounds | null, [written]);
  return frame && <FramedMap frame={frame} {...props} />;
});

const FramedMap = memo(function FramedMap(props: Omit<TripMapProps, "focus"> & { frame: Bounds }) {
  const {
    frame,
    subject = "",
    pickup,
    dropoff,
    moving,
    path,
    approach,
    offers,
    onOffer,
    covered = UNCOVERED,
  } = props;
  const [pannedOn, setPannedOn] = useState<string | null>(null);
  const panned = pannedOn === subject;

  return (
    <>
      <MapCanvas
        start={frame}
        frame={panned ? null : frame}
        covered={covered}
        onPan={() => {
          setPannedOn(subject);
          props.onPan?.();
        }}
        onSettle={props.onSettle}
      >
        {approach && <MapLine path={approach} color={colors.info} />}
        {path && <MapLine path={path} color={colors.primary} />}
        {onOffer &&
          offers?.map((order) => <OrderPin key={order.id} order={order} onPress={onOffer} />)}
        {pickup && <StopMarker end="pickup" point={pickup} />}
        {dropoff && <StopMarker end="dropoff" point={dropoff} />}
        {moving && <MovingMarker point={moving} label={props.movingLabel ?? "You"} />}
      </MapCanvas>
      <View
        className="absolute right-0 items-end gap-1.5"
        style={{ bottom: covered.bottom, pointerEvents: "box-none" }}
      >
        {panned && (
          <View className="pr-4">
            <RoundButton
              label="Recentre the map"
              icon={LocateFixedIcon}
              fill="floating"
              onPress={() => setPannedOn(null)}
            />
          </View>
        )}
        <View className="mb-1 mr-3 rounded bg-white px-1">
          <Text look="credit" color="mutedOnFill" maxFontSizeMultiplier={1.2}>
            © OpenStreetMap contributors
          </Text>
        </View>
      </View>
    </>
  );
});
