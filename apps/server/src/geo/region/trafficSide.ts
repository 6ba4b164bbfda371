// Which side of the road a region drives on, judged by how its one-way roads are drawn. Each sign
// casts votes, above zero for the left, so that a few roads drawn backwards do no harm.
import CheapRuler from "cheap-ruler";
import type { OsmWay } from "../osmWriter";
import { addTo } from "../places/collections";
import type { RoutingData } from "./network";
import type { NodeTable } from "./nodeTable";
import { lookOf } from "./roadTags";

export type TrafficSide = "left" | "right";

type Position = [lng: number, lat: number];

/** For a whole circle. It is surer than two one-way streets that share a name. */
const ROUNDABOUT_VOTES = 5;
const MAX_MEDIAN_METRES = 50;
const OPPOSITE_DEGREES = 150;

const lineOf = (refs: number[], nodes: NodeTable) =>
  refs.flatMap((ref) => nodes.get(ref) ?? []).map(({ lat, lng }): Position => [lng, lat]);

const between = (a: Position, b: Position): Position => [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];

/** From one bearing to another, in degrees to the right: −180 to 180. */
const turn = (from: number, to: number) => ((to - from + 540) % 360) - 180;

const asDriven = ({ refs, tags }: OsmWay) => (tags.oneway === "-1" ? refs.toReversed() : refs);

/** Traffic that keeps left goes round clockwise. `next` leads from node to node on roundabouts. */
function roundaboutVotes(next: Map<number, number>, nodes: NodeTable): number {
  let degrees = 0;
  for (const [first, second] of next) {
    const [from, at, to] = lineOf([first, second, next.get(second) ?? NaN], nodes);
    if (!from || !at || !to) continue;
    const ruler = new CheapRuler(at[1]);
    degrees += turn(ruler.bearing(from, at), ruler.bearing(at, to));
  }
  return (ROUNDABOUT_VOTES * degrees) / 360;
}

/** Traffic that keeps left has the oncoming carriageway of a divided road on its right. */
function carriagewayVote(line: Position[], sameRoad: Position[][]): number {
  const [from, to] = line.slice(Math.floor(line.length / 2) - 1);
  if (!from || !to) return 0;
  const ruler = new CheapRuler(from[1], "meters");
  const heading = ruler.bearing(from, to);
  const middle = between(from, to);
  for (const other of sameRoad) {
    const { point, index } = ruler.pointOnLine(other, middle);
    const [start, end] = other.slice(index);
    if (!start || !end || ruler.distance(middle, point) > MAX_MEDIAN_METRES) continue;
    if (Math.abs(turn(heading, ruler.bearing(start, end))) < OPPOSITE_DEGREES) continue;
    return Math.sign(turn(heading, ruler.bearing(middle, point)));
  }
  return 0;
}

/** The same for nearby one-way pieces of a road. Car parks go round whichever way suits them. */
function dividedRoadKey({ tags, refs }: OsmWay, nodes: NodeTable): string | undefined {
  const name = tags.name ?? tags.ref;
  const oneWay = tags.oneway ? ["yes", "-1"].includes(tags.oneway) : tags.highway === "motorway";
  if (!name || !oneWay || (lookOf(tags)?.kind ?? "lane") === "lane") return undefined;
  const [start, ...rest] = lineOf(refs, nodes);
  const end = rest.at(-1);
  return start && end && [name, ...between(start, end).map((degrees) => degrees.toFixed(2))].join();
}

export function trafficSideOf({ ways, nodes, nodeTags }: RoutingData): TrafficSide {
  const nextOnRoundabout = new Map<number, number>();
  const dividedRoads = new Map<string, number[][]>();
  for (const way of ways) {
    const refs = asDriven(way);
    if (way.tags.junction === "roundabout" || way.tags.junction === "circular") {
      refs.slice(1).forEach((ref, i) => nextOnRoundabout.set(refs[i] ?? ref, ref));
      continue;
    }
    const key = dividedRoadKey(way, nodes);
    if (key) addTo(dividedRoads, key, refs);
  }

  let votes = roundaboutVotes(nextOnRoundabout, nodes);
  for (const pieces of dividedRoads.values()) {
    const lines = pieces.map((refs) => lineOf(refs, nodes));
    for (const line of lines) votes += carriagewayVote(line, lines);
  }
  for (const { highway, direction } of nodeTags.values()) {
    if (highway === "mini_roundabout" && direction === "clockwise") votes++;
    if (highway === "mini_roundabout" && direction === "anticlockwise") votes--;
  }
  return votes > 0 ? "left" : "right";
}
