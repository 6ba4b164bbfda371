import { addTo } from "../collections";
import { nameKey, toWords } from "./words";

/** Each line is a short form, then the words that it can stand for. */
const WHOLE_WORDS = `
  st street saint sankt sant santo stora; str strasse straat street strada stræde; rd road
  ave avenue; av avenue avenida avinguda; avda avenida; blvd boulevard; bd boulevard; ln lane
  dr drive doctor doutor doktor; ct court; pl place platz plaza plaça plac; sq square; hwy highway
  pkwy parkway; ter terrace; cres crescent; cl close; mt mount; ft fort; stn station; ctr center centre
  center centre; n north norra nord; s south södra süd são san; e east; w west; ö östra
  v västra via vägen vei vej; ne northeast; nw northwest; se southeast; sw southwest
  ste sainte; sta santa sankta; sto santo; sr senhor; sra senhora señora; d dom dona don
  r rua rue; tv travessa; trav travessa; pç praça; pça praça; pc praça; lg largo; lgo largo; estr estrada
  al alameda allee aleja; c calle carrer; ctra carretera; pza plaza piazza; pso paseo; cso corso
  vle viale; ch chemin; rte route; imp impasse; prof professor; gen general; eng engenheiro
  g gatan gata gate gade gasse gatvė gamla; hbf hauptbahnhof; bhf bahnhof; bf bahnhof
  ul ulica ulice ulitsa; u utca; nám náměstí; cad caddesi; cd caddesi; sok sokak; sk sokak; jl jalan
  ул улица; пр проспект проезд; прт проспект; просп проспект; прд проезд; пер переулок; пл площадь
  наб набережная; бр бульвар; бул бульвар; ш шоссе; туп тупик; мкр микрорайон; вул вулиця
  б большая большой; м малая малый; οδ οδός; λεωφ λεωφόρος`;

/** The same for the ends of compounds: Hauptstr., Linnég., Kungsv. */
const ENDINGS = `
  str strasse straat stræde; g gatan gata gade gasse; gt gata gate; v vägen vej vei veien; vn veien
  pl platz platsen plads plein; ln laan; k katu; w weg; gata gatan; väg vägen`;

/** Maps short forms to their words and words to their short forms, since maps hold both. */
function readPairs(table: string) {
  const partners = new Map<string, string[]>();
  for (const [short, ...words] of table.split(/[;\n]/).map(toWords)) {
    if (!short) continue;
    for (const word of words) {
      addTo(partners, short, word);
      addTo(partners, word, short);
    }
  }
  return partners;
}

const wholeWords = readPairs(WHOLE_WORDS);
const endings = [...readPairs(ENDINGS)];

/** Other ways to write a folded word. Most of the compounds exist nowhere, which does no harm. */
export function otherFormsOf(word: string): string[] {
  const compounds = endings
    .filter(([ending]) => word.length > ending.length + 1 && word.endsWith(ending))
    .flatMap(([ending, others]) => others.map((other) => word.slice(0, -ending.length) + other));
  return [...(wholeWords.get(word) ?? []), ...compounds];
}

const PARTICLE = /^(d[aeou]s?|del|d|l|la|le|of|the)$/;
const MOST_KEYS = 50;

/** Keys shared by sloppy copies of a name, such as "R. Firmeza" and "Rua da Firmeza". Its own is first. */
export function looseKeysOf(name: string) {
  let spellings = [""];
  for (const word of toWords(name).filter((word) => !PARTICLE.test(word))) {
    const forms = [word, ...otherFormsOf(word)];
    spellings = spellings.flatMap((start) => forms.map((form) => start + form)).slice(0, MOST_KEYS);
  }
  return spellings.map(nameKey);
}
