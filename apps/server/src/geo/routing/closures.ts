// Roads that close for part of every year, such as `motor_vehicle:conditional=no @ (Nov-Apr)`.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { HOUR_MS, type Point, type VehicleType } from "@ride-cargo/core";
import type { OsmTags, OsmWay } from "../osmWriter";
import { timeZoneFileIn } from "./config";
import { writeTimeZoneFile } from "./timeZoneFile";

/** A month and day, as "04-30". */
export type DayOfYear = string;

export interface Closure {
  first: DayOfYear;
  last: DayOfYear;
  trucksOnly: boolean;
}

/** It has every day, so it stands for all years. */
export const LEAP_YEAR = 2024;

const CLOSURES_FILE = "closures.json";
const DEGREES_AN_HOUR = 15;
const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const TRAFFIC_KEYS = ["access", "vehicle", "motor_vehicle", "motorcar", "hgv"];

const CLOSED_WHEN = /(?:^|;)\s*no\s*@\s*(?:\(([^)]*)\)\s*|([^;(]*))(?=;|$)/g;
const MONTH = `(${MONTHS.join("|")})[a-z]*`;
/** "Nov-Apr", "Oct 15-May 01", "Dec 24-26", "Jul" or "Dec 25", once its spaces are gone. */
const DATES = new RegExp(`^${MONTH}(\\d\\d?)?(?:[-–](?:${MONTH})?(\\d\\d?)?)?$`);

const dayOf = (time: number): DayOfYear => new Date(time).toISOString().slice(-19, -14);

/** By the sun, since an extract names no time zone. */
export const dayAt = (time: number, { lng }: Point) =>
  dayOf(time + (lng / DEGREES_AN_HOUR) * HOUR_MS);

function readDates(text: string) {
  const [, firstMonth, firstDay, lastMonth, lastDay] = DATES.exec(text.replace(/\s/g, "")) ?? [];
  if (!firstMonth) return [];
  const start = MONTHS.indexOf(firstMonth);
  const end = MONTHS.indexOf(lastMonth ?? firstMonth);
  const endDay = lastMonth ? lastDay : (lastDay ?? firstDay);
  const endOfMonth = Date.UTC(LEAP_YEAR, end + 1, 0);
  return {
    first: dayOf(Date.UTC(LEAP_YEAR, start, Number(firstDay ?? 1))),
    last: dayOf(Math.min(endOfMonth, Date.UTC(LEAP_YEAR, end, Number(endDay ?? 31)))),
  };
}

/** Leaves out those that also depend on the hour, the weekday, the year or the weather. */
export const closuresOf = (tags: OsmTags): Closure[] =>
  TRAFFIC_KEYS.flatMap((key) =>
    Array.from(tags[`${key}:conditional`]?.toLowerCase().matchAll(CLOSED_WHEN) ?? [])
      .flatMap(([, bracketed, bare = ""]) => (bracketed ?? bare).split(";"))
      .flatMap(readRule)
      .map((dates) => ({ ...dates, trucksOnly: key === "hgv" })),
  );

/** In "Jun,Jul 10:00-18:00" the hours belong to both months. */
function readRule(rule: string) {
  const parts = rule.split(",");
  const ranges = parts.flatMap(readDates);
  return ranges.length === parts.length ? ranges : [];
}

/** The same closures, in the one spelling that the graph builder is sure to read. */
export function closureTags(closures: Closure[]): OsmTags {
  const spell = (day: DayOfYear) => `${MONTHS[Number(day.slice(0, 2)) - 1]} ${day.slice(3)}`;
  const tagFor = (key: string, trucksOnly: boolean) => {
    const ranges = closures
      .filter((closure) => closure.trucksOnly === trucksOnly)
      .map(({ first, last }) => `${spell(first)}-${spell(last)}`);
    return ranges.length > 0 && { [`${key}:conditional`]: `no @ (${ranges.join(";")})` };
  };
  return { ...tagFor("motor_vehicle", false), ...tagFor("hgv", true) };
}

/**
 * Call it before the graph is built. Valhalla keeps trips from passing along a closed road but not
 * from ending on one, so the closures are also kept beside the graph, for choosing stops.
 */
export function saveClosures(ways: Iterable<OsmWay>, graphDir: string) {
  const byWay: Record<number, Closure[]> = {};
  for (const { id, tags } of ways) {
    const closures = closuresOf(tags);
    if (closures.length > 0) byWay[id] = closures;
  }
  mkdirSync(graphDir, { recursive: true });
  writeFileSync(join(graphDir, CLOSURES_FILE), JSON.stringify(byWay));
  writeTimeZoneFile(timeZoneFileIn(graphDir));
}

const covers = ({ first, last }: Closure, day: DayOfYear) =>
  first <= last ? first <= day && day <= last : first <= day || day <= last;

export function openClosures(graphDir: string) {
  const json = readFileSync(join(graphDir, CLOSURES_FILE), "utf8");
  const byWay = JSON.parse(json) as Record<number, Closure[]>;
  return {
    isClosed: (wayId: number, vehicle: VehicleType, day: DayOfYear) =>
      (byWay[wayId] ?? []).some(
        (closure) => covers(closure, day) && (vehicle === "truck" || !closure.trucksOnly),
      ),
  };
}
