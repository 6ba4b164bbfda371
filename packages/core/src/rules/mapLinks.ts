// Reads the place out of a map app's link. Nothing is fetched. It is in core because links are
// often longer than search text may be, so the app reads them before it asks.

const LINK = /\bgeo:.*|\b(?:[a-z]+:\/\/|[a-z\d.-]+\.(?:com|org|net|gl)\/)\S*/i;
const LONGITUDE_FIRST = /^(?:\w+:\/\/)?[^/]*\b(?:yandex|2gis)\./i;

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES} *[,~_] *${DEGREES}(?![\d.]| +[^\s(])`;

/** Where links hold a point. A link's marker comes before the middle of its view. */
const POINTS = [
  `^.*!3d${DEGREES}!4d${DEGREES}`, // Google's place
  `/dir/(?=.*!2d${DEGREES}).*!1d${DEGREES}`, // The end of Google's route
  `^(?=.*[?&]mlat=${DEGREES}).*[?&]mlon=${DEGREES}`, // OpenStreetMap
  `[?&](?:destination=|daddr=|to=(?:ll\\.)?|route=[^&]*;)${PAIR}`,
  `[?&](?:q|query|coordinate|pin|pt|sp|whatshere\\[point\\])=(?:loc: ?|point\\.)?${PAIR}`,
  `/(?:place|search|l|dir/[^@]*)/${PAIR}`,
  `^geo: *(?!0(?:\\.0+)?,0(?:\\.0+)?\\?)${PAIR}`,
  `^(?=.*[?&](?:lat|y)=${DEGREES}).*[?&](?:lon|lng|x)=${DEGREES}`,
  `(?:[?&](?:ll|center|cp|map|m)=|/@)${PAIR}`,
  `#(?:map=)?[\\d.]+/${DEGREES}/${DEGREES}`,
].map((source) => new RegExp(source, "i"));

/** Where a link without a point holds an address or a name. */
const WORDS = [
  /[?&](?:destination|daddr|address)=([^&#]+)/i,
  /[?&](?:q|query|text|where1)=([^&#]+)/i,
  /\/(?:place|search)\/([^/?#]+)/i,
];

function unescaped(link: string) {
  const spaced = link.replaceAll("+", " ");
  try {
    return decodeURIComponent(spaced);
  } catch {
    // A link cut off inside an escape may still hold its point.
    return spaced;
  }
}

const firstMatch = (patterns: RegExp[], text: string) =>
  patterns.map((pattern) => pattern.exec(text)).find(Boolean);

/**
 * What to search for. A link becomes its coordinates, or else its words, or else the text around
 * it, which for a bare short link is empty. Any other text stays as it is.
 */
export function searchTextOf(typed: string): string {
  const [found] = LINK.exec(typed) ?? [];
  if (!found) return typed;
  const link = unescaped(found);
  const pair = firstMatch(POINTS, link)?.slice(1);
  if (!pair) return (firstMatch(WORDS, link)?.[1] ?? typed.replace(found, "")).trim();
  if (LONGITUDE_FIRST.test(link)) pair.reverse();
  return pair.map((degrees) => Number(degrees).toFixed(6)).join(", ");
}
