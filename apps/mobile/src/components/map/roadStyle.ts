// The look of the browser's map, drawn from the server's own tiles.
import { MAX_TILE_ZOOM } from "@ride-cargo/core";
import type {
  ExpressionSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from "maplibre-gl";
import { mapColors } from "../../theme";

export const SOURCE = "region";
// With no `glyphs` in the style, MapLibre draws labels in a font that the page has loaded.
const LABEL_FONT = ["Inter_500Medium"];

const ZOOMS = [8, 11, 13, 15, 18];
const CASING_WIDTHS = [1.4, 1.8, 2, 2.4, 3];
const LINK_SCALE = 0.6;

/** The tiles' kinds of road, lowest first, with their widths at each of `ZOOMS`. */
const ROADS = [
  { kind: "lane", color: mapColors.road, widths: [0, 0, 0.5, 2, 9] },
  { kind: "street", color: mapColors.road, widths: [0, 0.45, 2, 5.5, 20] },
  { kind: "tertiary", color: mapColors.majorRoad, widths: [0.4, 1.6, 3.4, 7.5, 24] },
  { kind: "secondary", color: mapColors.majorRoad, widths: [0.9, 2.3, 4.2, 9, 26] },
  { kind: "primary", color: mapColors.majorRoad, widths: [1.3, 2.8, 4.8, 10, 28] },
  { kind: "motorway", color: mapColors.motorway, widths: [1.8, 3.2, 5, 10, 28] },
];

type RoadLook = (typeof ROADS)[number];

function roadLayer(road: RoadLook, part: "casing" | "fill"): LineLayerSpecification {
  const stops = ZOOMS.flatMap((zoom, i): [number, ExpressionSpecification] => {
    const width = road.widths[i] ?? 0;
    // A full casing round a very thin road would turn whole districts grey.
    const casing = part === "casing" ? Math.min(CASING_WIDTHS[i] ?? 0, 2 * width) : 0;
    return [zoom, ["case", ["get", "link"], width * LINK_SCALE + casing, width + casing]];
  });
  return {
    id: `${road.kind}-${part}`,
    type: "line",
    source: SOURCE,
    "source-layer": "roads",
    filter: ["==", ["get", "kind"], road.kind],
    layout: { "line-cap": "round", "line-join": "round" },
    paint: {
      "line-color": part === "casing" ? mapColors.casing : road.color,
      "line-width": ["interpolate", ["exponential", 1.4], ["zoom"], ...stops],
    },
  };
}

const labelLayer = (
  sourceLayer: string,
  layout: SymbolLayerSpecification["layout"],
): SymbolLayerSpecification => ({
  id: sourceLayer,
  type: "symbol",
  source: SOURCE,
  "source-layer": sourceLayer,
  layout: { "text-field": ["get", "name"], "text-font": LABEL_FONT, ...layout },
  paint: {
    "text-color": mapColors.label,
    "text-halo-color": mapColors.halo,
    "text-halo-width": 1.5,
  },
});

const streetNames = labelLayer("names", {
  "symbol-placement": "line",
  "symbol-spacing": 320,
  "text-max-angle": 30,
  "text-padding": 6,
  "text-size": ["interpolate", ["linear"], ["zoom"], 13, 10, 17, 13],
});

const townNames = labelLayer("towns", {
  "symbol-sort-key": ["match", ["get", "kind"], "city", 0, "town", 1, 2],
  "text-size": ["match", ["get", "kind"], "city", 17, "town", 14, 12],
  "text-padding": 10,
});

/** `tileUrlTemplate` is an absolute address holding `{z}`, `{x}` and `{y}`. */
export function roadStyle(tileUrlTemplate: string): StyleSpecification {
  return {
    version: 8,
    sources: {
      [SOURCE]: {
        type: "vector",
        tiles: [tileUrlTemplate],
        maxzoom: MAX_TILE_ZOOM,
        attribution: "© OpenStreetMap contributors",
      },
    },
    layers: [
      { id: "land", type: "background", paint: { "background-color": mapColors.land } },
      // Every casing lies under every fill, so that junctions stay open.
      ...ROADS.map((road) => roadLayer(road, "casing")),
      ...ROADS.map((road) => roadLayer(road, "fill")),
      streetNames,
      { ...townNames, maxzoom: 14 },
    ],
  };
}
