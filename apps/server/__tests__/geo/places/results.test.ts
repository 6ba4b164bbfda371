import { straightLineKm } from "@ride-cargo/core";
import { describe, expect, it } from "vitest";
import { at, closeTo, drawMap, openMap } from "./smallMap";

const { map, node, area, street, house } = drawMap();
node([20, 0], { place: "village", name: "Eastby" });
node([0, 0], { place: "town", name: "Weston" });
node([-4, 0], { place: "suburb", name: "Harbour" });
node([0, 0.5], { place: "suburb", name: "Old Town" });

street("Kirchweg", [0, 1]);
street("Kirchweg", [20, 1]);
house("Kirchweg", "1", [0.1, 1.01], { "addr:postcode": "1111" });
house("Kirchweg", "1", [20.1, 1.01], { "addr:postcode": "2222" });
house("Kirchweg", "9", [20.2, 1.01]);
house("Kirchweg", "9", [20.2, 1.012], { shop: "bakery", name: "Krume" });

street("Langweg", [0, 2]);
street("Langweg", [0.4, 2], { highway: "footway" });
street("Langweg", [0.8, 2], { highway: "footway" });
node([0.1, 2.01], { highway: "bus_stop", name: "Langweg" });
node([0.1, 1.99], { highway: "bus_stop", name: "Langweg" });

street("Schulweg", [0, 0.6]);
street("Schulweg", [-4, 0.2]);

street("Bergen", [5, 5]);
street("Bergenser", [3, 3]);
street("Borgen", [0, 0.1]);

street("Rua da Firmeza", [0, -1]);
house("R. Firmeza", "5", [0.1, -1.01]);
node([21, -1], { "addr:place": "Mühlhof", "addr:housenumber": "3" });
street("Grenzweg", [11, 0]);
house("Grenzweg", "2", [11.2, 0.01], { "addr:city": "eastby" });

area([0.3, 1.02], [0.32, 1.04], {
  building: "yes",
  "addr:street": "Kirchweg",
  "addr:housenumber": "5",
});

for (let shop = 0; shop < 12; shop++) node([shop, -5], { shop: "supermarket", name: "Spar" });
node([2, 2], { tourism: "hotel", name: `Grand, ${"🏨 Hotel ".repeat(40)}` });
node([2, 3], { amenity: "bar", name: "<b>Al</b> & 'Co'" });
node([2, 4], { highway: "bus_stop", name: "Q" });
street("Planweg", [0, 4], { highway: "proposed" });

const { first, labels, search, summary } = await openMap(map);

describe("order", () => {
  it("puts the nearer of equal matches first", () => {
    expect(labels("kirchweg")).toEqual(["Kirchweg, Weston", "Kirchweg, Eastby"]);
    expect(labels("kirchweg", at(19, 0))).toEqual(["Kirchweg, Eastby", "Kirchweg, Weston"]);
  });

  it("starts from the main town when there is no position", () => {
    expect(summary.mainTown).toBe("Weston");
    expect(first("kirchweg", null)?.label).toBe("Kirchweg, Weston");
  });

  it("puts exact before prefix before typo, however near", () => {
    expect(labels("bergen")).toEqual(["Bergen, Weston", "Bergenser, Weston", "Borgen, Weston"]);
  });

  it.each([
    ["kirchweg eastby", "Kirchweg, Eastby"],
    ["eastby, kirchweg 1", "Kirchweg 1, Eastby"],
    ["kirchweg 1 eastb", "Kirchweg 1, Eastby"],
    ["kirchweg 1, 2222", "Kirchweg 1, Eastby"],
    ["kirchweg 9", "Kirchweg 9, Eastby"],
    ["schulweg harbour", "Schulweg, Harbour, Weston"],
    ["eastby", "Eastby"],
  ])("lets %s outweigh nearness", (typed, label) => {
    expect(labels(typed)[0]).toBe(label);
  });

  it("gives the 8 nearest of a chain, each with its own label", () => {
    const shops = search("spar", at(0, -5));
    expect(shops.map((shop) => Math.round(straightLineKm(shop, at(0, -5))))).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7,
    ]);
    expect(new Set(shops.map(({ label }) => label)).size).toBe(8);
  });
});

describe("what is listed", () => {
  it("gives a street once, on its drivable part, and its two bus stops as one", () => {
    expect(labels("langweg")).toEqual(["Langweg, Weston", "Langweg, bus stop, Weston"]);
    expect(first("langweg")).toMatchObject(closeTo(at(0.2, 2)));
  });

  it("tells two streets of one town apart by district", () => {
    expect(labels("schulweg")).toEqual(["Schulweg, Old Town, Weston", "Schulweg, Harbour, Weston"]);
  });

  it("puts a building's address at its middle", () => {
    expect(first("kirchweg 5")).toEqual({
      label: "Kirchweg 5, Weston",
      ...closeTo(at(0.31, 1.03)),
    });
  });

  it.each([
    ["muehlhof 3", "Mühlhof 3, Eastby"],
    ["krume", "Krume, Kirchweg 9, Eastby"],
    ["firmeza 5", "Rua da Firmeza 5, Weston"],
    ["grenzweg", "Grenzweg, Eastby"],
    ["al co", "<b>Al</b> & 'Co', Weston"],
  ])("labels %s", (typed, label) => {
    expect(labels(typed)).toEqual([label]);
  });

  it("cuts a long name, keeping the town and the first comma's meaning", () => {
    const [label = ""] = labels("grand hotel");
    expect(Array.from(label)).toHaveLength(200);
    expect(label).toMatch(/^Grand 🏨 Hotel [^,]+…, Weston$/u);
  });

  it("leaves out roads that aren't built, and platform letters", () => {
    expect(labels("planweg")).toEqual([]);
    expect(labels("q")).toEqual([]);
  });
});
