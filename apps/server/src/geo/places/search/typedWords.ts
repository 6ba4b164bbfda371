import { isBlockWord } from "../text/houseNumbers";
import { fold, isNumber, POSTCODE, WORD } from "../text/words";

export interface TypedWord {
  text: string;
  /** A suffix is what follows a number as part of it: the "a" of "12 a", the "14" of "12-14". */
  role: "word" | "number" | "suffix" | "postcode";
  /** What stands between it and the word before. */
  gap: string;
  afterComma: boolean;
}

export const MOST_WORDS = 20;
const TOKEN = new RegExp(`(?<postcode>${POSTCODE.source})|${WORD.source}`, "gu");
/** Words that only announce the number. */
const ASIDE = /(?<!\p{L})(?:no|nr|num|numero|number|д|дом|вл?|владение)\.? *(?=\d)/gu;
const NUMBER_SIGN = /\bn\.?[º°]/gi;

/** Whether a word goes on with the house number that `previous` is part of. */
function continuesNumber(previous: TypedWord | undefined, gap: string, word: string) {
  if (previous?.role !== "number" && previous?.role !== "suffix") return false;
  if (isBlockWord(word)) return true;
  if (isNumber(word)) return /^( *[-–/] *)?$/.test(gap) || isBlockWord(previous.text);
  return /^(.|bis|ter)$/u.test(word) && /^ ?[-/]? ?$/.test(gap);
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
    words.push({ text: word.replace(/[ -]/g, ""), role, gap, afterComma });
  }
  return words;
}
