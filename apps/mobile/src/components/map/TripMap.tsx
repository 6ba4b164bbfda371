/** The app's one map. It keeps `focus` in view until the user pans, and again after Recentre. */
import type { Bounds, Point } from "@ride-cargo/core";
import { useIsFocused } from "@react-navigation/native";
import { memo, use, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import { selectRegion } from "../../state/selectors";
import { colors } from "../../theme";
import { LocateFixedIcon } from "../../ui/icons";
import { RoundButton } from "../../ui/RoundButton";
import { Text } from "../../ui/Text";
import type { Camera } from "./canvasProps";
import { CoveredContext, ZoomContext } from "./contexts";
import { boundsAround } from "./framing";
import { MapCanvas, MapLine } from "./MapCanvas";
import { PositionMarker, StopMarker } from "./markers";

export interface TripMapProps {
  /** Kept in view. With none, the whole region shows. */
  focus: (Point | null | undefined)[];
  /** Followed in place of `focus`. */
  camera?: Camera | null;
  /** A change of subject, such as the next leg, takes the view back from the user. */
  subject?: string;
  pickup?: Point | null;
  dropoff?: Point | null;
  /** The user's own position, as a blue dot. */
  moving?: Point | null;
  path?: Point[];
  /** The way to the pickup, when it is shown beside the trip. */
  approach?: Point[];
  /** Further lines and markers. */
  children?: ReactNode;
  /** Round buttons, beside Recentre. */
  controls?: ReactNode;
  onPan?(): void;
  onSettle?(centre: Point): void;
}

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
  const { frame, camera, subject = "", pickup, dropoff, moving, path, approach } = props;
  const covered = use(CoveredContext);
  const [zoom, setZoom] = useState(use(ZoomContext));
  const [pannedOn, setPannedOn] = useState<string | null>(null);
  const panned = pannedOn === subject;
  if (pannedOn !== null && !panned) setPannedOn(null);

  return (
    <>
      <MapCanvas
        start={frame}
        frame={panned || camera ? null : frame}
        camera={panned ? null : camera}
        covered={covered}
        onPan={() => {
          setPannedOn(subject);
          props.onPan?.();
        }}
        onSettle={(centre, settledZoom) => {
          setZoom(Math.floor(4 * settledZoom) / 4);
          props.onSettle?.(centre);
        }}
      >
        {path && <MapLine path={path} color={colors.primary} />}
        {approach && <MapLine path={approach} color={colors.info} layer={1} />}
        <ZoomContext value={zoom}>{props.children}</ZoomContext>
        {pickup && <StopMarker end="pickup" point={pickup} />}
        {dropoff && <StopMarker end="dropoff" point={dropoff} />}
        {moving && <PositionMarker point={moving} />}
      </MapCanvas>
      <View
        className="absolute right-0 items-end gap-1.5"
        style={{ bottom: covered.bottom, pointerEvents: "box-none" }}
      >
        <View className="flex-row gap-2 pr-4">
          {panned && (
            <RoundButton
              label="Recentre the map"
              icon={LocateFixedIcon}
              fill="floating"
              onPress={() => setPannedOn(null)}
            />
          )}
          {props.controls}
        </View>
        <View className="mb-1 mr-3 rounded bg-white px-1">
          <Text look="credit" color="mutedOnFill" maxFontSizeMultiplier={1.2}>
            © OpenStreetMap contributors
          </Text>
        </View>
      </View>
    </>
  );
});
