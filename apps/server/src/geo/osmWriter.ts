// Writes the OpenStreetMap PBF format: https://wiki.openstreetmap.org/wiki/PBF_Format
// The numbers passed to the writer are the field numbers of its two .proto files.
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

export type OsmTags = Record<string, string>;

export interface OsmNode {
  id: number;
  lat: number;
  lng: number;
  tags?: OsmTags;
}

export interface OsmWay {
  id: number;
  refs: number[];
  tags: OsmTags;
}

export interface OsmMap {
  nodes: OsmNode[];
  ways: OsmWay[];
}

type Fields = (pbf: PbfWriter) => void;
/** A tag list as pairs of positions in the block's string table. */
type TagIndexer = (tags?: OsmTags) => [key: number, value: number][];

const ENTITIES_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

/** The bytes of an .osm.pbf file, sorted by id as the router's builder demands. */
export function encodeOsm({ nodes, ways }: OsmMap): Uint8Array {
  const header = message((pbf) => {
    pbf.writeStringField(4, "OsmSchema-V0.6");
    pbf.writeStringField(4, "DenseNodes");
  });
  return Buffer.concat([
    fileBlock("OSMHeader", header),
    ...sortedBatches(nodes).map((batch) => dataBlock((index) => nodeGroup(batch, index))),
    ...sortedBatches(ways).map((batch) => dataBlock((index) => wayGroup(batch, index))),
  ]);
}

function sortedBatches<Entity extends { id: number }>(entities: Entity[]): Entity[][] {
  const sorted = entities.toSorted((a, b) => a.id - b.id);
  return Array.from({ length: Math.ceil(sorted.length / ENTITIES_PER_BLOCK) }, (_, batch) =>
    sorted.slice(batch * ENTITIES_PER_BLOCK, (batch + 1) * ENTITIES_PER_BLOCK),
  );
}

function message(fields: Fields): Uint8Array {
  const pbf = new PbfWriter();
  fields(pbf);
  return pbf.finish();
}

const nest = (pbf: PbfWriter, field: number, fields: Fields) =>
  pbf.writeMessage(field, () => fields(pbf), null);

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

const units = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);

function nodeGroup(nodes: OsmNode[], index: TagIndexer): Uint8Array {
  const tagsEndedByZero = nodes.flatMap((node) => [...index(node.tags).flat(), 0]);
  return message((pbf) =>
    nest(pbf, 2, () => {
      pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
      pbf.writePackedSVarint(8, deltas(nodes.map((node) => units(node.lat))));
      pbf.writePackedSVarint(9, deltas(nodes.map((node) => units(node.lng))));
      pbf.writePackedVarint(10, tagsEndedByZero);
    }),
  );
}

function wayGroup(ways: OsmWay[], index: TagIndexer): Uint8Array {
  return message((pbf) => {
    for (const way of ways) {
      const tags = index(way.tags);
      const keys = tags.map(([key]) => key);
      const values = tags.map(([, value]) => value);
      nest(pbf, 3, () => {
        pbf.writeVarintField(1, way.id);
        pbf.writePackedVarint(2, keys);
        pbf.writePackedVarint(3, values);
        pbf.writePackedSVarint(8, deltas(way.refs));
      });
    }
  });
}

function dataBlock(encodeGroup: (index: TagIndexer) => Uint8Array): Uint8Array {
  // Position 0 is reserved as the end mark of a node's tags.
  const positions = new Map<string, number>();
  const positionOf = (text: string) => {
    const position = positions.get(text) ?? positions.size + 1;
    positions.set(text, position);
    return position;
  };
  const group = encodeGroup((tags = {}) =>
    Object.entries(tags).map(([key, value]) => [positionOf(key), positionOf(value)]),
  );
  const block = message((pbf) => {
    nest(pbf, 1, () => ["", ...positions.keys()].forEach((text) => pbf.writeStringField(1, text)));
    pbf.writeBytesField(2, group);
  });
  return fileBlock("OSMData", block);
}

function fileBlock(type: "OSMHeader" | "OSMData", content: Uint8Array): Uint8Array {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}
