import { searchTextOf } from "../src/rules/mapLinks";
import { placeOfResult, placeSchema } from "../src/schemas/place";

it.each([
  ["\u202a３／１２ Main\u00a0St\u202c", "3/12 Main St"],
  [" “3–12  Main St” ", "3-12 Main St"],
  ["Rua 1º de Maio 12,\n3ª", "Rua 1º de Maio 12, 3ª"],
])("pasted text is searched for in plain characters: %s", (pasted, text) => {
  expect(searchTextOf(pasted)).toBe(text);
});

describe("a map link", () => {
  it.each([
    "geo:41.14961,-8.61099",
    "GEO:41.14961, -8.61099,90;u=35",
    "geo:41.14961,-8.61099?q=Town Hall",
    "geo:0,0?q=41.14961,-8.61099(Town Hall)",
    "https://www.google.com/maps/@41.14961,-8.61099,17z",
    "maps.google.com/?q=41.14961,-8.61099",
    "I'm here: https://maps.google.com/maps?q=loc:41.14961%2C-8.61099&z=17 come soon",
    "https://www.google.com/maps/search/?api=1&query=41.14961%2C-8.61099",
    "https://www.google.pt/maps/search/41.14961,+-8.61099?entry=tts",
    "https://www.google.com/maps/place/C%C3%A2mara/@41.2,-8.7,12z/data=!4m6!3m5!8m2!3d41.14961!4d-8.61099!16s%2",
    "https://www.google.com/maps/dir/?api=1&origin=41.2,-8.7&destination=41.14961,-8.61099",
    "https://www.google.com/maps/dir/41.2,-8.7/41.14961,-8.61099/@41.17,-8.65,13z",
    "https://www.google.com/maps/dir/A/B/@41.17,-8.65,13z/data=!2m2!1d-8.7!2d41.2!2m2!1d-8.61099!2d41.14961",
    "https://maps.apple.com/?q=Dropped%20Pin&ll=41.14961,-8.61099",
    "https://maps.apple.com/place?address=Porto&coordinate=41.14961,-8.61099",
    "https://www.openstreetmap.org/?mlon=-8.61099&mlat=41.14961#map=12/41.2/-8.7",
    "https://www.openstreetmap.org/#map=19/41.14961/-8.61099",
    "https://www.openstreetmap.org/directions?route=41.2%2C-8.7%3B41.14961%2C-8.61099",
    "https://waze.com/ul?ll=41.14961%2C-8.61099&navigate=yes",
    "https://www.waze.com/live-map/directions?to=ll.41.14961%2C-8.61099",
    "https://www.bing.com/maps?cp=41.14961%7E-8.61099&lvl=16",
    "https://bing.com/maps?cp=41.2~-8.7&sp=point.41.14961_-8.61099_Hall",
    "https://share.here.com/l/41.14961,-8.61099,Hall",
    "https://osmand.net/map?pin=41.14961,-8.61099#9/41.2/-8.7",
    "https://mapy.com/zakladni?x=-8.61099&y=41.14961&z=17",
    "https://yandex.ru/maps/?ll=-8.7%2C41.2&pt=-8.61099,41.14961",
    "https://yandex.ru/maps/?ll=-8.7%2C41.2&mode=routes&rtext=41.2%2C-8.7~41.14961%2C-8.61099",
    "https://www.bing.com/maps/directions?cp=41.2~-8.7&rtp=adr.~pos.41.14961_-8.61099_Hall",
    "https://mapy.com/en/zakladni?source=coor&id=-8.61099%2C41.14961&x=-8.7&y=41.2&z=12",
    "https://mapy.com/fnc/v1/showmap?center=-8.61099,41.14961&zoom=17&marker=true",
    "https://mapy.com/fnc/v1/route?start=-8.7,41.2&end=-8.61099,41.14961",
    "https://www.google.com/maps/dir/A/41.14961,-8.61099/@41.17,-8.65,13z/data=!2m2!1d-8.7!2d41.2!1m0",
    "I'm at geo:41.14961,-8.61099 by the door",
    "See https://waze.com/ul?ll=41.14961,-8.61099.",
  ])("gives its point: %s", (link) => {
    expect(searchTextOf(link)).toBe("41.149610, -8.610990");
  });

  it.each([
    ["geo:0,0?q=Rua de São João 12", "Rua de São João 12"],
    ["https://maps.google.com/?q=3,+12+Main+St", "3, 12 Main St"],
    ["https://maps.apple.com/?q=Home&address=12%20Main%20St", "12 Main St"],
    ["https://www.google.com/maps/place/Rua+de+S%C3%A3o+Jo%C3%A3o", "Rua de São João"],
    ["https://www.google.com/maps/search/12+Main+St/@41.2,-8.7,12z", "12 Main St"],
    ["https://www.google.com/maps/dir/41.2,-8.7/41.3,-8.7/12+Main+St/@41.2,-8.7,12z", "12 Main St"],
    ["https://www.openstreetmap.org/search?query=12%20Main%20St#map=12/41.2/-8.7", "12 Main St"],
    ["https://yandex.com/maps/?ll=-8.7%2C41.2&text=12%20Main%20St", "12 Main St"],
    ["Café Majestic\nhttps://maps.app.goo.gl/Ab12", "Café Majestic"],
    ["https://maps.app.goo.gl/Ab12", ""],
  ])("without a marker gives its words: %s", (link, words) => {
    expect(searchTextOf(link)).toBe(words);
  });

  it.each(["Av.Brasil/Rua do Farol", "3/12 Main St", "Geo Museum"])("is not seen in %s", (text) => {
    expect(searchTextOf(text)).toBe(text);
  });
});

describe("a search result as a stop", () => {
  const house = { label: "12 Main Street, Weston", lat: 60, lng: 10 };

  it("has the flat in its label", () => {
    expect(placeOfResult(house)).toEqual(house);
    expect(placeOfResult({ ...house, unit: "Flat B", unmappedNumber: "12" })).toEqual({
      ...house,
      label: "12 Main Street, Flat B, Weston",
    });
  });

  it("stays short enough for an order", () => {
    const place = placeOfResult({ ...house, label: "🏨".repeat(200), unit: "Flat B" });
    expect(placeSchema.parse(place)).toEqual(place);
  });
});
