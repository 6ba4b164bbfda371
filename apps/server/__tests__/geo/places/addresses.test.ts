import { describe, expect, it } from "vitest";
import { at, closeTo, drawMap, openMap } from "./smallMap";

const { map, node, way, wayOf, area, relation, street, house } = drawMap();
node([0, 0], { place: "town", name: "Porto" });
node([20, 0], { place: "village", name: "Vaduz" });

const CATARINA = "Rua de Santa Catarina";
street(CATARINA, [0, 0]);
house(CATARINA, "1", [0, 0.01], { "addr:postcode": "4000-100" });
house(CATARINA, "3", [0.02, 0.01]);
for (const number of [200, 220, 240]) {
  house(CATARINA, String(number), [number / 1000, 0.01], { "addr:postcode": "4000-200" });
}
house(CATARINA, "3", [0.02, 0.012], { tourism: "hotel", name: "Flat Boutique Santa Catarina" });
house(CATARINA, "3", [0.02, 0.014], { shop: "books", name: "Andar Direito" });
node([1, 0], { amenity: "bar", name: "Porta 4" });
const OTHER_HOUSES = {
  "Main Street": ["2", "3", "12"],
  Ringstraße: ["3", "12", "791/41"],
  "улица Гончарова": ["2", "17", "17/2"],
  "Rua 1º de Maio": ["1", "12"],
  "Rua da Porta": ["5"],
};
Object.entries(OTHER_HOUSES).forEach(([name, numbers], row) => {
  street(name, [0, 1 + row]);
  numbers.forEach((number, door) => house(name, number, [door / 10, 1.01 + row]));
});
street("Landstrasse", [20, 0]);
house("Landstrasse", "1", [20.1, 0.01], { "addr:postcode": "9490" });
node([3, 3], { amenity: "post_box", "addr:postcode": "SW1A 1AA" });

const numbered = (number: string) => ({ "addr:housenumber": number });
relation(
  { type: "associatedStreet" },
  { type: "way", ref: street("Rue Haute", [5, 0]), role: "street" },
  { type: "node", ref: node([5.05, 0.01], numbered("7")), role: "house" },
  { type: "way", ref: area([5.34, 0.01], [5.36, 0.03], numbered("9")), role: "house" },
);

street("Langweg", [5, 1]);
const ends = [house("Langweg", "2", [5, 1.01]), house("Langweg", "10", [5.1, 1.01])];
wayOf([...ends, node([5.15, 1.01]), house("Langweg", "16", [5.4, 1.01])], {
  "addr:interpolation": "even",
});
wayOf([node([5, 0.99], numbered("109")), node([5.4, 0.99], numbered("101"))], {
  "addr:interpolation": "odd",
  "addr:street": "Langweg",
});

const road = (name: string) => ({ highway: "residential", name });
for (const east of [0, 20]) {
  way(road("Rua de Cedofeita"), [east, -1], [east + 0.3, -1], [east + 1, -1]);
  way(road("Rua do Breiner"), [east + 0.3, -1], [east + 0.3, -1.6]);
}
way(road("Rua Sá e Melo"), [1.02, -1], [1.02, -1.6]);
way({ ...road("Metro Road"), tunnel: "yes" }, [0.1, -1.6], [0.5, -1.6]);
node([0.31, -1.2], { amenity: "cafe", name: "Cedofeita" });
way(road("Marks Road"), [0, -3], [0.4, -3]);
way(road("Spencer Lane"), [0.4, -3], [0.4, -3.4]);
node([0, -2.9], { shop: "clothes", name: "Marks & Spencer" });

const { first, labels, search } = await openMap(map);

describe("a flat or floor", () => {
  // What stands in brackets is the flat.
  it.each(
    `[1/220] %|[B/220] %|[3-220] %|[Flat B], 220 %|[Unit 3]/220 %|[2/1], 220 %|[3rd floor] 220 %
      [Shop 1], % 220|220 %, [office 3]|[#04-01] 220 %|[1/F], % 220|[3º Esq], % 220|% 220 [hab. 3.2]
      220 % [#3]|220 %, [Apt. 1B], Porto|220 %, [3º Dto]|[Ground floor flat], 220 %|% [220/3/1]
      % 220 [3º andar direito]|%, n.º 220, [3.º Esq]., 4000-200 Porto|% 220 [r/c dto]|% 220 - [3 esq]
      % 220, [3 B], Porto|% 220, [3ºB]|% 220, [3º 1ª]|% 220 [piso 3 puerta 1]|% 220, [Bloco A apto 1]|% 220, [loja 3]
      220 %, [3e étage gauche]|[Bât. B Appt 3], 220 %|% 220, [3. OG links]|% 220/[Top 3]
      % 220 [scala A int. 3]|% 220, [3 tr]|% 220 [lgh 1101]|% 220, [3. th]|% 220 [m. 3]|% 220, [кв. 3]`.split(
      /\||\n +/,
    ),
  )("is kept apart from the address in %s", (form) => {
    expect(first(form.replace("%", CATARINA).replace(/[[\]]/g, ""))).toEqual({
      label: `${CATARINA} 220, Porto`,
      ...closeTo(at(0.22, 0.01)),
      unit: /\[(.*)\]/.exec(form)[1],
    });
  });

  it.each([
    ["Flat B, 12 Main St", "12 Main Street"],
    ["3/12 Main St", "12 Main Street"],
    ["Main Street 12, 3rd floor", "12 Main Street"],
    ["Main Street 12 floor 3", "12 Main Street"],
    ["3/12 Main St, 2nd floor", "12 Main Street"],
    ["Main Street 2a floor 3", "2a Main Street"],
    ["Rua da Porta 5, 3º", "Rua da Porta 5"],
    ["улица Гончарова 17/2, кв. 3", "улица Гончарова 17/2"],
    ["Ringstraße 12/3", "Ringstraße 12"],
    ["Rua 1º de Maio 12, 1º", "Rua 1º de Maio 12"],
  ])("doesn't change the house in %s", (typed, address) => {
    expect(first(typed)).toEqual({ ...first(address), unit: expect.any(String) });
    expect(first(typed).label).toBe(`${address}, Porto`);
  });

  it.each(["Porta 4", "Rua da Porta 5", "Rua 1º de Maio 12", "улица Гончарова 17/2"])(
    "is not seen in %s, which is on the map",
    (typed) => {
      expect(first(typed).label).toBe(`${typed}, Porto`);
      expect(first(typed).unit).toBeUndefined();
    },
  );
});

describe("a house number", () => {
  it.each([
    ["7 rue haute", "7 Rue Haute", at(5.05, 0.01)],
    ["9 rue haute", "9 Rue Haute", at(5.35, 0.02)],
    ["langweg 6", "Langweg 6", at(5.05, 1.01)],
    ["langweg 14", "Langweg 14", at(5.3, 1.01)],
    ["langweg 103", "Langweg 103", at(5.3, 0.99)],
    ["ringstr 41", "Ringstraße 791/41", at(0.2, 2.01)],
  ])("is found through a relation, a line or its second half: %s", (typed, address, point) => {
    expect(first(typed)).toEqual({ label: `${address}, Porto`, ...closeTo(point) });
  });

  it.each([
    ["999B main st", "999B Main Street", "999B", at(0.2, 1)],
    ["santa catarina 243, Porto", `${CATARINA} 243`, "243", at(0.24, 0)],
    ["langweg 9", "Langweg 9", "9", at(5.1, 1)],
    ["7 bis rue haute", "7 bis Rue Haute", "7 bis", at(5.05, 0)],
  ])("that isn't on the map stays in the label: %s", (typed, address, unmappedNumber, point) => {
    expect(first(typed)).toEqual({ label: `${address}, Porto`, unmappedNumber, ...closeTo(point) });
  });

  it("outweighs a stray word that a shop in its street is named by", () => {
    expect(first(`${CATARINA} 220 boutique`).label).toBe(`${CATARINA} 220, Porto`);
  });

  it.each([
    [`Kiosk 1, ${CATARINA} 220`, `${CATARINA} 220`],
    [`#1 ${CATARINA} 220`, `${CATARINA} 220`],
    [`“１–220 ${CATARINA}”`, `${CATARINA} 220`],
    ["99 Main St, gate 3", "99 Main Street"],
    ["Coffee Shop 12 Main St", "12 Main Street"],
    [`${CATARINA}, 1º Dto`, CATARINA],
  ])("is not another thing's number in %s", (typed, address) => {
    expect(first(typed).label).toBe(`${address}, Porto`);
  });

  it.each([
    [`John Smith, ${CATARINA}, 220, Porto`, `${CATARINA} 220`],
    [`Spencer Melo, 1/220 ${CATARINA}`, `${CATARINA} 220`],
    ["Spencer Bakery, 99 Main St", "99 Main Street"],
    ["Marks & Spencer Outlet, 99 Marks Road", "Marks & Spencer, Marks Road"],
  ])("may follow a person or a firm: %s", (typed, address) => {
    expect(first(typed).label).toBe(`${address}, Porto`);
  });

  it("of an unknown street isn't given to a street named like its district", () => {
    expect(labels("Travessa Desconhecida, 220, Catarina")).toEqual([]);
  });

  it("is not read out of faulty coordinates", () => {
    expect(search(`1°61'12"N 4°12'03"W`)).toEqual([]);
  });

  it("is kept together with its flat", () => {
    expect(first("3/99 Main St")).toMatchObject({ unmappedNumber: "99", unit: "3/99" });
  });

  it("comes before the house that is nearly it", () => {
    expect(labels("12c main st")).toEqual(["12c Main Street, Porto", "12 Main Street, Porto"]);
  });

  it.each(["Ringstraße 9490", "Ringstraße, 1010 Porto", "Ringstraße 10115", "Ringstraße 4000-999"])(
    "is not made of the postcode in %s",
    (typed) => expect(first(typed).label).toBe("Ringstraße, Porto"),
  );
});

describe("a junction", () => {
  const label = "Rua de Cedofeita & Rua do Breiner";

  it.each([
    ...[" / ", "/", " & ", " and ", " e ", " x ", " esquina com "].map((joint) =>
      label.replace(" & ", joint),
    ),
    "corner of cedofeita and breiner",
    "R. Cedofeita & R. Brei",
  ])("is found for %s", (typed) => {
    expect(first(typed)).toEqual({ label: `${label}, Porto`, ...closeTo(at(0.3, -1)) });
  });

  it("is the one in the typed town", () => {
    expect(first(`${label}, Vaduz`)).toEqual({
      label: `${label}, Vaduz`,
      ...closeTo(at(20.3, -1)),
    });
  });

  it("is found across a roundabout, and with a joining word in a name", () => {
    expect(first("Rua Sá e Melo e Rua de Cedofeita").label).toBe(
      "Rua Sá e Melo & Rua de Cedofeita, Porto",
    );
  });

  it.each(["Rua Sá e Melo", "Metro Road"])("is not made with %s, which never meets it", (other) => {
    expect(labels(`Rua do Breiner & ${other}`).join()).not.toContain("&");
  });

  it("comes after a place of exactly that name", () => {
    expect(labels("marks & spencer").slice(0, 2)).toEqual([
      "Marks & Spencer, Marks Road, Porto",
      "Marks Road & Spencer Lane, Porto",
    ]);
  });
});

describe("a postcode", () => {
  it.each([
    ...[
      "4000-200",
      "4000 200",
      "4000200",
      "4000-200 Porto",
      "porto, 4000-200",
      "4000-200 Porto, Portugal",
    ].map((typed) => [typed, "4000-200, Porto", at(0.22, 0.01)] as const),
    ["4000", "4000, Porto", at(0.2, 0.01)],
    ["FL-9490 Vaduz", "9490, Vaduz", at(20.1, 0.01)],
    ["sw1a1aa", "SW1A 1AA, Porto", at(3, 3)],
    ["SW1A", "SW1A, Porto", at(3, 3)],
  ])("gives its area for %s", (typed, label, point) => {
    expect(first(typed)).toEqual({ label, ...closeTo(point) });
  });

  it("that the map lacks gives nothing", () => {
    expect(search("4000-999")).toEqual([]);
  });
});
