import { writeFile } from "node:fs/promises";
import { osmBlocks } from "../osmWriter";
import { graphTags, isTimedTurnRestriction } from "../routing/graphTags";
import type { RoutingData } from "./network";
import type { TrafficSide } from "./trafficSide";

/**
 * Writes the file that the graph is built from. The builder has no setting for the side of the
 * road, but it reads a tag on each way.
 */
export function writeGraphInput(data: RoutingData, side: TrafficSide, file: string) {
  function* nodes() {
    for (const { id, lat, lng } of data.nodes) yield { id, lat, lng, tags: data.nodeTags.get(id) };
  }
  function* ways() {
    for (const { id, refs, tags } of data.ways) {
      yield { id, refs, tags: { driving_side: side, ...graphTags(tags) } };
    }
  }
  const relations = data.relations.filter(({ tags }) => !isTimedTurnRestriction(tags));
  return writeFile(file, osmBlocks({ nodes: nodes(), ways: ways(), relations }));
}
