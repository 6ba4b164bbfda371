// What search keeps on disk: labels and house numbers in SQLite, read a row at a time, and the
// word and position indexes as flat arrays, which load at once and take little memory.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { deserialize, serialize } from "node:v8";
import type { Place, Point } from "@ride-cargo/core";
import Database from "better-sqlite3";
import type { StreetPieces } from "./nearby";
import type { WordIndex } from "./search/wordIndex";
import { houseKeys } from "./text/houseNumbers";

export interface Indexes {
  words: WordIndex;
  streets: StreetPieces;
  housePoints: ArrayBufferLike;
  /** Stands in for the position of a user who gives none. */
  centre: Point | null;
}

/** An entry is anything found by name: a street, a town or a named place. */
export type StoredHouse = Place & { entryId: number; number: string };

const ROWS_FILE = "places.sqlite";
const INDEXES_FILE = "places.index";

export function writeStore(dir: string, entries: Place[], houses: StoredHouse[], indexes: Indexes) {
  mkdirSync(dir, { recursive: true });
  rmSync(join(dir, ROWS_FILE), { force: true });
  const db = new Database(join(dir, ROWS_FILE));
  db.exec(`
    CREATE TABLE entries (id INTEGER PRIMARY KEY, label TEXT, lat REAL, lng REAL);
    CREATE TABLE houses (id INTEGER PRIMARY KEY, label TEXT, lat REAL, lng REAL, entryId INTEGER);
    CREATE TABLE numbers (
      entryId INTEGER, key TEXT, rank INTEGER, houseId INTEGER,
      PRIMARY KEY (entryId, key, rank, houseId)
    ) WITHOUT ROWID`);
  const addEntry = db.prepare("INSERT INTO entries VALUES (?, ?, ?, ?)");
  const addHouse = db.prepare("INSERT INTO houses VALUES (?, ?, ?, ?, ?)");
  const addNumber = db.prepare("INSERT INTO numbers VALUES (?, ?, ?, ?)");
  db.transaction(() => {
    entries.forEach(({ label, lat, lng }, id) => addEntry.run(id, label, lat, lng));
    houses.forEach(({ label, lat, lng, entryId, number }, id) => {
      addHouse.run(id, label, lat, lng, entryId);
      houseKeys(number).forEach((key, rank) => addNumber.run(entryId, key, rank, id));
    });
  })();
  db.close();
  writeFileSync(join(dir, INDEXES_FILE), serialize(indexes));
}

export function openStore(dir: string) {
  const indexes = deserialize(readFileSync(join(dir, INDEXES_FILE))) as Indexes;
  const db = new Database(join(dir, ROWS_FILE), { readonly: true });
  const entry = db.prepare<[number], Place>("SELECT label, lat, lng FROM entries WHERE id = ?");
  const house = db.prepare<[number], Place & { entryId: number }>(
    "SELECT label, lat, lng, entryId FROM houses WHERE id = ?",
  );
  const numbered = db.prepare<[number, string], Place>(
    `SELECT label, lat, lng FROM numbers JOIN houses ON id = houseId
     WHERE numbers.entryId = ? AND key = ? ORDER BY rank LIMIT 1`,
  );
  return {
    ...indexes,
    entry: (id: number) => entry.get(id),
    house: (id: number) => house.get(id),
    houseNumbered: (entryId: number, key: string) => numbered.get(entryId, key),
  };
}

export type Store = ReturnType<typeof openStore>;
