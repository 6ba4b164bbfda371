// What OpenStreetMap's tags mean to search.
import { forbidsStopping } from "../../routing/graphTags";
import { unique } from "../collections";
import { GRADE } from "../roads";
import { listedNumbers } from "../text/houseNumbers";
import { hasWords } from "../text/words";

export type Tags = Record<string, string | undefined>;

const STREET = /^(primary|secondary|tertiary|unclassified|residential|living_street|road)(_link)?$/;
const NOT_A_STREET = /^(proposed|abandoned|razed|platform|bus_stop|elevator|services|rest_area)$/;
const OPEN_TO_CARS = /^(yes|permissive|designated|destination|delivery|customers)$/;
const OTHER_NAME =
  /^((alt|short|official|loc|old|int|reg|nat)_name(:[a-z]{2,3})?|name:[a-z]{2,3}([-_]\w+)?|iata|brand)$/;
const VENUE_KEYS = `aeroway amenity shop tourism leisure office craft healthcare historic club
  public_transport man_made natural landuse junction place building`.split(/\s+/);
const LANDMARK = /^(aerodrome|station|halt|hospital|ferry_terminal|bus_station|mall|stadium)$/;
const BARE_MARK = /^(\d{1,3} ?\p{Lu}?|\p{Lu} ?\d{0,3})$/u;

const isPlatform = ({ public_transport, railway }: Tags) =>
  public_transport === "platform" || railway === "platform";

/** Platforms, ferry lanes and paths are often named just "A" or "2", which tells nobody where. */
const hasBareMark = ({ name = "", highway, railway, public_transport, aeroway }: Tags) =>
  BARE_MARK.test(name) &&
  Boolean(public_transport ?? railway ?? aeroway ?? (highway && !STREET.test(highway)));

/** The name on the sign, then every other one that people may type. Empty for unnamed things. */
export function namesOf(tags: Tags): string[] {
  if (!tags.name || !hasWords(tags.name) || hasBareMark(tags)) return [];
  const others = Object.keys(tags).filter((key) => OTHER_NAME.test(key));
  return unique([tags.name, ...others.flatMap((key) => tags[key]?.split(";") ?? [])]);
}

export const isRoad = (tags: Tags) =>
  tags.highway !== undefined && !NOT_A_STREET.test(tags.highway) && !isPlatform(tags);

export function gradeOf(tags: Tags) {
  const { highway = "", tunnel = "no", area } = tags;
  if (forbidsStopping(tags)) return tunnel === "no" ? GRADE.motorway : GRADE.tunnel;
  const isStreet = STREET.test(highway);
  if (!isStreet && !/^(trunk|service|pedestrian)$/.test(highway)) return GRADE.path;
  const usual = highway === "pedestrian" ? "no" : (tags.access ?? "yes");
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? usual;
  if (!OPEN_TO_CARS.test(access) || area === "yes") return GRADE.closed;
  return isStreet ? GRADE.street : GRADE.service;
}

/** What a place is, in the map's own word such as "pharmacy", or undefined if it is no venue. */
export function categoryOf(tags: Tags) {
  if (/^(station|halt|tram_stop)$/.test(tags.railway ?? "")) return tags.railway;
  if (/^(bus_stop|services|rest_area)$/.test(tags.highway ?? "")) return tags.highway;
  const key = VENUE_KEYS.find((key) => tags[key]);
  if (!key) return tags["addr:housenumber"] ? "building" : undefined;
  if (key === "public_transport" && tags[key] !== "station") return "stop";
  return tags[key] === "yes" ? key : tags[key];
}

export const isLandmark = (category: string) => LANDMARK.test(category);

export const isTerminal = ({ aeroway, building }: Tags) =>
  aeroway === "terminal" || building === "terminal";

/** 0 for a main entrance, 1 for another that visitors can use, and otherwise undefined. */
export function entranceRankOf({ entrance, barrier, access = "" }: Tags) {
  if (entrance === "main") return 0;
  const isWayIn = entrance ? entrance === "yes" : barrier === "gate" || barrier === "entrance";
  return isWayIn && !/^(no|private)$/.test(access) ? 1 : undefined;
}

export function streetOf(tags: Tags) {
  const street = tags["addr:street"] ?? tags["addr:place"];
  return street && hasWords(street) ? street : undefined;
}

export const numbersOf = (tags: Tags) => listedNumbers(tags["addr:housenumber"] ?? "");

export const postcodeOf = (tags: Tags) => tags["addr:postcode"] ?? tags.postal_code;
