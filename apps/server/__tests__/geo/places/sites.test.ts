import { describe, expect, it } from "vitest";
import { at, closeTo, drawMap, openMap } from "./smallMap";

const { map, node, way, wayOf, area, relation, street, house } = drawMap();
node([0, 0], { place: "town", name: "Weston" });

street("Front Street", [0, 0]);
street("Back Street", [0, 0.05]);
house("Front Street", "8", [0.1, 0.04]);
node([0.2, 0.04], { amenity: "cafe", name: "Krume", "addr:street": "Front Street" });
const ends = [house("Front Street", "20", [0.26, 0.04]), house("Front Street", "28", [0.34, 0.04])];
wayOf(ends, { "addr:interpolation": "even" });
way({ highway: "pedestrian", name: "Market Walk" }, [0.4, 0], [0.7, 0]);
street("Rear Lane", [0.45, 0.03]);
house("Market Walk", "3", [0.5, 0.015]);
street("Farm Road", [2, 0]);
way({ highway: "service" }, [2.2, 0], [2.2, 0.14]);
house("Farm Road", "1", [2.2, 0.15]);
street("Deep Road", [3, 0], { tunnel: "yes" });
street("Deep Road", [3.4, 0]);
house("Deep Road", "5", [3.35, 0.01]);

const fence = [way({}, [10, 0], [13, 0], [13, 3]), way({}, [10, 0], [10, 3], [13, 3])];
relation(
  { type: "multipolygon", aeroway: "aerodrome", name: "Wright Field" },
  ...fence.map((ref) => ({ type: "way" as const, ref, role: "outer" })),
);
node([11, 2], { aeroway: "aerodrome", name: "Wright Field" });
area([11.4, 0.02], [11.6, 0.1], { aeroway: "terminal" });
area([12, 2.8], [12.9, 2.9], { aeroway: "terminal", name: "Cargo" });
street("Departures", [11.3, -0.02]);
street("Apron", [11.3, 0.11], { highway: "service", access: "private" });
street("Freight Road", [12.3, 2.95]);

area([0, 2], [1, 3], { leisure: "park", name: "Tivoli" });
street("South Road", [0.3, 1.98]);
street("North Road", [0, 3.05]);
node([0.5, 2], { barrier: "gate" });
node([0.2, 3], { entrance: "main" });
node([0.5, 2.05], { entrance: "main" });
area([4, 2], [7, 5], { natural: "water", name: "Mirror Lake" });
street("Shore Road", [5.3, 1.9]);

area([-3, 0], [-2, 1], { amenity: "hospital", name: "Landesspital" });
way({ highway: "service" }, [-2.8, -0.1], [-2.8, 0.29]);
node([-2.8, 0.3], { entrance: "main" });
node([-2.8, 0], { entrance: "emergency" });
node([0, -0.5], { highway: "bus_stop", name: "Hospital" });
node([30, 0], { place: "village", name: "Eastby" });
node([0, -1], { amenity: "pharmacy" });
node([0, -2], { amenity: "pharmacy", name: "Löwen" });
node([30, -1], { amenity: "pharmacy", name: "Adler" });
node([30, 1], { amenity: "cafe", name: "Café Front" });

const { accessPoint, first, labels, reverse } = await openMap(map);

describe("an address", () => {
  it.each([
    ["on its own street, not the nearer one behind", "8 Front Street", at(0.1, 0)],
    ["on its own street when it has no number", "Krume", at(0.2, 0)],
    ["on its own street when it is interpolated", "24 Front Street", at(0.3, 0)],
    ["where its pedestrian street meets a road", "3 Market Walk", at(0.4, 0)],
    ["outside its street's tunnel", "5 Deep Road", at(3.4, 0)],
    ["by its long driveway", "1 Farm Road", at(2.2, 0.15)],
  ])("is reached %s", (_, typed, stop) => {
    const { lat, lng } = first(typed);
    expect(accessPoint({ lat, lng })).toEqual(closeTo(stop));
  });

  it("takes a pin in its building along, but not one on the street behind", () => {
    expect(accessPoint(at(0.105, 0.038))).toEqual(closeTo(at(0.105, 0)));
    expect(accessPoint(at(0.1, 0.049))).toEqual(at(0.1, 0.049));
  });
});

describe("a large site", () => {
  const terminalRoad = closeTo(at(11.5, -0.02));

  it.each([
    ["Wright Field", "its passenger terminal's public road", terminalRoad],
    ["Tivoli", "its main gate", closeTo(at(0.2, 3))],
    ["Landesspital", "its main building's door", closeTo(at(-2.8, 0.3))],
    ["Mirror Lake", "the edge that faces a road", closeTo(at(5.5, 2))],
  ])("such as %s lies at %s", (typed, _, point) => {
    expect(first(typed)).toMatchObject(point);
  });

  it("is listed once, though mapped as both a point and an area", () => {
    expect(labels("wright")).toEqual(["Wright Field, Departures, Weston"]);
  });

  it("takes a pin on an airfield to the terminal, but not one by a public road", () => {
    expect(reverse(at(11.5, 1.5)).label).toBe("Wright Field, Departures, Weston");
    expect(accessPoint(at(11.5, 1.5))).toEqual(terminalRoad);
    expect(accessPoint(at(12.5, 2.9))).toEqual(at(12.5, 2.9));
    expect(accessPoint(at(9.5, 1.5))).toEqual(at(9.5, 1.5));
  });
});

describe("a kind of place", () => {
  it("gives way to a mistyped name", () => {
    expect(first("cafe frnot").label).toBe("Café Front, Eastby");
  });

  it.each(["pharmacy", "Farmácia", "nearest chemist", "pharmacies near me", "аптека", "pharm"])(
    "gives the nearest first, named or not, for %s",
    (typed) => {
      expect(labels(typed)).toEqual(["Pharmacy, Weston", "Löwen, Weston", "Adler, Eastby"]);
    },
  );

  it.each([
    ["hospital", at(0, 0), "Landesspital, Weston"],
    ["airport", at(0, 0), "Wright Field, Departures, Weston"],
    ["weston airport", at(0, 0), "Wright Field, Departures, Weston"],
    ["pharmacy", at(0, -1.6), "Löwen, Weston"],
    ["pharmacy in eastby", at(0, 0), "Adler, Eastby"],
  ])("comes before names for %s", (typed, near, label) => {
    expect(first(typed, near).label).toBe(label);
  });
});
