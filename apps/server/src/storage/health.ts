import type { Db } from "./tables";

export const pingDatabase = (db: Db) => db.selectFrom("openList").select("revision").execute();
