import { searchResultSchema } from "@ride-cargo/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { at, drawMap, openMap } from "./smallMap";

const { map, node, street, house } = drawMap();
node([0, 0], { place: "city", name: "Göteborg", "name:en": "Gothenburg" });
const STREETS = `Linnégatan|Linnéplatsen|Åvägen|Södra Vägen|S:t Sigfridsgatan|Hauptstraße|Münzgasse
  Karl-Marx-Straße|Nørregade|Main Street|Main Road|5th Avenue|6th Avenue|St Mary's Road
  Rua de Santa Catarina|Rua 31 de Janeiro|Avenida dos Aliados|Rua de São João|Ulica Łąkowa
  улица Гончарова|Щёлковский проспект|Οδός Ερμού|南京东路|شارع النيل|Carrer de l'Aldosa`.split(
  /\||\n +/,
);
STREETS.forEach((name, row) => street(name, [0, row * 0.1]));
const numbers = {
  Linnégatan: ["4", "12", "12A", "36"],
  "Main Street": ["3", "12", "20-24", "46;48"],
  Hauptstraße: ["7b", "12-14"],
  "Rua 31 de Janeiro": ["31", "112"],
  "улица Гончарова": ["2", "17", "17А к2", "вл4"],
};
for (const [name, list] of Object.entries(numbers)) {
  const north = STREETS.indexOf(name) * 0.1 + 0.01;
  list.forEach((number, door) => house(name, number, [door * 0.05, north]));
}
node([1, 0], { tourism: "museum", name: "Sjöfartsmuseet", "name:en": "Maritime Museum" });
node([1, 1], { amenity: "cafe", name: "Sandeman", alt_name: "Port Cellar;The Cave" });
node([1, 2], { amenity: "cafe", name: "J. Lima" });
node([1, 0.5], { amenity: "cafe", name: "Lima" });
const { labels, search } = await openMap(map);

describe.each([
  ["Linnégatan", "linnegatan", "LINNÉG", "Linne\u0301gatan", "linneg.", "linne gatan", "linne g"],
  ["Linnégatan", "linegatan", "linnegataan", "linnegaran", "linengatan", "ilnnegatan", "linegat"],
  [
    "Linnégatan",
    "linnegatan gothenburg",
    "Goeteborg Linnegatan",
    "ｌｉｎｎｅｇａｔａｎ",
    "linne\u00adgatan",
  ],
  ["Linnégatan 999", "Linnégatan 999", "Linnégatan 999, 413 36 Göteborg"],
  ["Åvägen", "avagen", "aavaegen"],
  ["Södra Vägen", "sodra v", "s vagen", "sodravagen", "vagen soedra"],
  ["S:t Sigfridsgatan", "st sigfridsg", "sankt sigfridsgatan"],
  ["Hauptstraße", "hauptstrasse", "HAUPTSTRASSE", "Haupt Str.", "Hauptstr.", "haupt strase"],
  ["Münzgasse", "munzgasse", "muenzgasse", "muenzgase"],
  ["Karl-Marx-Straße", "karl marx str", "karlmarxstrasse", "karl marxstr.", "marx"],
  ["Nørregade", "norregade", "noerregade", "nörregade"],
  ["Main Road", "main rd", "rd main"],
  ["5th Avenue", "5th ave", "5 av"],
  ["St Mary's Road", "saint marys rd", "St. Mary’s Road"],
  ["Rua de Santa Catarina", "r. sta catarina", "catarina santa"],
  ["Avenida dos Aliados", "Av. Aliados"],
  ["Rua 31 de Janeiro", "rua 31 de janeiro", "Rua 31 de Janeiro, 4000-112"],
  ["Ulica Łąkowa", "ul. lakowa"],
  ["улица Гончарова", "ул. гончарова", "Гончарова ул", "гончраова", "goncharova"],
  ["Щёлковский проспект", "щелковский пр.", "пр-т Щелковский", "шелковский"],
  ["Οδός Ερμού", "ΕΡΜΟΥ", "οδος ερμ"],
  ["南京东路", "南京东路", "南京"],
  ["شارع النيل", "النيل"],
  ["Carrer de l'Aldosa", "C/ de l’Aldosa", "aldosa"],
  ["Sjöfartsmuseet", "maritime museum", "sjofart"],
  ["Sandeman", "the cave", "sande"],
  ["J. Lima", "j. lima"],
  ["Linnégatan 12", "linnegatan 12", "12 linnegatan", "Linnégatan12", "Linnégatan nr 12"],
  ["Linnégatan 12", "Linnégatan 12, 413 04 Göteborg, Sweden"],
  ["Linnégatan 12c", "linneg 12c"],
  ["Linnégatan 12-14", "Linnégatan 12-14"],
  ["Linnégatan 12A", "linnegatan 12a", "Linnégatan 12 A", "12 a linnegatan"],
  [
    "12 Main Street",
    "12 Main St",
    "Main Street 12",
    "Flat 3, 12 Main St",
    "12 Main St Apt 3, SW1A 1AA",
  ],
  ["20-24 Main Street", "22 main st", "20 – 24 main st"],
  ["48 Main Street", "48 main st"],
  ["Hauptstraße 12-14", "Hauptstr. 12-14", "14 Haupt Str"],
  ["Hauptstraße 7b", "hauptstr 7"],
  ["Rua 31 de Janeiro 31", "rua 31 de janeiro 31"],
  ["Rua 31 de Janeiro 112", "R. 31 de Janeiro, nº 112, 2º", "112 rua 31 janeiro"],
  ["улица Гончарова вл4", "гончарова вл. 4", "гончарова 4"],
  ["улица Гончарова 17А к2", "ул. Гончарова, д. 17а, корп. 2", "17А к2 гончарова"],
])("%s", (place, ...typings) => {
  it.each(typings)("is first for %s", (typed) => {
    expect(labels(typed)[0]).toBe(`${place}, Göteborg`);
  });
});

it.each(["", "   ", "?!, -", "🚕", "zzyzx", "12"])("finds nothing for %j", (typed) => {
  expect(labels(typed)).toEqual([]);
});

it("answers any text with at most 8 valid places", () => {
  const pieces = fc.constantFrom(
    ...STREETS,
    "s",
    "a",
    "12",
    "-",
    ",",
    "st",
    "&",
    "/",
    "flat",
    "3º",
    "geo:",
    "bar",
    "__proto__",
    "\uffff",
  );
  const texts = fc.oneof(
    fc.string({ unit: "binary", maxLength: 200 }),
    fc.array(pieces, { maxLength: 60, size: "max" }).map((all) => all.join(" ").slice(0, 200)),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const found = search(text, at(0, 0));
      expect(searchResultSchema.array().max(8).parse(found)).toEqual(found);
    }),
    { seed: 1, numRuns: 200 },
  );
});
