// The middle of an airport, park or campus is no place to be driven to: this finds the way in.
import { straightLineKm, type Point } from "@ride-cargo/core";
import { cheapest } from "../collections";
import { finderOf } from "../nearby";
import type { RoadLines } from "../roads";
import { encloses, nearestOnLine, type Outline } from "../shapes";
import { radiusKmOf, type Features, type Terminal, type Venue } from "./features";

/** An entrance may be drawn a little off the fence. */
const ON_EDGE_KM = 0.015;
/** From an entrance to a public road. */
const SHORT_WALK_KM = 0.15;
/** From an airport's fence to its terminal, and from that to its road. */
const FORECOURT_KM = 0.5;
/** Stands in for the size of an airport that is mapped as a point. */
const AIRPORT_RADIUS_KM = 3;
/** These are entered by their main building. In a park that would be some café's door. */
const CAMPUS = /^(hospital|clinic|university|college|school|stadium|station|hotel|resort)$/;

const edgeNearest = (outline: Outline, point: Point) =>
  cheapest(
    outline.map((way) => nearestOnLine(way, point)),
    (edge) => straightLineKm(edge, point),
  ) ?? point;

const kmToEdge = (outline: Outline, point: Point) =>
  straightLineKm(edgeNearest(outline, point), point);

export function createSites({ entrances, terminals }: Features, roads: RoadLines) {
  const entrancesNear = finderOf(entrances);
  const terminalsNear = finderOf(terminals);

  /** The main entrance, or else the one nearest to a road. */
  function entranceOf(middle: Point, outline: Outline, isCampus: boolean) {
    const own = entrancesNear(middle, Infinity, radiusKmOf(middle, outline) + ON_EDGE_KM).filter(
      (entrance) =>
        kmToEdge(outline, entrance) <= ON_EDGE_KM ||
        (isCampus && entrance.rank === 0 && encloses(outline, entrance)),
    );
    return cheapest(
      own,
      (entrance) => entrance.rank + (roads.nearestStop(entrance, SHORT_WALK_KM)?.km ?? Infinity),
    );
  }

  /** The public road at the largest passenger terminal. The apron's roads are often nearer. */
  function terminalOf(airport: Venue) {
    const { outline } = airport;
    const reachKm = outline ? radiusKmOf(airport, outline) + FORECOURT_KM : AIRPORT_RADIUS_KM;
    const own = terminalsNear(airport, Infinity, reachKm).filter(
      (at) => !outline || encloses(outline, at) || kmToEdge(outline, at) <= FORECOURT_KM,
    );
    const drawbackOf = (terminal: Terminal) =>
      (terminal.isFreight ? reachKm : 0) - radiusKmOf(terminal, terminal.outline);
    const terminal = cheapest(own, drawbackOf);
    return terminal && kerbOf(terminal);
  }

  function kerbOf(terminal: Point & { outline: Outline | undefined }) {
    const door = (terminal.outline && entranceOf(terminal, terminal.outline, false)) ?? terminal;
    return roads.nearestStop(door, FORECOURT_KM)?.point ?? door;
  }

  /** With no entrance mapped: the road that leads furthest in, or the edge that faces it. */
  function roadsideOf(middle: Point, outline: Outline) {
    const road = roads.nearestStop(middle, radiusKmOf(middle, outline) + FORECOURT_KM);
    if (!road || road.km <= SHORT_WALK_KM) return undefined;
    return encloses(outline, road.point) ? road.point : edgeNearest(outline, road.point);
  }

  /** Undefined where the place's own point serves. */
  return (site: Venue): Point | undefined => {
    const { category, outline } = site;
    if (category === "terminal") return kerbOf(site);
    const terminal = category === "aerodrome" ? terminalOf(site) : undefined;
    if (terminal || !outline) return terminal;
    return entranceOf(site, outline, CAMPUS.test(category)) ?? roadsideOf(site, outline);
  };
}

export type WayIn = ReturnType<typeof createSites>;
