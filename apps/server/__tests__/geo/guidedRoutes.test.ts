import { decodePath, metresBetween } from "@ride-cargo/core";
import { beforeAll, describe, expect, test } from "vitest";
import { at, grid, mapFile, road } from "./support/maps";
import { CAR, endOf, heading, truck, VAN } from "./support/routes";
import { newSite } from "./support/site";

/** Four arms of 300 m, with the ring drawn the way that traffic goes round it. */
function roundabout(side, tags = {}) {
  const spot = (degrees, metres) => {
    const angle = (degrees * Math.PI) / 180;
    return at(Math.round(metres * Math.sin(angle)), Math.round(5000 + metres * Math.cos(angle)));
  };
  const clockwise = Array.from({ length: 13 }, (_, i) => spot(30 * i, 30));
  const ring = side === "left" ? clockwise : clockwise.toReversed();
  return [
    road({ junction: "roundabout", ...tags }, ...ring),
    ...["North", "East", "South", "West"].map((name, i) =>
      road({ name: `${name} Arm` }, spot(90 * i, 30), spot(90 * i, 300)),
    ),
  ];
}

const BRIDGES = [
  { name: "2.2 m", north: 0, limits: { maxheight: "2.2" } },
  { name: "3.4 m", north: 200, limits: { maxheight: "3.4" } },
  { name: "1.8 m", north: 400, limits: { maxheight: "1.8" } },
  { name: "5 t", north: 600, limits: { maxweight: "5" } },
  { name: "10 t", north: 1000, limits: { maxweight: "10", maxlength: "12" } },
  { name: "no limit", north: 1400, limits: {} },
];

function bridgeOn(route) {
  const farBank = decodePath(route.polyline).find(({ lng }) => lng > at(1500, 0).lng);
  return BRIDGES.find(({ north }) => metresBetween(farBank, at(1600, north)) < 2).name;
}

// Two towns, with a river between them.
const site = newSite(
  mapFile([
    ...grid(8),
    ...grid(8, [1600, 0]),
    ...BRIDGES.map(({ north, limits }) => road(limits, at(1400, north), at(1600, north))),
    road({ maxheight: "3.4" }, at(0, 0), at(-20, 0)),
    road({ name: "Yard" }, at(-20, 0), at(-300, 0)),
    road({ name: "C/ Mayor", ref: "M 1", hgv: "no" }, at(0, 600), at(-300, 600)),
    road(
      { name: "Northbound", oneway: "yes" },
      at(400, 1400),
      at(408, 1450),
      at(408, 2400),
      at(400, 2450),
    ),
    road(
      { name: "Southbound", oneway: "yes" },
      at(400, 2450),
      at(392, 2400),
      at(392, 1450),
      at(400, 1400),
    ),
    ...roundabout("right"),
  ]),
);
let geo;
beforeAll(async () => {
  geo = await site.open({ trafficFactor: 1.3 });
});

const sumOf = (steps, field) => steps.reduce((sum, step) => sum + step[field], 0);

describe("steps", () => {
  test("each is a manoeuvre at its point, and the road after it", async () => {
    const { steps } = await geo.guidedRoute(heading(0, at(0, 500)), at(-200, 620), CAR);
    expect(steps).toMatchObject([
      { type: "depart", street: "Column 0", text: "Drive north on Column 0", distanceM: 100 },
      { type: "turn", modifier: "left", exit: null, street: "C/ Mayor", distanceM: 200 },
      { type: "arrive", text: "Your destination is on the right", distanceM: 0, durationSec: 0 },
    ]);
    expect(steps[1].text).toBe("Turn left onto C/ Mayor, M 1");
    expect(metresBetween(steps[1], at(0, 600))).toBeLessThan(1);
  });

  test("add up to the route, traffic included", async () => {
    const route = await geo.guidedRoute(at(133, 0), at(2871, 1200), truck(12_000));
    expect(route.steps.length).toBeGreaterThan(2);
    expect(Math.abs(sumOf(route.steps, "distanceM") - route.distanceKm * 1000)).toBeLessThan(6);
    expect(Math.round(sumOf(route.steps, "durationSec") / 60)).toBe(route.durationMin);
  });

  test("start the way that the vehicle faces", async () => {
    const guide = (degrees) => geo.guidedRoute(heading(degrees, at(500, 400)), at(300, 400), CAR);
    expect((await guide(90)).steps[0].text).toBe("Drive east on Row 2");
    expect(await guide(270.5)).toMatchObject({ distanceKm: 0.2 });
    expect(await guide(null)).toMatchObject({ distanceKm: 0.2 });
  });

  test("start on the carriageway that runs that way, though the other is nearer", async () => {
    const { steps } = await geo.guidedRoute(heading(359.9, at(396, 2000)), at(0, 200), CAR);
    expect(steps[0].street).toBe("Northbound");
  });

  test("don't go round the block to a stop that is just behind", async () => {
    const route = await geo.guidedRoute(heading(90, at(310, 400)), at(300, 400), CAR);
    expect(route.distanceKm).toBe(0.01);
  });

  test("are still given to a vehicle that stands across the road", async () => {
    const route = await geo.guidedRoute(heading(0, at(500, 400)), at(300, 400), CAR);
    expect(route.distanceKm).toBe(0.2);
  });
});

test.each([
  ["right", () => geo, ["East", "North", "West"]],
  [
    "left",
    () => newSite(mapFile(roundabout("left", { name: "The Circus" }))).open(),
    ["West", "North", "East"],
  ],
])("a roundabout's exits are counted for %s-hand traffic", async (_, open, arms) => {
  const region = await open();
  const ends = { East: at(200, 5000), North: at(0, 5200), West: at(-200, 5000) };
  for (const [i, arm] of arms.entries()) {
    const { steps } = await region.guidedRoute(heading(0, at(0, 4800)), ends[arm], CAR);
    expect(steps.map(({ type }) => type)).toEqual([
      "depart",
      "roundabout",
      "exit roundabout",
      "arrive",
    ]);
    expect(steps[1].exit).toBe(i + 1);
    expect(steps[1].text).toContain(`take the ${["1st", "2nd", "3rd"][i]} exit onto ${arm} Arm`);
  }
});

describe("vehicles", () => {
  test.each([
    ["car", 0, "2.2 m", CAR],
    ["van", 0, "3.4 m", VAN],
    ["van", 600, "5 t", VAN],
    ["truck for 1 t", 0, "10 t", truck(1000)],
    ["truck for 5 t", 0, "10 t", truck(5000)],
    ["truck for 5.1 t", 0, "no limit", truck(5100)],
  ])("a %s, %i m up the river, takes the bridge of %s", async (_, north, name, options) => {
    const [from, to] = [at(1300, north), at(1700, north)];
    const route = await geo.guidedRoute(heading(null, from), to, options);
    expect(bridgeOn(route)).toBe(name);
    const [time] = await geo.routeTimes(from, [to], options);
    expect(time.distanceKm).toBeCloseTo(route.distanceKm, 1);
    expect((await geo.route(from, to)).distanceKm).toBe(0.4);
  });

  test.each([
    ["behind a low arch", at(-200, 0)],
    ["on a street closed to trucks", at(-200, 600)],
  ])("a truck gets no route to a stop %s, and none to somewhere else", async (_, stop) => {
    const inTown = at(300, 200);
    expect(await geo.guidedRoute(heading(270, inTown), stop, truck(3000))).toBeNull();
    expect(await geo.guidedRoute(stop, inTown, truck(3000))).toBeNull();
    expect(await geo.routeTimes(inTown, [stop, at(500, 200)], truck(3000))).toMatchObject([
      null,
      { distanceKm: 0.2 },
    ]);
    expect(metresBetween(endOf(await geo.guidedRoute(inTown, stop, VAN)), stop)).toBeLessThan(2);
  });

  test("a car is too high for 1.8 m", async () => {
    const route = await geo.guidedRoute(heading(90, at(1300, 400)), at(1700, 400), CAR);
    expect(["3.4 m", "5 t"]).toContain(bridgeOn(route));
  });

  test("a truck waits at the corner for a stop a few steps into such a street", async () => {
    const route = await geo.guidedRoute(at(300, 200), at(-20, 600), truck(3000));
    expect(metresBetween(endOf(route), at(0, 600))).toBeLessThan(2);
  });

  test("a truck that has turned towards a low bridge is not sent under it", async () => {
    const route = await geo.guidedRoute(heading(90, at(1440, 0)), at(1700, 0), truck(12_000));
    expect(bridgeOn(route)).toBe("no limit");
  });
});
