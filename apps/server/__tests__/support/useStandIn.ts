import { afterEach, beforeEach, expect } from "vitest";
import { createClient, type Client } from "../../demo/client";
import { startStandIn, type StandIn, type StandInOptions } from "./standIn";
import { useDatabase } from "./useDatabase";

/** A fresh stand-in for each test, on the project's database. No test may make it log a fault. */
export function useStandIn(options?: StandInOptions) {
  const server = {} as StandIn & { guest: Client };
  const emptyDatabase = useDatabase();
  beforeEach(async () => {
    const standIn = await startStandIn({ ...options, db: await emptyDatabase() });
    Object.assign(server, standIn, { guest: createClient(standIn.url) });
  });
  afterEach(async () => {
    await server.close();
    expect(server.logged.filter((line) => line.includes('"status":500'))).toEqual([]);
  });
  return server;
}

/** A time `ms` from now on the stand-in's clock. */
export const timeIn = ({ clock }: StandIn, ms: number) => new Date(clock.now() + ms).toISOString();

/** The status and code of each reply, sorted, for calls made at once. */
export const outcomes = (replies: { status: number; code?: string }[]) =>
  replies.map(({ status, code }) => (code ? `${status} ${code}` : `${status}`)).sort();
