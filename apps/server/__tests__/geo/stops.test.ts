import { metresBetween } from "@ride-cargo/core";
import { beforeAll, describe, expect, test } from "vitest";
import { encodeOsm } from "../../src/geo/osmWriter";
import { at, grid, road, toOsm } from "./support/maps";
import { CAR, endOf, heading, startOf, truck, VAN } from "./support/routes";
import { newSite } from "./support/site";

/** A one-way road from the town's west edge to its east edge, which joins no street between. */
const acrossTown = (north, tags) => {
  const row = Math.floor(north / 200) * 200;
  return road(
    { oneway: "yes", ...tags },
    at(0, row),
    at(100, north),
    at(1300, north),
    at(1400, row),
  );
};

const HOUSE = {
  ...at(700, 1430),
  tags: { "addr:street": "High Terrace", "addr:housenumber": "222" },
};
const BOLLARD = { ...at(-300, 1400), tags: { barrier: "bollard" } };
const AIRFIELD = [at(2000, 0), at(5000, 0), at(5000, 3000), at(2000, 3000), at(2000, 0)];
const TERMINAL = [at(2010, 580), at(2050, 580), at(2050, 620), at(2010, 620), at(2010, 580)];

const closed = (when, key = "motor_vehicle") => ({ [`${key}:conditional`]: `no @ (${when})` });
const mainRoad = (tags, ...points) => road({ highway: "primary", ...tags }, ...points);
const HILLS_NORTH = 10_000;
const inHills = (east, north) => at(east, HILLS_NORTH + north);

/** Two more towns, 5 km apart over a pass and 17 km by the valley. Rules by the hour never apply. */
const HILLS = [
  ...grid(8, [0, HILLS_NORTH]),
  ...grid(8, [6000, HILLS_NORTH]),
  mainRoad(closed("Oct; Jul 04", "hgv"), inHills(1400, 0), inHills(2000, 0)),
  mainRoad(closed("Nov-Apr"), inHills(2000, 0), inHills(5000, 0)),
  mainRoad(closed("10:00-14:00"), inHills(5000, 0), inHills(6000, 0)),
  mainRoad({}, inHills(1400, 1400), inHills(1400, 6000), inHills(6000, 6000), inHills(6000, 1400)),
  road(closed("Jun-Aug", "vehicle"), inHills(0, 600), inHills(-100, 600)),
];

const map = toOsm(
  [
    ...grid(8),
    ...HILLS,
    acrossTown(60, { highway: "primary", tunnel: "yes" }),
    acrossTown(260, { highway: "motorway" }),
    acrossTown(460, { highway: "motorway_link" }),
    acrossTown(660, { highway: "primary", motorroad: "yes" }),
    acrossTown(860, { highway: "trunk", maxspeed: "50 mph" }),
    acrossTown(1060, { highway: "trunk", maxspeed: "30 mph" }),
    acrossTown(1215, { highway: "primary", tunnel: "yes", name: "Shallow Tunnel" }),
    road({ name: "High Terrace" }, at(1400, 1400), at(1400, 1480), at(600, 1480)),
    road(
      { highway: "service", service: "parking_aisle" },
      at(400, 0),
      at(400, -30),
      at(700, -30),
      at(700, -200),
    ),
    road({ name: "Closed Close" }, at(0, 1400), BOLLARD),
    road({ highway: "service" }, BOLLARD, at(-400, 1400)),
    road({ name: "Back Street" }, at(0, 1200), at(-100, 1370), at(-400, 1370)),
    road({ name: "Terminal Road" }, at(1400, 600), at(1990, 600)),
    { tags: { aeroway: "aerodrome", name: "Field Airport", iata: "FLD" }, points: AIRFIELD },
    { tags: { aeroway: "terminal", building: "yes" }, points: TERMINAL },
  ],
  [HOUSE],
);

const pass = map.ways.find(({ tags }) => tags["motor_vehicle:conditional"]?.includes("Nov-Apr"));
const middayTurnBan = {
  id: 1,
  tags: { type: "restriction", "restriction:conditional": "no_straight_on @ (10:00-14:00)" },
  members: [
    { type: "way", ref: pass.id, role: "from" },
    { type: "node", ref: pass.refs.at(-1), role: "via" },
    { type: "way", ref: pass.id + 1, role: "to" },
  ],
};

const site = newSite(encodeOsm({ ...map, relations: [middayTurnBan] }));
let geo;
beforeAll(async () => {
  geo = await site.open();
});

const IN_TOWN = at(200, 1300);

test.each([
  ["above a tunnel", at(700, 60), at(700, 0)],
  ["between a street and a motorway", at(700, 245), at(700, 200)],
  ["beside a ramp", at(700, 455), at(700, 400)],
  ["on a road for motor vehicles only", at(700, 660), at(700, 600)],
  ["on a fast dual carriageway", at(700, 860), at(700, 800)],
  ["on a trunk road that is a high street", at(700, 1065), at(700, 1060)],
  ["in a car park beside a street", at(550, -30), at(550, 0)],
  ["deep in a car park", at(705, -150), at(700, -150)],
  ["on a street that ends at a bollard", at(-250, 1400), at(-250, 1400)],
  ["just past that bollard", at(-310, 1400), BOLLARD],
  ["at a house that is nearer the street behind it", at(700, 1430), at(700, 1480)],
  ["in the middle of an airfield", at(3500, 1500), at(1990, 600)],
])("price, guidance and road times agree on the kerb for a stop %s", async (_, stop, kerb) => {
  const priced = await geo.route(IN_TOWN, stop);
  const ends = [endOf(priced), startOf(await geo.route(stop, IN_TOWN))];
  for (const options of [CAR, VAN, truck(5000), { ...CAR, background: true }]) {
    ends.push(endOf(await geo.guidedRoute(heading(180, IN_TOWN), stop, options)));
    ends.push(startOf(await geo.guidedRoute(stop, IN_TOWN, options)));
  }
  for (const end of ends) expect(metresBetween(end, kerb)).toBeLessThan(3);

  const [time] = await geo.routeTimes(IN_TOWN, [stop], CAR);
  expect(time.distanceKm).toBeCloseTo(priced.distanceKm, 1);
});

test.each([
  ["High Terrace 222", at(700, 1480)],
  ["Field Airport", at(1990, 600)],
])("a trip to what a search for %s finds ends on its own road", async (text, kerb) => {
  const [place] = await geo.search(text, IN_TOWN);
  expect(metresBetween(endOf(await geo.route(IN_TOWN, place)), kerb)).toBeLessThan(25);
});

describe("a driver", () => {
  test.each([
    ["moving in a tunnel", heading(90, at(700, 1215))],
    ["moving on a motorway", heading(90, at(700, 260))],
    ["in a jam on a motorway", heading(null, at(700, 260))],
  ])("%s is guided from there", async (_, position) => {
    const route = await geo.guidedRoute(position, IN_TOWN, CAR);
    expect(metresBetween(startOf(route), position)).toBeLessThan(3);
  });

  test("parked above a tunnel is guided from the street", async () => {
    const { steps } = await geo.guidedRoute(heading(null, at(700, 1212)), IN_TOWN, CAR);
    expect(steps[0].street).toBe("Row 6");
  });
});

describe("a road that closes for the season", () => {
  const [WEST, EAST] = [inHills(1200, 0), inHills(6200, 0)];
  const on = (date) => ({ at: Date.parse(`${date}T12:00Z`) });

  test.each([
    ["2027-01-15", 17, 17],
    ["2028-02-29", 17, 17],
    ["2027-04-30", 17, 17],
    ["2027-05-01", 5, 5],
    ["2027-07-04", 5, 17],
    ["2027-10-31", 5, 17],
    ["2027-11-01", 17, 17],
  ])("on %s the other town is %i km away by car and %i by truck", async (date, carKm, truckKm) => {
    expect((await geo.route(WEST, EAST, on(date))).distanceKm).toBeCloseTo(carKm, 1);
    for (const [vehicle, km] of [
      [CAR, carKm],
      [truck(5000), truckKm],
    ]) {
      const options = { ...vehicle, ...on(date) };
      const guided = await geo.guidedRoute(heading(90, WEST), EAST, options);
      const [time] = await geo.routeTimes(WEST, [EAST], options);
      expect([guided.distanceKm, time.distanceKm].map(Math.round)).toEqual([km, km]);
    }
  });

  test("a stop on the pass is reached only while it is open", async () => {
    const hut = inHills(3500, 10);
    expect(await geo.route(WEST, hut, on("2027-01-15"))).toBeNull();
    expect(await geo.route(hut, WEST, on("2027-01-15"))).toBeNull();
    expect(await geo.route(WEST, hut, on("2027-06-15"))).toMatchObject({ distanceKm: 2.3 });
  });

  test("a stop on a street that is closed for the summer moves to its corner", async () => {
    const endOn = async (date) => endOf(await geo.route(WEST, inHills(-80, 600), on(date)));
    expect(metresBetween(await endOn("2027-05-31"), inHills(-80, 600))).toBeLessThan(2);
    expect(metresBetween(await endOn("2027-06-01"), inHills(0, 600))).toBeLessThan(2);
  });
});
