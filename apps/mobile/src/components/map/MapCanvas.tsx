/** The phone's map: Google's, or Apple's in Expo Go on an iPhone, through react-native-maps. */
import { createContext, use, useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { mapProvider } from "../../services/buildSettings";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useTimeout } from "../../hooks/useTimeout";
import {
  cameraPadding,
  FRAME_MARGIN,
  LINE_WIDTH,
  type Camera,
  type CanvasProps,
  type LineProps,
  type MarkerProps,
} from "./canvasProps";
import { moveCamera, toCoordinate } from "./moveCamera";
import { NoMap } from "./NoMap";

/** Long enough for a new padding to reach the native map. */
const PADDING_DELAY_MS = 100;
const LEAST_FRAME_HEIGHT = 16;

const MapContext = createContext({ timesReady: 0, isGoogle: true });
const MapHeadingContext = createContext(0);

export function MapCanvas(props: CanvasProps) {
  // Google's map crashes the app when it mounts without a key.
  const [provider] = useState(mapProvider);
  if (provider) return <NativeMap {...props} isGoogle={provider === "google"} />;
  const setting = `GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`;
  return <NoMap covered={props.covered} reason={`This build was made without ${setting}.`} />;
}

function NativeMap({
  start,
  frame,
  camera,
  covered,
  onPan,
  onSettle,
  isGoogle,
  children,
}: CanvasProps & { isGoogle: boolean }) {
  const map = useRef<MapView>(null);
  // Android says so again after the screen was covered, having put the camera back where it was.
  const [timesReady, setTimesReady] = useState(0);
  const ready = timesReady > 0;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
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

  const shownCamera = useRef<Camera>(null);
  useEffect(() => {
    if (camera && map.current && timesPadded > 0)
      return moveCamera(map.current, shownCamera, camera);
    shownCamera.current = null;
  }, [camera, clearHeight, timesPadded]);

  // A frame turns north up, and a pan leaves the map turned as it was.
  const [mapHeading, setMapHeading] = useState(0);
  const heading = camera?.heading ?? (frame ? 0 : mapHeading);
  if (heading !== mapHeading) setMapHeading(heading);
  const context = useMemo(() => ({ timesReady, isGoogle }), [timesReady, isGoogle]);
  const padding = camera ? cameraPadding(covered, height) : covered;

  return (
    <MapView
      ref={map}
      provider={isGoogle ? PROVIDER_GOOGLE : undefined}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: (start.south + start.north) / 2,
        longitude: (start.west + start.east) / 2,
        latitudeDelta: start.north - start.south,
        longitudeDelta: start.east - start.west,
      }}
      // Also keeps Google's logo clear of the sheet. Android has no map to pad before it is ready.
      mapPadding={ready ? { ...padding, left: 0, right: 0 } : undefined}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onMapReady={() => setTimesReady((times) => times + 1)}
      onPanDrag={onPan}
      onRegionChangeComplete={({ latitude, longitude, longitudeDelta }, { isGesture }) => {
        if (isGesture) onPan();
        onSettle?.(
          { lat: latitude, lng: longitude },
          Math.log2((360 * width) / (512 * longitudeDelta)),
        );
      }}
    >
      <MapContext value={context}>
        <MapHeadingContext value={isGoogle ? 0 : heading}>{children}</MapHeadingContext>
      </MapContext>
    </MapView>
  );
}

export function MapMarker({
  point,
  label,
  layer,
  heading,
  onPress,
  testID,
  children,
}: MarkerProps) {
  // A marker is a snapshot of its view; taking one every frame would drain the battery.
  const drawn = useTimeout(500);
  const { isGoogle } = use(MapContext);
  // Apple's markers can't be turned, but their views are live and can.
  const rotate = `${(heading ?? 0) - use(MapHeadingContext)}deg`;
  const turned = heading !== undefined;
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={layer}
      flat={turned}
      rotation={heading}
      tracksViewChanges={!drawn}
      onPress={onPress}
      accessibilityLabel={label}
      testID={testID}
    >
      <View collapsable={false} style={turned && !isGoogle && { transform: [{ rotate }] }}>
        {children}
      </View>
    </Marker>
  );
}

export function MapLine({ path, color, width = LINE_WIDTH, layer }: LineProps) {
  const coordinates = useMemo(() => path.map(toCoordinate), [path]);
  // Android puts a line back in its first shape once the map is uncovered, so it is made anew.
  const { timesReady } = use(MapContext);
  return (
    <Polyline
      key={timesReady}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={layer}
    />
  );
}
