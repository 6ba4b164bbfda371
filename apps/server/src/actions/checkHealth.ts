import { pingDatabase } from "../storage/health";
import type { Context } from "./context";

/** Routing and search are ready before the server listens, so only the database can be away. */
export async function checkHealth({ db }: Context) {
  await pingDatabase(db);
  return { status: "ok" } as const;
}
