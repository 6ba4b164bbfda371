// Splits an .osm.pbf file into its blocks. The parser's own stream does that too, but on a bad
// file it throws outside any promise and can't tell a cut-off file from a foreign one.
import { open, type FileHandle } from "node:fs/promises";
import { inflateSync } from "node:zlib";
import { parse } from "osm-pbf-parser-node";
import { PbfReader } from "pbf";
import type { OsmRelation, OsmTags, OsmType } from "../osmWriter";
import { RegionFileProblem } from "./problem";

export type OsmEntity =
  | { type: "node"; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: "way"; id: number; refs: number[]; tags?: OsmTags }
  | { type: "relation"; id: number; members: OsmRelation["members"]; tags?: OsmTags };

type EntityOf<Type extends OsmType> = Extract<OsmEntity, { type: Type }>;

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 2 ** 10;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;

/** What a group holds, by the number of its one field. */
const GROUP_TYPES: Record<number, OsmType> = { 1: "node", 2: "node", 3: "way", 4: "relation" };

const PBF_START = /^\0\0.{4}OSMHeader/s;
const OTHER_FORMATS: [start: string | RegExp, problem: string][] = [
  [/<!doctype html|<html/i, "is an HTML page, as a failed download leaves behind"],
  [/<\?xml|<osm/, "is XML"],
  ["\x1f\x8b", "is a gzip archive"],
  ["BZh", "is a bzip2 archive"],
  ["PK\x03\x04", "is a zip archive"],
];

const cutOff = () => new RegionFileProblem("is cut off part-way. Download it again.");
const damaged = (cause?: unknown) =>
  new RegionFileProblem("is damaged. Download it again.", { cause });

/** The file's entities of the given types, or else all of them, a block at a time. */
export async function* readOsm<Type extends OsmType = OsmType>(
  path: string,
  ...types: Type[]
): AsyncGenerator<EntityOf<Type>[]> {
  const isWanted = (type?: OsmType) => types.length === 0 || types.includes(type as Type);
  const readEntities = (blob: Buffer) => {
    const block = inflated(blob);
    if (!typesIn(block).some(isWanted)) return [];
    return (parse(block, {}) as EntityOf<Type>[]).filter(({ type }) => isWanted(type));
  };
  for await (const blob of dataBlobs(path)) yield decoded(readEntities, blob);
}

/** Refuses a file of another format, or a cut-off one, without decoding it. */
export async function checkOsmFile(path: string): Promise<void> {
  const blobs = dataBlobs(path);
  while (!(await blobs.next()).done);
}

async function* dataBlobs(path: string): AsyncGenerator<Buffer> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    await checkFormat(file);
    let position = 0;
    const next = async (length: number, limit: number) => {
      if (length > limit) throw damaged();
      if (position + length > size) throw cutOff();
      const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
      position += length;
      return buffer;
    };
    while (position < size) {
      const headerLength = (await next(4, 4)).readUInt32BE();
      const header = decoded(readHeader, await next(headerLength, MAX_HEADER_BYTES));
      const blob = await next(header.size, MAX_BLOCK_BYTES);
      if (header.type === "OSMData") yield blob;
      else if (header.type !== "OSMHeader") throw damaged();
    }
  } finally {
    await file.close();
  }
}

async function checkFormat(file: FileHandle): Promise<void> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(512), 0, 512, 0);
  if (bytesRead === 0) throw new RegionFileProblem("is empty.");
  const start = buffer.toString("latin1", 0, bytesRead);
  if (PBF_START.test(start)) return;
  const [, problem = "is in an unknown format"] =
    OTHER_FORMATS.find(([mark]) =>
      typeof mark === "string" ? start.startsWith(mark) : mark.test(start),
    ) ?? [];
  throw new RegionFileProblem(`${problem}. An OpenStreetMap .osm.pbf extract is needed.`);
}

function decoded<Value>(read: (bytes: Buffer) => Value, bytes: Buffer): Value {
  try {
    return read(bytes);
  } catch (error) {
    throw error instanceof RegionFileProblem ? error : damaged(error);
  }
}

const readHeader = (bytes: Buffer) =>
  new PbfReader(bytes).readFields(
    (field, header, pbf) => {
      if (field === 1) header.type = pbf.readString();
      if (field === 3) header.size = pbf.readVarint();
    },
    { type: "", size: 0 },
  );

function inflated(blob: Buffer): Buffer {
  const [zlibData] = new PbfReader(blob).readFields<Uint8Array[]>((field, found, pbf) => {
    if (field === 3) found.push(pbf.readBytes());
  }, []);
  if (!zlibData) {
    throw new RegionFileProblem("isn't packed with zlib. Rewrite it with `osmium cat`.");
  }
  return inflateSync(zlibData, { maxOutputLength: MAX_BLOCK_BYTES });
}

/** Looks only at the start of each group, which costs nothing beside decoding it. */
const typesIn = (block: Buffer) =>
  new PbfReader(block).readFields<(OsmType | undefined)[]>((field, types, pbf) => {
    if (field !== 2) return;
    const [firstKey = 0] = pbf.readBytes();
    types.push(GROUP_TYPES[firstKey >> 3]);
  }, []);
