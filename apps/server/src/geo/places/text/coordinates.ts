import { pointSchema, type Point } from "@ride-cargo/core";
import anyAscii from "any-ascii";
import plusCodes from "pluscodes";

const raw = String.raw;
const NUMBER = raw`\d+(?:\.\d+)?`;
/** Degrees, with minutes and seconds if any. Only the last part can have decimals. */
const ANGLES = [
  raw`\d+(?: ?[°:] ?| )\d+(?: ?[':] ?| )${NUMBER}(?: ?")?`,
  raw`\d+(?: ?[°:] ?| )${NUMBER}(?: ?')?`,
  raw`${NUMBER}(?: ?°)?`,
];
const ANGLE = `(?:${ANGLES.join("|")})`;
const pairOf = (half: string, gap: string) => new RegExp(`^(${half})${gap}(${half})$`, "i");
const PAIRS = [
  pairOf(`[NSEW] ?${ANGLE}`, "[ ,;/]*"),
  pairOf(`${ANGLE} ?[NSEW]`, "[ ,;/]*"),
  ...ANGLES.map((angle) => pairOf(`[+-]?${angle}`, "[ ,;/]+")),
];
/** So many decimals mean coordinates whatever stands around them. */
const PAIR_IN_TEXT = /(?<![\d.])(-?\d{1,2}\.\d{4,})[ ,;]+(-?\d{1,3}\.\d{4,})/;
/** Without these it may be an address, such as Utah's "50 N 100 W". */
const PRECISE = /\.\d\d|°.*'|\d[ :]\d+[ :]\d.*[NSEW]/i;
const PLUS_CODE = /(?<!\w)((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})/i;

function normalised(text: string) {
  const plain = text
    .replace(/[º˚]/g, "°")
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[−–]/g, "-")
    .normalize("NFKC")
    .replace(/\p{Nd}/gu, (digit) => anyAscii(digit))
    .replace(/\b(?:lat|lon|lng)[a-z]*[.:=]?|[()[\]]/gi, " ")
    .replace(/\b(?:north|south|east|west)\b/gi, (side) => side.charAt(0))
    .replace(/\s+/g, " ")
    .trim();
  return plain.includes(".") ? plain : plain.replace(/(\d+),(\d+)/g, "$1.$2");
}

function degreesOf(angle: string) {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds > 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[-SW]/i.test(angle) ? -1 : 1);
}

function readDegrees(typed: string) {
  const text = normalised(typed);
  if (!PRECISE.test(text)) return undefined;
  const halves =
    [...PAIRS, PAIR_IN_TEXT]
      .map((pair) => pair.exec(text))
      .find(Boolean)
      ?.slice(1) ?? [];
  const [lat = "", lng = ""] = /[EW]/i.test(halves[0] ?? "") ? halves.reverse() : halves;
  if (!lat || /[EW]/i.test(lat) || /[NS]/i.test(lng)) return undefined;
  return pointSchema.safeParse({ lat: degreesOf(lat), lng: degreesOf(lng) }).data;
}

/** A short code repeats about every 100 km, and means the place nearest to the user. */
function readPlusCode(text: string, near: Point | null) {
  const code = PLUS_CODE.exec(text)?.[1]?.toUpperCase();
  const full = code && near && plusCodes.expand(code, { latitude: near.lat, longitude: near.lng });
  const area = full && plusCodes.decode(full);
  return area ? pointSchema.safeParse({ lat: area.latitude, lng: area.longitude }).data : undefined;
}

/** The point that a text gives in decimal degrees, in minutes and seconds, or as a plus code. */
export const readCoordinates = (text: string, near: Point | null): Point | undefined =>
  readDegrees(text) ?? readPlusCode(text, near);
