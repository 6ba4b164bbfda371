import { metresBetween } from "../../src";
import {
  about,
  at,
  drift,
  drive,
  fixAt,
  follow,
  routeOf,
  said,
  SOURCES,
  TOWN,
  valuesOf,
} from "./support";

const town = routeOf(TOWN);
const firstOff = (progress) => progress.find(({ offRoute }) => offRoute);

describe.each(SOURCES.slice(0, 2))("with the fixes of %s", (_, asSeen) => {
  describe.each([
    ["missing a turn", [0, 1500], [0, 2000]],
    ["turning too soon", [0, 1200], [500, 1200]],
    ["turning the wrong way", [0, 1500], [-500, 1500]],
    ["turning round", [0, 1200], [0, 700]],
  ])("%s", (_, left, towards) => {
    test.each([4, 10, 25])("at %d m/s is noticed within 10 s or 100 m", (speedMps) => {
      const off = firstOff(follow(town, asSeen(drive([[0, 0], left, towards], speedMps))));
      const metres = metresBetween(off.point, at(...left));
      expect(metres).toBeLessThanOrEqual(Math.max(100, 10 * speedMps));
      expect(metres).toBeGreaterThan(30);
    });
  });

  test.each([
    ["beside", 200, 1400],
    ["ahead on", 100, 1500],
    ["behind on", 0, 1200],
  ])("one poor fix 200 m off, %s the route, changes nothing", (_, east, north) => {
    const fixes = drive(TOWN).with(140, fixAt(east, north, 140, { accuracyM: 150, heading: 250 }));
    const progress = follow(town, asSeen(fixes));
    expect(progress[140]).toMatchObject({ alongM: about(1390), heading: 0, stepIndex: 1 });
    expect(firstOff(progress)).toBeUndefined();
    expect(said(progress)).toEqual(said(follow(town, asSeen(drive(TOWN)))));
  });

  test("parked off the route, the map doesn't spin", () => {
    const fixes = [
      ...drive([
        [0, 0],
        [0, 500],
        [300, 500],
      ]),
      ...drift(300, 500, 20, 81),
    ];
    expect(valuesOf(follow(town, asSeen(fixes)).slice(90), "heading")).toHaveLength(1);
  });
});

test("parked, even 60 m of drift is no detour", () => {
  const fixes = [
    ...drive([
      [0, 0],
      [0, 500],
    ]),
    ...drift(30, 500, 30, 51),
  ];
  expect(firstOff(follow(town, fixes))).toBeUndefined();
});

test("a vague first fix starts nothing", () => {
  const [first] = follow(town, [fixAt(0, 1400, 0, { accuracyM: 900 })]);
  expect(first).toMatchObject({ alongM: 0, offRoute: false, speech: null });
});

test("a run of vague fixes is no detour", () => {
  const fixes = drive([
    [0, 0],
    [0, 500],
    [300, 500],
  ]).map((fix, i) => (i > 50 ? { ...fix, accuracyM: 400 } : fix));
  expect(firstOff(follow(town, fixes))).toBeUndefined();
});

test("off the route, the map shows the vehicle, nothing is said, and the figures don't run down", () => {
  const progress = follow(
    town,
    drive([
      [0, 0],
      [0, 500],
      [-200, 500],
      [-200, 1700],
      [1100, 1700],
    ]),
  );
  const off = progress.slice(progress.indexOf(firstOff(progress)));
  expect(off.at(-1)).toMatchObject({ point: at(1100, 1700), heading: 90 });
  expect(valuesOf(off, "offRoute")).toEqual([true]);
  expect(valuesOf(off, "leftM")).toEqual([about(2130)]);
  expect(said(off)).toEqual([]);
});

test("crossing the route is not rejoining it", () => {
  const progress = follow(
    town,
    drive([
      [0, 0],
      [0, 1200],
      [300, 1200],
      [300, 1800],
    ]),
  );
  expect(valuesOf(progress, "offRoute")).toEqual([false, true]);
});

test.each([
  [
    "further on",
    [
      [0, 1200],
      [200, 1200],
      [200, 1500],
    ],
    1,
  ],
  [
    "before the missed turn",
    [
      [0, 1700],
      [-200, 1700],
      [-200, 1300],
      [0, 1300],
      [0, 1500],
    ],
    2,
  ],
])("rejoining %s takes guidance up again", (_, detour, instructions) => {
  const progress = follow(town, drive([[0, 0], ...detour, ...TOWN.slice(2)]));
  expect(valuesOf(progress, "offRoute")).toEqual([false, true, false]);
  const back = progress.slice(progress.indexOf(firstOff(progress)));
  expect(said(back).filter((text) => text.startsWith("Turn"))).toHaveLength(instructions);
  expect(progress.at(-1).arrived).toBe(true);
});

describe("a driver who starts 300 m from the road", () => {
  const fromYard = routeOf(TOWN, at(300, 0));

  test("is not off the route by standing there, or on the way to it", () => {
    const standing = follow(fromYard, drift(300, 0, 20));
    expect(standing[0]).toMatchObject({ point: at(300, 0), toStepM: about(1800) });
    expect(firstOff(standing)).toBeUndefined();
    expect(firstOff(follow(fromYard, drive([[300, 0], ...TOWN])))).toBeUndefined();
  });

  test("is by leaving another way", () => {
    expect(
      firstOff(
        follow(
          fromYard,
          drive([
            [300, 0],
            [400, 0],
          ]),
        ),
      ),
    ).toBeDefined();
  });
});
