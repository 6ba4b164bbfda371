// A region's tiles in one SQLite file, whose page cache keeps the busy ones in bounded memory.
import type { TileAddress } from "@ride-cargo/core";
import Database from "better-sqlite3";

export interface Tile extends TileAddress {
  data: Uint8Array;
}

const CACHE_KIB = 16 * 1024;

export function writeTiles(file: string, tiles: Iterable<Tile>): void {
  const database = new Database(file);
  try {
    database.exec("CREATE TABLE tiles (z INT, x INT, y INT, data BLOB, PRIMARY KEY (z, x, y))");
    const insert = database.prepare<Tile>("INSERT INTO tiles VALUES (@z, @x, @y, @data)");
    database.transaction(() => {
      for (const tile of tiles) insert.run(tile);
    })();
  } finally {
    database.close();
  }
}

export function openTiles(file: string) {
  const database = new Database(file, { readonly: true });
  database.pragma(`cache_size = -${CACHE_KIB}`);
  const select = database.prepare<TileAddress, Pick<Tile, "data">>(
    "SELECT data FROM tiles WHERE z = @z AND x = @x AND y = @y",
  );
  return {
    read: (address: TileAddress) => select.get(address)?.data ?? new Uint8Array(),
    close: () => void database.close(),
  };
}
