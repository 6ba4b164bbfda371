// Which ways the map draws, and which the router is given.
import type { OsmTags } from "../osmWriter";

/** The browser's map style tells roads apart by these names. */
export type RoadKind = "motorway" | "primary" | "secondary" | "tertiary" | "street" | "lane";

export interface RoadLook {
  kind: RoadKind;
  /** A slip road between two bigger roads. */
  link: boolean;
  name: string;
  drivable: boolean;
}

const KIND_OF_HIGHWAY = new Map<string, RoadKind>([
  ["motorway", "motorway"],
  ["trunk", "motorway"],
  ["primary", "primary"],
  ["secondary", "secondary"],
  ["tertiary", "tertiary"],
  ["unclassified", "street"],
  ["residential", "street"],
  ["living_street", "street"],
  ["road", "street"],
  ["service", "lane"],
  ["pedestrian", "lane"],
]);

/** Null for a way that the map doesn't draw. */
export function lookOf(tags: OsmTags): RoadLook | null {
  const [highway = "", ...afterLink] = (tags.highway ?? "").split("_link");
  const kind = KIND_OF_HIGHWAY.get(highway);
  if (!kind || tags.area === "yes") return null;
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return {
    kind,
    link: afterLink.length > 0,
    name: tags.name ?? "",
    drivable: highway !== "pedestrian" && access !== "no",
  };
}

const PATH = /^(footway|pedestrian|steps|path|cycleway|bridleway|corridor|platform|elevator)$/;
const VEHICLE_ACCESS = /^(motorcar|motor_vehicle|vehicle|hgv|access:conditional)\b/;

/** Leaves out only what no vehicle can use. The router judges the rest. */
export function mayCarryVehicles(tags: OsmTags): boolean {
  if (tags.route === "ferry" || tags.route === "shuttle_train") return true;
  if (!tags.highway) return false;
  return (
    !PATH.test(tags.highway) ||
    Object.entries(tags).some(([key, value]) => VEHICLE_ACCESS.test(key) && value !== "no")
  );
}

/** Turn restrictions, lane connections and road numbers. */
export const isRoadRelation = ({ type, route }: OsmTags) =>
  type === "restriction" || type === "connectivity" || (type === "route" && route === "road");
