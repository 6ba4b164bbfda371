// Flats, floors and doors. The map knows none of them, and their numbers aren't house numbers.
import { isRange } from "./houseNumbers";

const raw = String.raw;
const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join("|")})`;

const FLOOR = anyOf(`floor fl level lvl andar piso planta piano [eé]tage etasje stock stockwerk og
  obergeschoss v[aå]n v[aå]ning tr trappor sal verdieping pi[eę]tro kat этаж эт`);
const FLAT = anyOf(`flat apartment apt unit suite ste room rm building bldg block door staircase
  entrance hab habita[cç][aã]o apartamento apto ap casa sala loja bloco fra[cç]{1,2}[aã]o porta puerta pta escalera esc
  departamento de?pto appartement appt app b[aâ]timent b[aâ]t escalier porte appartamento interno
  int scala wohnung whg top t[uü]r stiege aufgang zimmer l[aä]genhet lgh uppg[aå]ng leilighet
  lejlighed bus mieszkanie lokal lok daire квартира кв офис оф подъезд под`);
/** These also end names, as in "Coffee Shop 12 Main St". */
const PREMISES = anyOf(`shop office studio buzzer oficina escrit[oó]rio bureau b[uü]ro`);
const SIDE = anyOf(`direit[oa] dto? dta drt dir esquerd[oa] esqo? frente frt tr[aá]s traseiras
  derecha dcha izquierda izq izda gauche droite links rechts left right th tv mf`);
/** Floors and wings that have a name in place of a number. */
const NAMED = anyOf(raw`r/c r[eé]s[-\s]do[-\s]ch[aã]o bajo [aá]tico entresuelo rdc
  rez[-\s]de[-\s]chauss[eé]e eg dg erdgeschoss dachgeschoss hinterhaus vorderhaus basement penthouse`);
const SPELLED = anyOf(`ground top first second third fourth fifth sixth seventh eighth ninth tenth
  primeiro segund[oa] terceiro quarto quinto primera? tercera? cuarto
  premier deuxi[eè]me troisi[eè]me quatri[eè]me primo secondo terzo erste[rn]? zweite[rn]? dritte[rn]?`);

const MARKED = raw`\d{1,2}\.?[ºª°]`;
const ORDINAL = raw`(?:${MARKED}|\d{1,2}(?:st|nd|rd|th|er|[eè][rm]e|[eoa.]|:[ae]|-?й)|${SPELLED})`;
/** "3", "3b", "B", "B-12", and "2/1" unless that ends in the house number. */
const ID = raw`(?:\d{1,4}(?:[/.-]\d{1,4}(?=,|$| \d))?[ºª°]?\p{L}?|(?<!\p{L})\p{L}(?:-?\d{1,4})?)`;
/** These can be part of a street's name, so they count only once a number has been typed. */
const AFTER_NUMBER = raw`(?<=\d.*[ ,-])(?:${[
  raw`\d{1,2} ?${FLOOR}(?!\.? ?\d{1,2}\b)`,
  raw`(?:\d{1,2}[.o]? ?(?!th)|\d{1,2}\.? |st\.? )${SIDE}`,
  raw`${MARKED}(?! d[eio] )\p{L}?`,
  raw`(?<=\d, ?|\d - )\d{1,2}(?:[ -]?\p{L})?(?=,|$| \d{4})`,
  raw`m\.? ?\d{1,3}`,
  raw`# ?${ID}`,
  NAMED,
].join("|")})`;
/** The "12a" of "Main St 12a floor 3" is no ordinal. */
const NOT_THE_HOUSE = raw`(?!(?<=^\D+)\d+[eoa.] ?${FLOOR}\.? ?\d)`;
/** The "Scala" of "Via della Scala 12" is no staircase. */
const NOT_THE_STREET = raw`(?<!(?:^| )(?:d[aeou]|del|della|la) )`;
const PART = raw`(?:${[
  raw`${NOT_THE_HOUSE}${ORDINAL} ?${FLOOR}(?: flat(?! ${ID}\b,))?`,
  raw`${NOT_THE_STREET}(?:${FLAT}|${FLOOR})[.:]? ?(?:#|n[or]?\.?[º°]? ?(?=\d))?${ID}`,
  raw`(?<=^|, ?|\d )${PREMISES} ${ID}`,
  raw`${MARKED} ?(?!tv)${SIDE}`,
  raw`^(?:# ?${ID}(?=,? \d)|(?:\d{1,2}|g)/f(?=,))`,
  AFTER_NUMBER,
].join("|")})`;
/** After a floor may come a side or a door's letter. "Tv. da" starts a street, though. */
const NEXT_PART = raw`[ ,.-]{0,3}(?:${PART}|${SIDE}[º°]?(?!\.? d[aeo]s? )|(?<!\p{L})\p{L}(?=,|$))`;
const UNIT = new RegExp(raw`(?<![\p{L}\d])${PART}(?:${NEXT_PART}){0,3}(?![\p{L}\d])`, "giu");

/** "3/12 Main St" and Canada's "3-12 Main St" start with the flat; "Ringstraße 12/3" ends with it. */
const FLAT_FIRST = /^(\d{1,4}\p{L}?|\p{L}\d{0,3}) ?([/-]) ?(\d[\p{L}\d/-]*)(?=,? [\p{L}\d])/u;
const FLAT_LAST = /(?<=\p{L}[., ]+)(\d+\p{L}?)(?: ?\/ ?\d+\p{L}?)+/u;

/** The text without its flat or floor, and that as it was typed. Undefined if it has none. */
type UnitSplit = (text: string) => { rest: string; unit: string } | undefined;

const tidy = (text: string) => text.replace(/ +/g, " ").replace(/^[ ,]+| $/g, "");

export const splitWordedUnit: UnitSplit = (typed) => {
  const text = tidy(typed);
  const unit = text.match(UNIT)?.join(" ").replace(/[ ,]+/g, " ");
  return unit ? { rest: text.replace(UNIT, " "), unit } : undefined;
};

export const splitJoinedUnit: UnitSplit = (typed) => {
  const text = tidy(typed);
  const [first, flat, joint, house = ""] = FLAT_FIRST.exec(text) ?? [];
  if (first && !(joint === "-" && isRange(Number(flat), Number(house)))) {
    const rest = text.slice(first.length);
    // In Scotland's "2/1, 12 Main St" both parts are the flat's.
    return { rest: /^,? \d+\p{L}? /u.test(rest) ? rest : house + rest, unit: first };
  }
  const [last] = FLAT_LAST.exec(text) ?? [];
  return last ? { rest: text.replace(FLAT_LAST, "$1"), unit: last } : undefined;
};
