import type { DataContext } from "../actions/context";
import { systemClock } from "../services/clock";
import { createLog } from "../services/log";
import type { Settings } from "../settings";
import { existingSqliteFile, openDatabase } from "../storage/database";
import type { Db } from "../storage/tables";

export type Print = (line: string) => void;

export type Command = (settings: Settings, argument: string, print: Print) => Promise<void>;

export async function withOpen<T>(opening: Promise<Db>, work: (db: Db) => Promise<T>) {
  const db = await opening;
  return work(db).finally(() => db.destroy());
}

/** Users' text must not move a terminal's cursor, start a line or reverse what follows. */
const asText = (line: string) =>
  line.replace(
    /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );

/** A command that works on the server's database, beside the server, and gives lines to print. */
export const databaseCommand =
  (work: (context: DataContext, argument: string) => Promise<string[]>): Command =>
  async (settings, argument, print) => {
    if (!settings.databaseUrl) existingSqliteFile(settings);
    const lines = await withOpen(openDatabase(settings, createLog(process.stderr)), (db) =>
      work({ db, settings, clock: systemClock }, argument),
    );
    for (const line of lines) print(asText(line));
  };

/** Lines of labels and their values, in two columns. A null value leaves its line out. */
export function twoColumns(rows: (readonly [label: string, value: string | number | null])[]) {
  const width = Math.max(...rows.map(([label]) => label.length)) + 2;
  return rows.flatMap(([label, value]) =>
    value === null ? [] : `${label}:`.padEnd(width) + value,
  );
}
