/** The phone's map: Google's, through react-native-maps. */
import type { Point } from "@ride-cargo/core";
import { useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { buildSettings } from "../../services/buildSettings";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import {
  FRAME_MARGIN,
  LINE_WIDTH,
  type CanvasProps,
  type LineProps,
  type MarkerProps,
} from "./canvasProps";
import { NoMap } from "./NoMap";

const toCoordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Long enough for a new padding to reach the native map. */
const PADDING_DELAY_MS = 100;
const LEAST_FRAME_HEIGHT = 16;

export function MapCanvas(props: CanvasProps) {
  // Google's map crashes the app when it mounts without a key.
  const [hasKey] = useState(() => buildSettings().hasMapsKey[Platform.OS]);
  if (hasKey) return <GoogleMap {...props} />;
  const setting = `GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
  return <NoMap covered={props.covered} reason={`This build was made without ${setting}.`} />;
}

function GoogleMap({ start, frame, covered, onPan, onSettle, children }: CanvasProps) {
  const map = useRef<MapView>(null);
  // Android says so again after the screen was covered, having put the camera back where it was.
  const [timesReady, setTimesReady] = useState(0);
  const ready = timesReady > 0;
  const [height, setHeight] = useState(0);
  // Android stops the camera whenever the padding is set, so the move has to come after it.
  const clearHeight = useDebouncedValue(
    ready ? height - covered.top - covered.bottom : 0,
    PADDING_DELAY_MS,
  );
  const timesPadded = useDebouncedValue(timesReady, PADDING_DELAY_MS);

  useEffect(() => {
    // Google's map throws when asked to fit a frame into no room.
    const margin = Math.min(FRAME_MARGIN, Math.floor((clearHeight - LEAST_FRAME_HEIGHT) / 2));
    if (!frame || margin < 0) return;
    const corners = [
      { latitude: frame.south, longitude: frame.west },
      { latitude: frame.north, longitude: frame.east },
    ];
    const edgePadding = { top: margin, right: margin, bottom: margin, left: margin };
    map.current?.fitToCoordinates(corners, { edgePadding, animated: true });
  }, [frame, clearHeight, timesPadded]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: (start.south + start.north) / 2,
        longitude: (start.west + start.east) / 2,
        latitudeDelta: start.north - start.south,
        longitudeDelta: start.east - start.west,
      }}
      // Also keeps Google's logo clear of the sheet. Android has no map to pad before it is ready.
      mapPadding={ready ? { ...covered, left: 0, right: 0 } : undefined}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onMapReady={() => setTimesReady((times) => times + 1)}
      onPanDrag={onPan}
      onRegionChangeComplete={({ latitude, longitude }, { isGesture }) => {
        if (isGesture) onPan();
        onSettle?.({ lat: latitude, lng: longitude });
      }}
    >
      {children}
    </MapView>
  );
}

export function MapMarker({ point, label, layer, onPress, testID, children }: MarkerProps) {
  // A marker is a snapshot of its view; taking one every frame would drain the battery.
  const drawn = useDebouncedValue(true, 500, false);
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      tracksViewChanges={!drawn}
      onPress={onPress}
      accessibilityLabel={label}
      testID={testID}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export function MapLine({ path, color }: LineProps) {
  const coordinates = useMemo(() => path.map(toCoordinate), [path]);
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={LINE_WIDTH} />;
}
