/** The browser's map: MapLibre, drawing roads from our own server. */
import type { Bounds } from "@ride-cargo/core";
import type * as MapLibre from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
} from "react";
import { createPortal } from "react-dom";
import { reportFault } from "../../services/faults";
import { serverAddress } from "../../services/serverAddress";
import { fonts } from "../../theme";
import {
  CAMERA_MOVE_MS,
  cameraPadding,
  FRAME_MARGIN,
  LINE_WIDTH,
  type Camera,
  type CanvasProps,
  type Covered,
  type LineProps,
  type MarkerProps,
} from "./canvasProps";
import { NoMap } from "./NoMap";
import { roadStyle, SOURCE } from "./roadStyle";

interface Loaded {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

const MapContext = createContext<Loaded | null>(null);

const corners = ({ west, south, east, north }: Bounds): MapLibre.LngLatBoundsLike => [
  west,
  south,
  east,
  north,
];

// MapLibre keeps the letters that it draws first, so their font has to be there by then.
const LABEL_FONT = `1em ${fonts.medium}`;

function fit(map: MapLibre.Map, frame: Bounds, covered: Covered, duration: number) {
  // The canvas trails a resized container by a frame, and is fitted again when it catches up.
  const room = map.getCanvas().clientHeight - covered.top - covered.bottom;
  // A raised sheet may leave no room.
  if (room <= 0) return;
  const margin = Math.min(FRAME_MARGIN, room / 4);
  const padding = {
    top: covered.top + margin,
    bottom: covered.bottom + margin,
    left: FRAME_MARGIN,
    right: FRAME_MARGIN,
  };
  // A camera leaves its padding on the map, to which this one would be added.
  if (map.getPadding().top) map.setPadding({ top: 0, bottom: 0, left: 0, right: 0 });
  map.fitBounds(corners(frame), { padding, duration, linear: true });
}

function follow(
  map: MapLibre.Map,
  { centre, heading, zoom }: Camera,
  covered: Covered,
  duration: number,
) {
  const padding = { ...cameraPadding(covered, map.getCanvas().clientHeight), left: 0, right: 0 };
  map.easeTo({
    center: centre,
    bearing: heading,
    zoom,
    padding,
    duration,
    easing: (share) => share,
  });
}

export function MapCanvas({
  start,
  frame,
  camera,
  covered,
  onPan,
  onSettle,
  children,
}: CanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<Loaded | null>(null);
  const [failed, setFailed] = useState(false);

  const reframe = useEffectEvent((map: MapLibre.Map, animated = false) => {
    if (camera) follow(map, camera, covered, animated ? CAMERA_MOVE_MS : 0);
    else if (frame) fit(map, frame, covered, animated ? 500 : 0);
  });
  const moved = useEffectEvent(
    (event: { originalEvent?: unknown }) => event.originalEvent && onPan(),
  );
  const settled = useEffectEvent((map: MapLibre.Map) =>
    onSettle?.({ ...map.getCenter().wrap() }, map.getZoom()),
  );

  const create = useEffectEvent((library: typeof MapLibre, element: HTMLElement) => {
    const map = new library.Map({
      container: element,
      style: roadStyle(`${serverAddress()}/tiles/{z}/{x}/{y}`),
      bounds: corners(start),
      attributionControl: false,
      boxZoom: false,
      dragRotate: false,
      touchPitch: false,
      maxZoom: 18,
      trackResize: false,
    });
    map.touchZoomRotate.disableRotation();
    reframe(map);
    map.on("style.load", () => setLoaded({ library, map }));
    const sizes = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = element;
      const canvas = map.getCanvas();
      // Under another screen.
      if (clientHeight === 0) return;
      if (clientWidth !== canvas.clientWidth || clientHeight !== canvas.clientHeight) map.resize();
      reframe(map);
    });
    sizes.observe(element);
    map.on("remove", () => sizes.disconnect());
    map.on("movestart", moved);
    map.on("moveend", () => settled(map));
    map.on("error", ({ error }) => reportFault(error));
    return map;
  });

  useEffect(() => {
    let map: MapLibre.Map | undefined;
    Promise.all([import("maplibre-gl"), document.fonts.load(LABEL_FONT).catch(reportFault)])
      .then(([library]) => {
        if (container.current) map = create(library, container.current);
      })
      .catch((error: unknown) => {
        reportFault(error);
        setFailed(true);
      });
    return () => map?.remove();
  }, []);

  useEffect(() => {
    if (loaded) reframe(loaded.map, true);
  }, [loaded, frame, camera, covered]);

  useEffect(() => {
    // MapLibre never asks again for a tile that failed, and would leave a hole in the map.
    const refill = () => loaded?.map.refreshTiles(SOURCE);
    window.addEventListener("online", refill);
    return () => window.removeEventListener("online", refill);
  }, [loaded]);

  if (failed)
    return <NoMap covered={covered} reason="It needs a connection and a browser with WebGL." />;
  return (
    <div ref={container} data-testid="map" style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      {loaded && <MapContext value={loaded}>{children}</MapContext>}
    </div>
  );
}

function useLoadedMap(): Loaded {
  const loaded = useContext(MapContext);
  if (!loaded) throw new Error("Markers and lines belong inside a MapCanvas");
  return loaded;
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
  const { library, map } = useLoadedMap();
  const [marker] = useState(() => {
    const element = document.createElement("div");
    element.style.zIndex = String(layer);
    if (!onPress) element.style.pointerEvents = "none";
    const rotationAlignment = heading === undefined ? "viewport" : "map";
    return new library.Marker({ element, rotationAlignment, subpixelPositioning: true }).setLngLat(
      point,
    );
  });

  useEffect(() => {
    // MapLibre calls every marker a button named "Map marker"; the content has the real role.
    const element = marker.addTo(map).getElement();
    element.removeAttribute("role");
    element.removeAttribute("aria-label");
    return () => void marker.remove();
  }, [marker, map]);
  useEffect(() => void marker.setLngLat(point), [marker, point]);
  useEffect(() => void marker.setRotation(heading), [marker, heading]);

  const Shell = onPress ? "button" : "div";
  return createPortal(
    <Shell
      role={onPress ? undefined : "img"}
      aria-label={label}
      data-testid={testID}
      onClick={onPress}
      style={{ display: "flex" }}
    >
      {children}
    </Shell>,
    marker.getElement(),
  );
}

export function MapLine({ path, color, width = LINE_WIDTH }: LineProps) {
  const { map } = useLoadedMap();
  const id = useId();

  useEffect(() => {
    map.addSource(id, { type: "geojson", data: { type: "FeatureCollection", features: [] } });
    map.addLayer({
      id,
      source: id,
      type: "line",
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": color, "line-width": width },
    });
    return () => {
      // A map that has left the page has taken its lines with it.
      if (map.getContainer().isConnected) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, color, width]);

  useEffect(() => {
    const coordinates = path.map(({ lat, lng }) => [lng, lat]);
    void map.getSource<MapLibre.GeoJSONSource>(id)?.setData({ type: "LineString", coordinates });
  }, [map, id, color, width, path]);

  return null;
}
