// The map's names and the user's text pass through the same steps, so that they meet as equals.
import anyAscii from "any-ascii";
import { LRUCache } from "lru-cache";
import { unique } from "../collections";

// Scripts written without spaces count each character as a word.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
export const WORD = new RegExp(`\\d+|[${UNSPACED}]|(?:(?![${UNSPACED}])[\\p{L}\\p{M}])+`, "gu");
const SPELLED_OUT: Record<string, string> = { ä: "ae", ö: "oe", ø: "oe", ü: "ue", å: "aa" };

const lowerCase = (text: string) => text.normalize("NFKC").toLowerCase();

/** Lower case without accents. Latin letters and all digits become ASCII; other scripts stay. */
export const fold = (text: string) =>
  lowerCase(text.replace(/[ºª°№]/g, " "))
    .normalize("NFD")
    .replace(/(?<!\p{sc=Devanagari}|\p{sc=Thai})\p{Mn}|\p{Cf}/gu, "")
    .normalize("NFC")
    .replace(/(?![a-z\d])[\p{sc=Latin}\p{Nd}ʼʻ]/gu, (letter) => anyAscii(letter).toLowerCase())
    .replaceAll("ς", "σ")
    // Swedish shortens words with a colon: S:t, 2:a.
    .replace(/(?<=[a-z]):(?=[a-z])/g, "");

export const toWords = (text: string): string[] => fold(text).match(WORD) ?? [];

export const isNumber = (word: string) => /^\d/.test(word);

export const hasWords = (text: string) => /[\p{L}\p{Nd}]/u.test(text);

/** A map repeats the same few towns, streets and postcodes many times over. */
function remembered<Result extends string | string[]>(work: (text: string) => Result) {
  const results = new LRUCache<string, Result>({ max: 20_000, memoMethod: work });
  return (text: string) => results.get(text) ?? results.memo(text);
}

/** Equal for names that differ only in case, spaces, punctuation and how accents are written. */
export const nameKey = remembered((name) =>
  toWords(name)
    .join("")
    .replace(/(?<=[aou])e|(?<=a)a/g, ""),
);

export const postcodeWord = remembered((postcode) => toWords(postcode).join(""));

/** "FL-9490" is the postcode 9490. */
export const withoutCountry = (postcode: string) =>
  postcode.trim().replace(/^[a-z]{1,2}-(?=\d{3})/i, "");

/** A name's words as written, with its accents spelled out, and in Latin letters. */
export const spellingsOf = remembered((name) => {
  if (/^[ -~]*$/.test(name)) return [toWords(name).join(" ")];
  const spelledOut = lowerCase(name).replace(/[äöøüå]/g, (letter) => SPELLED_OUT[letter] ?? letter);
  const inLatin = anyAscii(name.replace(/[ьъ]/gi, "").replace(/[ºª°№]/g, " "));
  return unique([name, spelledOut, inLatin].map((spelling) => toWords(spelling).join(" ")));
});

const POSTCODES = [
  /\d{4}-\d{3}|\d{5}-\d{3,4}/, // Portugal, Brazil, United States
  /\d{3} \d{2}(?=,? *(\p{L}{3}|$))/u, // Sweden, Czechia, Greece
  /[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}/, // United Kingdom
  /[a-z]\d[a-z] ?\d[a-z]\d/, // Canada
];

/** Postcodes written in parts, whose parts must not be read as house numbers. */
export const POSTCODE = new RegExp(
  `\\b(?:${POSTCODES.map(({ source }) => source).join("|")})\\b`,
  "gu",
);
