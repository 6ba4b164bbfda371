// What search keeps on disk: labels and numbers in SQLite, read a row at a time, and the word and
// position indexes as flat arrays, which load at once and take little memory.
import { mkdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import type { Bounds, Place, Point } from "@ride-cargo/core";
import Database from "better-sqlite3";
import { readIndex, writeIndex } from "./indexFiles";
import { openLines, type Lines } from "./lines";
import { openRoads, type RoadIndex } from "./roads";
import type { WordIndex } from "./search/wordIndex";
import type { Outline } from "./shapes";
import { houseKeys } from "./text/houseNumbers";

export type Airport = { entryId: number; bounds: Bounds; outline: Outline };

export interface Indexes {
  words: WordIndex;
  roads: RoadIndex;
  /** Where each address lies. That of one house is a line without length. */
  addresses: Lines;
  airports: Airport[];
  /** Stands in for the position of a user who gives none. */
  centre: Point | null;
}

/** The numbers along an interpolation line. `first` may be the higher. */
export type NumberRange = { first: number; last: number; step: number };

/** An entry is anything found by name: a street, a town or a named place. */
type House = Place & { entryId: number };
type AddressRow = { id: number; streetId: number; houseId: number | null };
type RangeRow = NumberRange & { entryId: number; addressId: number };
export type Postcode = Place & { key: string };

const ROWS_FILE = "places.sqlite";

export function createStore(dir: string) {
  mkdirSync(dir, { recursive: true });
  rmSync(join(dir, ROWS_FILE), { force: true });
  const db = new Database(join(dir, ROWS_FILE));
  db.exec(`
    BEGIN;
    CREATE TABLE entries (id INTEGER PRIMARY KEY, label TEXT, lat REAL, lng REAL, takesNumber INTEGER);
    CREATE TABLE houses (id INTEGER PRIMARY KEY, label TEXT, lat REAL, lng REAL, entryId INTEGER);
    CREATE TABLE numbers (
      entryId INTEGER, key TEXT, rank INTEGER, houseId INTEGER,
      PRIMARY KEY (entryId, key, rank, houseId)
    ) WITHOUT ROWID;
    CREATE TABLE addresses (id INTEGER PRIMARY KEY, streetId INTEGER, houseId INTEGER);
    CREATE TABLE ranges (entryId INTEGER, first INTEGER, last INTEGER, step INTEGER, addressId INTEGER);
    CREATE INDEX rangesByEntry ON ranges (entryId);
    CREATE TABLE postcodes (key TEXT, label TEXT, lat REAL, lng REAL);
    CREATE INDEX postcodesByKey ON postcodes (key)`);
  const insertInto = (table: string, columns: number) => {
    const insert = db.prepare(`INSERT INTO ${table} VALUES (${Array(columns).fill("?").join()})`);
    return (...row: unknown[]) => Number(insert.run(row).lastInsertRowid);
  };
  const entry = insertInto("entries", 5);
  const house = insertInto("houses", 5);
  const number = insertInto("numbers", 4);
  const address = insertInto("addresses", 3);
  const range = insertInto("ranges", 5);
  const postcode = insertInto("postcodes", 4);
  return {
    addEntry: (id: number, { label, lat, lng }: Place, takesNumber: boolean) =>
      entry(id, label, lat, lng, Number(takesNumber)),
    addHouse({ label, lat, lng, entryId }: House, houseNumber: string) {
      const id = house(null, label, lat, lng, entryId);
      houseKeys(houseNumber).forEach((key, rank) => number(entryId, key, rank, id));
      return id;
    },
    addAddress: ({ id, streetId, houseId }: AddressRow) => address(id, streetId, houseId),
    addRange: ({ entryId, first, last, step, addressId }: RangeRow) =>
      range(entryId, first, last, step, addressId),
    addPostcode: ({ key, label, lat, lng }: Postcode) => postcode(key, label, lat, lng),
    /** Gives the number of houses. */
    finish(indexes: Indexes) {
      const houses = db.prepare("SELECT count(*) FROM houses").pluck().get() as number;
      db.exec("COMMIT").close();
      for (const [name, index] of Object.entries(indexes)) {
        writeIndex(dir, name, index);
      }
      return houses;
    },
  };
}

export type StoreWriter = ReturnType<typeof createStore>;

export function openStore(dir: string) {
  const read = <Name extends keyof Indexes>(name: Name) => readIndex(dir, name) as Indexes[Name];
  const indexes = {
    words: read("words"),
    roads: openRoads(read("roads")),
    addresses: openLines(read("addresses")),
    airports: read("airports"),
    centre: read("centre"),
  };
  const db = new Database(join(dir, ROWS_FILE), { readonly: true });
  // Keeps the read lock, which other readers share, in place of taking it anew for each row.
  db.pragma("locking_mode = EXCLUSIVE");
  const entry = db.prepare<[number], Place>("SELECT label, lat, lng FROM entries WHERE id = ?");
  const takesNumber = db.prepare<[number]>("SELECT 1 FROM entries WHERE id = ? AND takesNumber");
  const streetOf = db
    .prepare<[number], number>("SELECT streetId FROM addresses WHERE id = ?")
    .pluck();
  const houseAt = db.prepare<[number], House>(
    `SELECT label, lat, lng, streetId AS entryId FROM addresses JOIN houses ON houses.id = houseId
     WHERE addresses.id = ?`,
  );
  const numbered = db.prepare<[number, string], Place & { rank: number }>(
    `SELECT label, lat, lng, rank FROM numbers JOIN houses ON id = houseId
     WHERE numbers.entryId = ? AND key = ? ORDER BY rank LIMIT 1`,
  );
  const closest = db.prepare<[number, number], Point & { gap: number }>(
    `SELECT lat, lng, gap FROM houses JOIN (
       SELECT houseId, min(abs(CAST(key AS INTEGER) - ?)) AS gap FROM numbers WHERE entryId = ?
     ) ON id = houseId`,
  );
  const range = db.prepare<{ entryId: number; number: number }, RangeRow>(
    `SELECT * FROM ranges WHERE entryId = @entryId AND (@number - first) % step = 0
     AND @number BETWEEN min(first, last) AND max(first, last)`,
  );
  const postcodes = db.prepare<[string], Place>(
    "SELECT label, lat, lng FROM postcodes WHERE key = ?",
  );
  return {
    ...indexes,
    entry: (id: number) => entry.get(id) as Place,
    takesNumber: (entryId: number) => Boolean(takesNumber.get(entryId)),
    streetOf: (addressId: number) => streetOf.get(addressId),
    houseAt: (addressId: number) => houseAt.get(addressId),
    houseNumbered: (entryId: number, key: string) => numbered.get(entryId, key),
    /** The street's house whose number differs least, and by how much. */
    houseClosestTo: (entryId: number, number: number) => closest.get(number, entryId),
    rangeWith: (entryId: number, number: number) => range.get({ entryId, number }),
    isPostcode: (key: string) => Boolean(postcodes.get(key)),
    postcodeAreas: (key: string) => postcodes.all(key),
  };
}

export type Store = ReturnType<typeof openStore>;
