import { fromCents, type Takings } from "@ride-cargo/core";
import { sumTakings } from "../../storage/orders";
import type { Context } from "../context";

export async function readTakings(
  { db, settings: { currency } }: Context,
  providerId: string,
  since: string,
): Promise<Takings> {
  const { jobs, cents } = await sumTakings(db, providerId, Date.parse(since), currency);
  return { jobs, amount: fromCents(cents), currency };
}
