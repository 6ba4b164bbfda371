import { unique } from "../collections";
import { isNumber, toWords } from "./words";

const LONGEST_RANGE = 20;
/** Russian numbers go on to name a block or wing: "7 корпус 2", "7 с1". */
const BLOCK_WORD = /^(к)(?:орп|орпус)?$|^(с)(?:тр|троение)?$/;

export const isBlockWord = (word: string) => BLOCK_WORD.test(word);

/** Equal for "12a" and "12 A", and for "7к2" and "7 корпус 2". */
export const houseKey = (words: string[]) =>
  words.map((word) => word.replace(BLOCK_WORD, "$1$2")).join(" ");

/** Whether two numbers can be the ends of one building, on one side of the street. */
export const isRange = (first: number, last: number) =>
  Math.abs(last - first) <= LONGEST_RANGE && (last - first) % 2 === 0;

/** The numbers from the first of "12-16" to the last. */
function rangeOf(words: string[]) {
  if (words.length !== 2 || !words.every(isNumber)) return [];
  const [first = 0, last = 0] = words.map(Number).sort((a, b) => a - b);
  if (!isRange(first, last)) return words;
  return Array.from({ length: (last - first) / 2 + 1 }, (_, step) => String(first + step * 2));
}

/** The keys that find a house, the exact one first: "12-16" is also found as 14, and "12a" as 12. */
export function houseKeys(number: string) {
  const words = toWords(number);
  // Letters before the number, as in the Russian "вл4", may be left out.
  const numbered = words.slice(words.findIndex(isNumber));
  const range = /[-–]/.test(number) ? rangeOf(words) : [];
  // A Czech house such as "791/41" goes by either number.
  const parts = /^\d{3,}\//.test(number) ? [houseKey(words.slice(1))] : [];
  return unique([houseKey(words), houseKey(numbered), ...numbered.slice(0, 1), ...range, ...parts]);
}

/** A tag can list several doors: "46;48", "76, 76a". */
export const listedNumbers = (tag: string) =>
  tag
    .split(/[;,]/)
    .map((number) => number.trim())
    .filter((number) => /\d/.test(number));
