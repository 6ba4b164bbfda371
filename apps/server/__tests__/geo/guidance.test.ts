import { test } from "vitest";
import { expectGoodGuidance, expectQuickReroutes } from "./support/guidedDrives";
import { at, grid, mapFile, road } from "./support/maps";
import { newSite } from "./support/site";

/** Two villages, joined by ten hairpins whose legs are 20 m apart. */
function mountainPass() {
  const hairpins = Array.from({ length: 10 }, (_, bend) => {
    const east = bend % 2 ? 0 : 250;
    return [at(east, 500 + bend * 20), at(east, 520 + bend * 20)];
  });
  const pass = [at(0, 400), at(0, 500), ...hairpins.flat(), at(0, 800)];
  const tags = { highway: "secondary", name: "Pass Road" };
  return mapFile([...grid(3), road(tags, ...pass), ...grid(3, [0, 800])]);
}

/** Carriageways 14 m apart that meet only at their ends, with a district off each. */
function dualCarriageway() {
  const tags = { highway: "primary", oneway: "yes", name: "Boulevard" };
  const junctions = [-400, 0, 200, 400, 800];
  const eastbound = junctions.map((east) => at(east, 500));
  const westbound = junctions.toReversed().map((east) => at(east, 514));
  return mapFile([
    road(tags, ...eastbound, westbound[0]),
    road(tags, ...westbound, eastbound[0]),
    road({ name: "South Gate" }, at(200, 400), at(200, 500)),
    road({ name: "North Gate" }, at(400, 514), at(400, 540)),
    ...grid(3),
    ...grid(3, [0, 540]),
  ]);
}

test("50 noisy drives over hairpins are guided without a fault", async () => {
  await expectGoodGuidance(await newSite(mountainPass()).open(), 50);
});

test("so are 50 along a dual carriageway, and a missed turn is rerouted forwards", async () => {
  const geo = await newSite(dualCarriageway()).open();
  await expectGoodGuidance(geo, 50);
  await expectQuickReroutes(geo);
});
