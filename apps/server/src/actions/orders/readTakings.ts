/** Only jobs in the server's present currency count, since nothing is converted. */
import {
  DAY_MS,
  fromCents,
  roundKm,
  type Takings,
  type TakingsByDay,
  type TakingsByDayQuery,
} from "@ride-cargo/core";
import { toTimestamp } from "../../services/clock";
import { listCompletedJobs, sumTakings } from "../../storage/takings";
import type { Context } from "../context";

export async function readTakings(
  { db, settings: { currency } }: Context,
  providerId: string,
  since: string,
): Promise<Takings> {
  const { jobs, cents } = await sumTakings(db, providerId, currency, Date.parse(since));
  return { jobs, amount: fromCents(cents), currency };
}

const UTC_DAY = new Intl.DateTimeFormat("en", { timeZone: "UTC" });

export async function readTakingsByDay(
  { db, settings: { currency } }: Context,
  providerId: string,
  { from, days: count, timeZone }: TakingsByDayQuery,
): Promise<TakingsByDay> {
  const utcMidnight = (day: number) => Date.parse(from) + day * DAY_MS;
  // No zone is a day from UTC. Each job is put on its local date, as a local midnight may not exist.
  const [since, until] = [utcMidnight(-1), utcMidnight(count + 1)];
  const completed = await listCompletedJobs(db, providerId, currency, since, until);
  const localDay = new Intl.DateTimeFormat("en", { timeZone });
  const dated = completed.map((job) => ({ ...job, day: localDay.format(job.statusAt) }));

  const days = Array.from({ length: count }, (_, index) => {
    const day = UTC_DAY.format(utcMidnight(index));
    const jobs = dated.filter((job) => job.day === day);
    return {
      date: toTimestamp(utcMidnight(index)).slice(0, from.length),
      jobs: jobs.length,
      amount: fromCents(jobs.reduce((sum, job) => sum + job.offeredCents, 0)),
      distanceKm: roundKm(jobs.reduce((sum, job) => sum + job.distanceKm, 0)),
    };
  });
  return { currency, days };
}
