import type { Geo } from "../geo/types";
import { createBackground } from "../services/background";
import type { Clock } from "../services/clock";
import type { Log } from "../services/log";
import type { Mailer } from "../services/mail";
import type { Settings } from "../settings";
import { createPresenceWriter } from "../storage/presenceWriter";
import { createErasedDataOverwriter } from "../storage/overwriteErasedData";
import type { Db } from "../storage/tables";
import { createEtas } from "./tracking/etas";
import { createOpenList } from "./matching/openList";

export interface Parts {
  settings: Settings;
  db: Db;
  geo: Geo;
  clock: Clock;
  mailer: Mailer | null;
  log: Log;
  /** The data is throw-away. */
  demo: boolean;
}

/** What actions work with: the injected parts, and what this process keeps in memory. */
export const createContext = (parts: Parts) => ({
  ...parts,
  background: createBackground(parts.log),
  etas: createEtas(parts.geo, parts.log),
  overwriteErasedData: createErasedDataOverwriter(parts.db),
  pollOpenList: createOpenList(parts.db),
  presenceWriter: createPresenceWriter(parts.db, () => parts.clock.now()),
});

export type Context = ReturnType<typeof createContext>;

/** Enough for the actions that the operator's commands share, which run without a region. */
export type DataContext = Pick<Parts, "db" | "clock" | "settings">;
