import { expect, it } from "vitest";
import { at, drawMap, openMap } from "./smallMap";

const { map, node, way, street, house } = drawMap();
node([0, 0], { place: "town", name: "Weston" });
way(
  [
    [0, 0],
    [6, 0],
  ],
  { highway: "primary", name: "Langweg" },
);
street("Kurzweg", [0.5, 0.06]);
street("Tiefweg", [0.5, 0.02], { tunnel: "yes" });
house("Langweg", "8", [2, 0.02]);
house("Langweg", "2", [0.6, 0.04]);
const { places } = await openMap(map);

it.each([
  ["the street whose line is nearest, far from its nodes", at(0.8, 0.025), "Langweg, Weston"],
  ["the other street, a little further north", at(0.8, 0.035), "Kurzweg, Weston"],
  ["the surface above a tunnel", at(0.8, 0.02), "Langweg, Weston"],
  ["the house under the pin", at(2, 0.03), "Langweg 8, Weston"],
  ["the house beside a pin on its street", at(2.01, 0), "Langweg 8, Weston"],
  ["the street under the pin, not another street's house", at(0.6, 0.06), "Kurzweg, Weston"],
  ["the street between distant houses", at(2.2, 0), "Langweg, Weston"],
  [
    "coordinates far from everything",
    { lat: -33.5, lng: 151.25 },
    "Pinned point, -33.50000, 151.25000",
  ],
  ["coordinates at the pole", { lat: 90, lng: -180 }, "Pinned point, 90.00000, -180.00000"],
])("gives %s, and keeps the point", async (_, point, label) => {
  expect(await places.reverse(point)).toEqual({ label, ...point });
});
