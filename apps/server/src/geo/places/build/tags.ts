// What OpenStreetMap's tags mean to search.
import { unique } from "../collections";
import { listedNumbers } from "../text/houseNumbers";
import { nameKey } from "../text/words";

export type Tags = Record<string, string | undefined>;

const DRIVABLE =
  /^(primary|secondary|tertiary|unclassified|residential|living_street|road)(_link)?$/;
const DRIVABLE_AT_A_PINCH = /^(motorway|trunk|service)(_link)?$/;
const NOT_A_STREET = /^(proposed|abandoned|razed|platform|bus_stop|elevator|services|rest_area)$/;
const OTHER_NAME =
  /^((alt|short|official|loc|old|int|reg|nat)_name(:[a-z]{2,3})?|name:[a-z]{2,3}([-_]\w+)?|iata|brand)$/;
const VENUE_KEYS = `aeroway amenity shop tourism leisure office craft healthcare historic club
  public_transport man_made natural landuse junction place building`.split(/\s+/);
const LANDMARK = /^(aerodrome|station|halt|hospital|ferry_terminal|bus_station|mall|stadium)$/;

/** A stop's platforms are often named just "A" or "2", which finds nobody their stop. */
const isPlatformLetter = ({ name = "", highway, railway, public_transport }: Tags) =>
  /^[A-Z]?\d{0,2}$/.test(name) && Boolean(public_transport ?? railway ?? highway === "bus_stop");

/** The name on the sign, then every other one that people may type. Empty for unnamed things. */
export function namesOf(tags: Tags): string[] {
  if (!tags.name || !nameKey(tags.name) || isPlatformLetter(tags)) return [];
  const others = Object.keys(tags).filter((key) => OTHER_NAME.test(key));
  return unique([tags.name, ...others.flatMap((key) => tags[key]?.split(";") ?? [])]);
}

export const isStreet = ({ highway }: Tags) => highway !== undefined && !NOT_A_STREET.test(highway);

/** 0 where a car can best stop, and higher the less it can. */
export function awkwardnessOf({ highway = "", tunnel, access, motor_vehicle, area }: Tags) {
  const closed = /^(no|private)$/.test(motor_vehicle ?? access ?? "");
  const hindered = closed || tunnel === "yes" || area === "yes";
  if (DRIVABLE.test(highway)) return hindered ? 2 : 0;
  if (DRIVABLE_AT_A_PINCH.test(highway)) return hindered ? 2 : 1;
  return 3;
}

/** The kind of place in the map's own word, such as "pharmacy", or undefined if it is no venue. */
export function categoryOf(tags: Tags) {
  if (/^(station|halt|tram_stop)$/.test(tags.railway ?? "")) return tags.railway;
  if (/^(bus_stop|services|rest_area)$/.test(tags.highway ?? "")) return tags.highway;
  const key = VENUE_KEYS.find((key) => tags[key]);
  if (!key) return tags["addr:housenumber"] ? "building" : undefined;
  if (key === "public_transport" && tags[key] !== "station") return "stop";
  return tags[key] === "yes" ? key : tags[key];
}

export const isLandmark = (category: string) => LANDMARK.test(category);

export function addressOf(tags: Tags) {
  const street = tags["addr:street"] ?? tags["addr:place"];
  const numbers = listedNumbers(tags["addr:housenumber"] ?? "");
  return street && nameKey(street) && numbers.length > 0 ? { street, numbers } : undefined;
}
