import { unique } from "../collections";
import { appendLists, collectLists, listAt } from "../lists";
import { isCommon, PROMINENCE, rarity, SLOTS, type WordIndex } from "../search/wordIndex";
import { KINDS } from "../text/kinds";
import { postcodeWord, spellingsOf } from "../text/words";
import type { Entry } from "./entries";
import type { Localities } from "./localities";

function contextWordsOf(entry: Entry, { districtOf, postcodeNear }: Localities) {
  const { type, town, detail, distinction, context } = entry;
  const district = type === "town" ? undefined : districtOf(entry)?.name;
  const words = new Set((entry.postcodes || postcodeWord(postcodeNear(entry) ?? "")).split(" "));
  for (const text of [...(town?.commonNames ?? []), district, detail, distinction, context]) {
    for (const spelling of text ? spellingsOf(text) : []) {
      for (const word of spelling.split(" ")) words.add(word);
    }
  }
  words.delete("");
  return [...words];
}

/** Numbers texts in the order in which they are first seen. */
function numberOf(numbers: Map<string, number>, text: string) {
  const known = numbers.get(text);
  if (known === undefined) numbers.set(text, numbers.size);
  return known ?? numbers.size - 1;
}

function collectWords(entries: Entry[], localities: Localities) {
  const wordIds = new Map<string, number>();
  const spellingIds = new Map<string, number>();
  const [inNames, bearers, contexts] = [collectLists(), collectLists(), appendLists()];
  entries.forEach((entry, entryId) => {
    const main = spellingsOf(entry.name);
    for (const spelling of unique([...main, ...entry.otherNames.flatMap(spellingsOf)])) {
      if (!spelling) continue;
      const isNew = !spellingIds.has(spelling);
      const id = numberOf(spellingIds, spelling);
      bearers.add(id, entryId * 2 + (main.includes(spelling) ? 0 : 1));
      const words = isNew ? spelling.split(" ", SLOTS) : [];
      words.forEach((word, position) =>
        inNames.add(numberOf(wordIds, word), id * SLOTS + position),
      );
    }
    contexts.add(contextWordsOf(entry, localities).map((word) => numberOf(wordIds, word)));
  });

  const words = [...wordIds.keys()].sort();
  const sortedIds = new Uint32Array(words.length);
  words.forEach((word, position) => (sortedIds[numberOf(wordIds, word)] = position));
  const sorted = (id: number) => sortedIds[id] ?? 0;
  const { starts, items } = contexts.finish();
  return {
    words,
    inNames: inNames.finish(words.length, sorted),
    bearers: bearers.finish(spellingIds.size),
    contexts: { starts, items: items.map(sorted) },
  };
}

export function buildWordIndex(entries: Entry[], localities: Localities): WordIndex {
  const { words, inNames, bearers, contexts } = collectWords(entries, localities);

  const usesBefore = new Uint32Array(words.length + 1);
  for (const word of contexts.items) usesBefore[word + 1] = (usesBefore[word + 1] ?? 0) + 1;
  const rarities = new Float32Array(words.length);
  const weights = new Float32Array(bearers.starts.length - 1);
  for (let word = 0; word < words.length; word++) {
    const spellings = Array.from(listAt(inNames, word), (item) => Math.floor(item / SLOTS));
    const uses = spellings.reduce((sum, spelling) => sum + listAt(bearers, spelling).length, 0);
    const inNamesRarity = rarity(uses, bearers.items.length);
    rarities[word] = inNamesRarity;
    for (const spelling of spellings) weights[spelling] = (weights[spelling] ?? 0) + inNamesRarity;
    usesBefore[word + 1] = (usesBefore[word + 1] ?? 0) + (usesBefore[word] ?? 0) + uses;
  }

  const inContexts = collectLists();
  const listed = words.map((_, word) => !isCommon({ usesBefore, bearers }, word, word + 1));
  entries.forEach((_, entryId) => {
    for (const word of listAt(contexts, entryId)) if (listed[word]) inContexts.add(word, entryId);
  });

  const ofKind = collectLists();
  entries.forEach(({ kind }, entryId) => kind && ofKind.add(kind.id, entryId));
  const column = (valueOf: (entry: Entry) => number) => new Float32Array(entries.map(valueOf));
  return {
    words,
    usesBefore,
    rarities,
    inNames,
    inContexts: inContexts.finish(words.length),
    weights,
    bearers,
    contexts,
    lats: column(({ lat }) => lat),
    lngs: column(({ lng }) => lng),
    prominence: column(({ type }) => PROMINENCE[type]),
    ofKind: ofKind.finish(KINDS.length),
  };
}
