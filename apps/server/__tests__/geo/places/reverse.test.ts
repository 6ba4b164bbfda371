import { expect, it } from "vitest";
import { at, drawMap, openMap } from "./smallMap";

const { map, node, way, street, house } = drawMap();
node([0, 0], { place: "town", name: "Weston" });
way({ highway: "primary", name: "Langweg" }, [0, 0], [6, 0]);
street("Kurzweg", [0.5, 0.06]);
street("Tiefweg", [0.5, 0.02], { tunnel: "yes" });
house("Langweg", "8", [2, 0.02]);
house("Langweg", "2", [0.6, 0.04]);
street("2", [3, 0.05], { highway: "service" });
street("Stop B", [3, 0.1], { highway: "footway", public_transport: "platform" });
street("Radweg", [4, 0.02], { highway: "cycleway" });
street("Waldpfad", [4, 0.2], { highway: "path" });
street("Autobahn", [5, 0.1], { highway: "motorway" });
street("50", [5, 2]);
const { reverse, search } = await openMap(map);

it.each([
  ["the street whose line is nearest, far from its nodes", at(0.8, 0.025), "Langweg, Weston"],
  ["the other street, a little further north", at(0.8, 0.035), "Kurzweg, Weston"],
  ["the surface above a tunnel", at(0.8, 0.02), "Langweg, Weston"],
  ["the house under the pin", at(2, 0.03), "Langweg 8, Weston"],
  ["the house beside a pin on its street", at(2.01, 0), "Langweg 8, Weston"],
  ["the street under the pin, not another street's house", at(0.6, 0.06), "Kurzweg, Weston"],
  ["the street between distant houses", at(2.2, 0), "Langweg, Weston"],
  ["a street, not a numbered ferry lane", at(3.2, 0.05), "Langweg, Weston"],
  ["a street, not a platform", at(3.2, 0.1), "Langweg, Weston"],
  ["a street, not the cycle path beside it", at(4.2, 0.02), "Langweg, Weston"],
  ["a street, not the motorway", at(5.2, 0.08), "Langweg, Weston"],
  ["a path away from any street", at(4.2, 0.19), "Waldpfad, Weston"],
  ["a proper street that has a number for its name", at(5.2, 2), "50, Weston"],
  [
    "coordinates far from everything",
    { lat: -33.5, lng: 151.25 },
    "Pinned point, -33.50000, 151.25000",
  ],
  ["coordinates at the pole", { lat: 90, lng: -180 }, "Pinned point, 90.00000, -180.00000"],
])("gives %s, and keeps the point", (_, point, label) => {
  expect(reverse(point)).toEqual({ label, ...point });
});

it.each(["60.0001, 10.04", "geo:60.0001,10.04", "https://maps.google.com/?q=60.0001%2C10.04"])(
  "names the point that is searched for as %s",
  (typed) => {
    expect(search(typed)).toEqual([{ label: "Langweg, Weston", lat: 60.0001, lng: 10.04 }]);
  },
);
