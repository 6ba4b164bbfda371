// Splits an .osm.pbf file into its blocks. The parser's own stream does that too, but on a bad
// file it throws outside any promise and can't tell a cut-off file from a foreign one.
import { open, type FileHandle } from "node:fs/promises";
import { inflateSync } from "node:zlib";
import { parse } from "osm-pbf-parser-node";
import { PbfReader } from "pbf";
import type { OsmTags } from "../osmWriter";
import { RegionFileProblem } from "./problem";

export type OsmEntity =
  | { type: "node"; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: "way"; id: number; refs: number[]; tags?: OsmTags }
  | { type: "relation" };

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 2 ** 10;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;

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

/** The file's nodes, ways and relations, a block at a time. */
export async function* readOsm(path: string): AsyncGenerator<OsmEntity[]> {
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
      if (header.type === "OSMData") yield decoded(readEntities, blob);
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

function readEntities(blob: Buffer): OsmEntity[] {
  const [zlibData] = new PbfReader(blob).readFields<Uint8Array[]>((field, found, pbf) => {
    if (field === 3) found.push(pbf.readBytes());
  }, []);
  if (!zlibData) {
    throw new RegionFileProblem("isn't packed with zlib. Rewrite it with `osmium cat`.");
  }
  return parse(inflateSync(zlibData, { maxOutputLength: MAX_BLOCK_BYTES }), {}) as OsmEntity[];
}
