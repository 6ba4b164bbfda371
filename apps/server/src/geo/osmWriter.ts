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

/** In the order of their codes in the format. */
const OSM_TYPES = ["node", "way", "relation"] as const;
export type OsmType = (typeof OSM_TYPES)[number];

export interface OsmRelation {
  id: number;
  members: { type: OsmType; ref: number; role: string }[];
  tags: OsmTags;
}

export interface OsmMap {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations?: OsmRelation[];
}

/** A map that needn't fit in memory. Each part comes in the order of its ids. */
export interface SortedOsm {
  nodes: Iterable<OsmNode>;
  ways: Iterable<OsmWay>;
  relations: Iterable<OsmRelation>;
}

type Fields = (pbf: PbfWriter) => void;
/** A text's position in the block's string table. */
type Indexer = (text: string) => number;

const ENTITIES_PER_BLOCK = 8000;
export const UNITS_PER_DEGREE = 1e7;

const sorted = <Entity extends { id: number }>(entities: Entity[]) =>
  entities.toSorted((a, b) => a.id - b.id);

/** The bytes of an .osm.pbf file. */
export const encodeOsm = ({ nodes, ways, relations = [] }: OsmMap): Uint8Array =>
  Buffer.concat([
    ...osmBlocks({ nodes: sorted(nodes), ways: sorted(ways), relations: sorted(relations) }),
  ]);

/** The bytes of an .osm.pbf file, a block at a time. */
export function* osmBlocks({ nodes, ways, relations }: SortedOsm): Generator<Uint8Array> {
  const header = message((pbf) => {
    pbf.writeStringField(4, "OsmSchema-V0.6");
    pbf.writeStringField(4, "DenseNodes");
  });
  yield fileBlock("OSMHeader", header);
  yield* dataBlocks(nodes, writeNodes);
  yield* dataBlocks(ways, writeWays);
  yield* dataBlocks(relations, writeRelations);
}

function message(fields: Fields): Uint8Array {
  const pbf = new PbfWriter();
  fields(pbf);
  return pbf.finish();
}

const nest = (pbf: PbfWriter, field: number, fields: Fields) =>
  pbf.writeMessage(field, () => fields(pbf), null);

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

export const units = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);

function writeNodes(pbf: PbfWriter, nodes: OsmNode[], index: Indexer) {
  const tagsEndedByZero: number[] = [];
  for (const { tags } of nodes) {
    for (const [key, value] of tags ? Object.entries(tags) : []) {
      tagsEndedByZero.push(index(key), index(value));
    }
    tagsEndedByZero.push(0);
  }
  nest(pbf, 2, () => {
    pbf.writePackedSVarint(1, deltas(nodes.map((node) => node.id)));
    pbf.writePackedSVarint(8, deltas(nodes.map((node) => units(node.lat))));
    pbf.writePackedSVarint(9, deltas(nodes.map((node) => units(node.lng))));
    pbf.writePackedVarint(10, tagsEndedByZero);
  });
}

function writeIdAndTags(pbf: PbfWriter, { id, tags }: OsmWay | OsmRelation, index: Indexer) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(index));
  pbf.writePackedVarint(3, Object.values(tags).map(index));
}

function writeWays(pbf: PbfWriter, ways: OsmWay[], index: Indexer) {
  for (const way of ways) {
    nest(pbf, 3, () => {
      writeIdAndTags(pbf, way, index);
      pbf.writePackedSVarint(8, deltas(way.refs));
    });
  }
}

function writeRelations(pbf: PbfWriter, relations: OsmRelation[], index: Indexer) {
  for (const relation of relations) {
    const roles = relation.members.map(({ role }) => index(role));
    const types = relation.members.map(({ type }) => OSM_TYPES.indexOf(type));
    nest(pbf, 4, () => {
      writeIdAndTags(pbf, relation, index);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    });
  }
}

function* dataBlocks<Entity>(
  entities: Iterable<Entity>,
  writeGroup: (pbf: PbfWriter, batch: Entity[], index: Indexer) => void,
): Generator<Uint8Array> {
  const batch: Entity[] = [];
  const flush = () => dataBlock((pbf, index) => writeGroup(pbf, batch.splice(0), index));
  for (const entity of entities) if (batch.push(entity) === ENTITIES_PER_BLOCK) yield flush();
  if (batch.length > 0) yield flush();
}

function dataBlock(writeGroup: (pbf: PbfWriter, index: Indexer) => void): Uint8Array {
  // Position 0 is reserved as the end mark of a node's tags.
  const positions = new Map<string, number>();
  const positionOf = (text: string) =>
    positions.get(text) ?? positions.set(text, positions.size + 1).size;
  const group = message((pbf) => writeGroup(pbf, positionOf));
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
