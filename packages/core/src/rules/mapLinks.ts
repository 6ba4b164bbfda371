// Reads the place out of a map app's link. Nothing is fetched. It is in core because links are
// often longer than search text may be, so the app reads them before it asks.
import { plainAddress } from "../fields/address";

const LINK = /\bgeo:.*|\b(?:[a-z]+:\/\/|[a-z\d.-]+\.(?:com|org|net|gl)\/)\S*/i;
const LONGITUDE_FIRST = /^(?:\w+:\/\/)?[^/]*\b(?:yandex\.|2gis\.|mapy\.\w+\/fnc\/)/i;

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES} *[,~_] *${DEGREES}(?!\.?\d| +[^\s(])`;
/** Google lists a route's stops in its path, before the view and the data. */
const lastStop = (stop: string) => `/dir/[^@?=]*/${stop}/?(?:@|data=|\\?|$)`;

/** Where links hold their marker or destination. */
const MARKERS = [
  lastStop(`'?${PAIR}'?`),
  `/dir/(?=.*!2d${DEGREES}).*!1d${DEGREES}`, // The last named stop of Google's route
  `^.*!3d${DEGREES}!4d${DEGREES}`, // Google's place
  `^(?=.*[?&]mlat=${DEGREES}).*[?&]mlon=${DEGREES}`, // OpenStreetMap
  `[?&]source=coor&id=(?=[^,]*,${DEGREES})${DEGREES}`, // Mapy, longitude first
  `[?&]rtext=[^&]*~(?=[^,]*,${DEGREES})${DEGREES}`, // Yandex's route, its one pair with latitude first
  `[?&](?:destination=|daddr=|end=|rtp=[^&]*~pos\\.|to=(?:ll\\.)?|route=[^&]*;)${PAIR}`,
  `[?&](?:q|query|coordinate|pin|pt|sp|whatshere\\[point\\])=(?:loc: ?|point\\.)?${PAIR}`,
  `/(?:place|search|l)/${PAIR}`,
  `^geo: *(?!0(?:\\.0+)?,0(?:\\.0+)?\\?)${DEGREES} *, *${DEGREES}`,
  `^(?=.*[?&]lat=${DEGREES}).*[?&](?:lon|lng)=${DEGREES}`,
  `^(?!.*[?&](?:daddr|text)=).*[?&]ll=${PAIR}`, // Apple's and Waze's pin, which `q` only names
].map((source) => new RegExp(source, "i"));

/** Where a link without a marker holds an address or a name. */
const WORDS = [
  /[?&](?:destination|daddr|address)=([^&#]+)/i,
  /[?&](?:q|query|text|where1)=([^&#]+)/i,
  /\/(?:place|search)\/([^/?#@=]+)(?![^/?#])/i,
  new RegExp(lastStop("([^/@?=]+)"), "i"),
];

/** The middle of a link's view, which may be far from what the link names. */
const VIEWS = [
  `^(?=.*[?&]y=${DEGREES}).*[?&]x=${DEGREES}`,
  `(?:[?&](?:center|cp|map|m)=|/@)${PAIR}`,
  `#(?:map=)?[\\d.]+/${DEGREES}/${DEGREES}`,
].map((source) => new RegExp(source, "i"));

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

/** The first that a link has of its marker, its words and its view. A short link has none. */
function placeIn(link: string) {
  const words = firstMatch(WORDS, link)?.[1];
  const pair = firstMatch(words ? MARKERS : [...MARKERS, ...VIEWS], link)?.slice(1);
  if (!pair) return words;
  if (LONGITUDE_FIRST.test(link)) pair.reverse();
  return pair.map((degrees) => Number(degrees).toFixed(6)).join(", ");
}

/** What to search for, in plain characters: the place in a link, or else the text around it. */
export function searchTextOf(typed: string): string {
  const [link = ""] = LINK.exec(typed) ?? [];
  return plainAddress(placeIn(unescaped(link)) ?? typed.replace(link, ""));
}
