import { pointSchema, type Point } from "@ride-cargo/core";
import anyAscii from "any-ascii";
import plusCodes from "pluscodes";
import { cheapest } from "../collections";

const raw = String.raw;
const NUMBER = raw`\d+(?:\.\d+)?`;
/** Degrees, with minutes and seconds if any. Only the last part can have decimals. */
const ANGLES = [
  raw`\d+(?: ?[°:] ?| )\d+(?: ?[':] ?| )${NUMBER}(?: ?")?`,
  raw`\d+(?: ?[°:] ?| )${NUMBER}(?: ?')?`,
  raw`${NUMBER}(?: ?°)?`,
];
const ANGLE = `(?:${ANGLES.join("|")})`;
/** "O" is west in Romance languages and east in Germanic ones. */
const COMPASS = "[NSEWO]";
const LETTERED = [`${COMPASS} ?${ANGLE}`, `-?${ANGLE} ?${COMPASS}`];
/** So many decimals mean coordinates whatever stands around them. */
const LONG_DECIMAL = raw`(?:${COMPASS} ?)?[+-]?\d{1,3}\.\d{4,}(?: ?°)?(?: ?${COMPASS})?`;

const alone = (half: string, gap: string) => new RegExp(`^(${half})${gap}(${half})$`, "i");
/** Among words, only a capital is a compass letter. */
const inText = (half: string, gap: string) =>
  new RegExp(raw`(?<![\p{L}\d]|\d\.)(${half})${gap}(${half})(?![\p{L}\d]|\.\d)`, "u");
const PAIRS = [
  ...LETTERED.map((half) => alone(half, "[ ,;/]*")),
  ...ANGLES.map((angle) => alone(`[+-]?${angle}`, "[ ,;/]+")),
  alone(LONG_DECIMAL, "[ ,;/]+"),
  ...LETTERED.map((half) => inText(half, "[ ,;/]*")),
  inText(LONG_DECIMAL, "[ ,;/]+"),
];
/** Without these it may be an address, such as Utah's "50 N 100 W". */
const PRECISE = /\.\d(?:\d|.*\.\d)|°.*'|\d[ :]\d+[ :]\d.*[NSEW]/i;
const TWO_ANGLES = /(?:(?:\d\.\d{4}|° ?[\d.]+ ?').*){2}/;
const LONGITUDE_FIRST = /\b(?:lng|lon|long|longitude)\W*\d.*\blat(?:itude)?\W*\d/i;
const PLUS_CODE = /(?<!\w)((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})/i;

function normalised(text: string) {
  const plain = text
    .replace(/[º˚]/g, "°")
    .replace(/\p{Nd}/gu, (digit) => anyAscii(digit))
    .replace(/"?\b(?:lat|lon|lng)[a-z]*"? ?[.:=]?|[()[\]{}]|\.$/gi, " ")
    .replace(/\b(?:north|south|east|west)\b/gi, (side) => side.charAt(0).toUpperCase())
    .replace(/ +/g, " ")
    .trim()
    .replace(/(?<=[,;] ?)- (?=\d)/g, "-");
  return /\d\.\d/.test(plain) ? plain : plain.replace(/(\d+),(\d+)/g, "$1.$2");
}

function degreesOf(angle: string, negative: RegExp) {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.match(/[\d.]+/g)?.map(Number) ?? [];
  if (minutes >= 60 || seconds > 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (negative.test(angle) ? -1 : 1);
}

function readDegrees(typed: string, near: Point | null) {
  const text = normalised(typed);
  const pairs = PAIRS.map((pair) => pair.exec(text))
    .filter((pair) => pair !== null)
    .filter(([whole]) => PRECISE.test(whole));
  const [, ...halves] = cheapest(pairs, ({ index }) => index) ?? [];
  if (/[EWO]/i.test(halves[0] ?? "") || LONGITUDE_FIRST.test(typed)) halves.reverse();
  const [lat = "", lng = ""] = halves;
  if (!lat || /[EWO]/i.test(lat) || /[NS]/i.test(lng)) return undefined;
  const west = near && near.lng < 0 ? /[-WO]/i : /[-W]/i;
  return pointSchema.safeParse({ lat: degreesOf(lat, /[-S]/i), lng: degreesOf(lng, west) }).data;
}

/** Also when they can't be read. Their digits then mustn't be looked for among names. */
export const looksLikeCoordinates = (text: string) => TWO_ANGLES.test(normalised(text));

/** A short code repeats about every 100 km, and means the place nearest to the user. */
function readPlusCode(text: string, near: Point | null) {
  const code = PLUS_CODE.exec(text)?.[1]?.toUpperCase();
  const full = code && near && plusCodes.expand(code, { latitude: near.lat, longitude: near.lng });
  const area = full && plusCodes.decode(full);
  return area ? pointSchema.safeParse({ lat: area.latitude, lng: area.longitude }).data : undefined;
}

/** The point that plain text gives in decimal degrees, in minutes and seconds, or as a plus code. */
export const readCoordinates = (text: string, near: Point | null): Point | undefined =>
  readDegrees(text, near) ?? readPlusCode(text, near);
