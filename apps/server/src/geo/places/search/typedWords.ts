import { isBlockWord } from "../text/houseNumbers";
import { fold, isNumber, POSTCODE, WORD } from "../text/words";

export interface TypedWord {
  text: string;
  /** A suffix is what follows a number as part of it: the "a" of "12 a", the "14" of "12-14". */
  role: "word" | "number" | "suffix" | "postcode";
  afterComma: boolean;
}

const MOST_WORDS = 20;
const TOKEN = new RegExp(`(?<postcode>${POSTCODE.source})|${WORD.source}`, "gu");
/** Which flat, and words that only announce the number: nothing that the map knows. */
const ASIDE =
  /(?<!\p{L})(?:(?:apt|apartment|flat|suite|unit|floor|lgh|кв)\.? *#?\d+[a-z]?\b|(?:no|nr|д|дом)\.? *(?=\d))/gu;
const NUMBER_SIGN = /\bn\.?[º°]/gi;

/** Whether a word goes on with the house number that `previous` is part of. */
function continuesNumber(previous: TypedWord | undefined, gap: string, word: string) {
  if (previous?.role !== "number" && previous?.role !== "suffix") return false;
  if (isBlockWord(word)) return true;
  if (isNumber(word)) return /^( *[-–/] *)?$/.test(gap) || isBlockWord(previous.text);
  return word.length === 1 && !gap.includes(",");
}

export function readTypedWords(typed: string): TypedWord[] {
  const text = fold(typed.replace(NUMBER_SIGN, " ")).replace(ASIDE, " ");
  const words: TypedWord[] = [];
  let end = 0;
  let afterComma = false;
  for (const match of [...text.matchAll(TOKEN)].slice(0, MOST_WORDS)) {
    const [word] = match;
    const gap = text.slice(end, match.index);
    afterComma ||= gap.includes(",") && words.some(({ role }) => role === "word");
    end = match.index + word.length;

    let role: TypedWord["role"] = isNumber(word) ? "number" : "word";
    if (match.groups?.postcode) role = "postcode";
    else if (continuesNumber(words.at(-1), gap, word)) role = "suffix";
    words.push({ text: word.replace(/[ -]/g, ""), role, afterComma });
  }
  return words;
}
