import {
  encodePath,
  followRoute,
  headingOf,
  metresBetween,
  minutesLeft,
  prepareRoute,
} from "../../src";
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
  turn,
  valuesOf,
} from "./support";

const town = routeOf(TOWN);
const upTo = (second) => follow(town, drive(TOWN).slice(0, second + 1)).at(-1);

test("a fix beside the road gives the place on it, the next turns and what is left", () => {
  const progress = followRoute(town, upTo(179), fixAt(300, 1515, 180, { heading: 80 }));
  expect(metresBetween(progress.point, at(300, 1500))).toBeLessThan(2);
  expect(progress).toMatchObject({
    heading: 90,
    segment: 1,
    alongM: about(1800),
    stepIndex: 2,
    toStepM: about(300),
    thenIndex: 3,
    leftM: about(830),
    leftSec: about(83),
    offRoute: false,
    arrived: false,
  });
});

const LOOP = [
  [0, 0],
  [0, 600, turn("right", "A")],
  [200, 600, turn("right", "B")],
  [200, 400, turn("right", "C")],
  [-400, 400],
];
const backBeside = (gapM) => [
  [0, 0],
  [0, 500, turn("uturn", "A")],
  ...(gapM ? [[gapM, 500]] : []),
  [gapM, 100, turn("left", "B")],
  [300, 100],
];

describe.each(SOURCES)("with the fixes of %s", (_, asSeen) => {
  test.each([
    ["crosses itself", LOOP, [1, 2, 3, 4]],
    ["runs back beside itself", backBeside(12), [1, 2, 3]],
    ["runs back along itself", backBeside(0), [1, 2, 3]],
  ])("no step is skipped on a route that %s", (_, corners, steps) => {
    // Every fix is 10 m east, which on the way out is nearer to the way back.
    const fixes = drive(corners.map(([east, north]) => [east + 10, north]));
    const progress = follow(routeOf(corners), asSeen(fixes));
    expect(valuesOf(progress, "stepIndex")).toEqual(steps);
    expect(valuesOf(progress, "offRoute")).toEqual([false]);
    const errors = progress.map(({ alongM, at }) => Math.abs(alongM - at / 100));
    expect(Math.max(...errors)).toBeLessThan(30);
  });

  test("after 60 s in a tunnel, guidance resumes at the right step", () => {
    const fixes = asSeen(drive(TOWN)).filter(({ at }) => at <= 160_000 || at >= 220_000);
    const after = follow(town, fixes).filter(({ at }) => at >= 220_000);
    expect(after[0]).toMatchObject({ stepIndex: 4, alongM: about(2200), offRoute: false });
    expect(said(after).join()).not.toMatch(/turn/i);
  });

  test("motorway, then town streets: the time left follows the steps", () => {
    const corners = [
      [0, 0, { mps: 30 }],
      [0, 9000, turn("right", "High Street", { mps: 5 })],
      [3000, 9000],
    ];
    const progress = follow(routeOf(corners), asSeen(drive(corners, 30)));
    const minutesAt = (second) => minutesLeft(progress.find(({ at }) => at === second * 1000));
    expect([0, 120, 300, 350, 400].map(minutesAt)).toEqual([15, 13, 10, 5, 1]);
  });
});

test.each(SOURCES.slice(0, 2))(
  "parked before a turn, the drift of %s moves nothing",
  (_, asSeen) => {
    const fixes = [
      ...drive([
        [0, 0],
        [0, 1490],
      ]),
      ...drift(0, 1480, 18, 150),
    ];
    const parked = follow(town, asSeen(fixes)).slice(160);
    expect(valuesOf(parked, "alongM")).toHaveLength(1);
    expect(valuesOf(parked, "heading")).toEqual([0]);
    expect(valuesOf(parked, "stepIndex")).toEqual([1]);
    expect(said(parked)).toEqual([]);
  },
);

test("a heading is trusted only while moving", () => {
  const after = (more) => headingOf(45, fixAt(0, 0, 0, more));
  expect(after({ heading: 359.7 })).toBe(0);
  expect(after({ heading: 200, speedMps: null })).toBe(200);
  expect([{ heading: 0, speedMps: 0.4 }, { heading: -1 }, { heading: null }].map(after)).toEqual([
    45, 45, 45,
  ]);
});

test("a repeated or older fix changes nothing, and repeats no sentence", () => {
  const last = follow(town, drive(TOWN)).find(({ speech }) => speech?.startsWith("Turn"));
  for (const second of [last.at / 1000, last.at / 1000 - 20]) {
    expect(followRoute(town, last, fixAt(300, 1500, second))).toEqual({ ...last, speech: null });
  }
});

test("a clock that is set back an hour doesn't stop guidance", () => {
  const fixes = drive(TOWN).map((fix, i) => (i < 100 ? fix : { ...fix, at: fix.at - 3_600_000 }));
  expect(said(follow(town, fixes))).toEqual(said(follow(town, drive(TOWN))));
});

test("after a restart, saved progress carries on, and without any the place is found", () => {
  const rest = drive(TOWN).slice(181);
  const saved = JSON.parse(JSON.stringify(upTo(180)));
  expect(follow(routeOf(TOWN), rest, saved)).toEqual(follow(town, drive(TOWN)).slice(181));
  expect(follow(town, rest)[0]).toMatchObject({ stepIndex: 2, alongM: about(1810) });
});

test("a bare polyline is followed too", () => {
  const route = prepareRoute({ polyline: encodePath(town.path), steps: [] }, at(0, 0));
  expect(follow(route, drive(TOWN))[200]).toMatchObject({ alongM: about(2000), heading: 90 });
});

describe("arriving", () => {
  const stopped = (last, ...spot) => followRoute(town, last, fixAt(...spot, 300, { speedMps: 0 }));

  test("is at the stop, or on pulling up just short of it", () => {
    expect([upTo(260).arrived, upTo(262).arrived]).toEqual([false, true]);
    expect(stopped(upTo(260), 1070, 1530).arrived).toBe(true);
    expect(stopped(upTo(255), 1020, 1530).arrived).toBe(false);
  });

  test("is not passing the stop on the other carriageway", () => {
    const corners = [
      [0, 0],
      [0, 500, turn("uturn", "A")],
      [10, 500],
      [10, 200],
    ];
    const progress = follow(routeOf(corners), drive(corners));
    expect(progress.find(({ arrived }) => arrived).alongM).toBeGreaterThan(790);
  });

  test("is undone by driving on, and holds again on coming back", () => {
    const progress = follow(town, drive([...TOWN, [1300, 1530], [1100, 1530]]));
    expect(valuesOf(progress, "arrived")).toEqual([false, true, false, true]);
    expect(valuesOf(progress, "offRoute")).toEqual([false, true, false]);
  });

  test("is at once on a route of no length, unless the driver is far from its road", () => {
    const corners = [
      [0, 0],
      [0, 0],
    ];
    expect(followRoute(routeOf(corners), null, fixAt(0, 0, 0)).arrived).toBe(true);
    const inYard = followRoute(routeOf(corners, at(200, 0)), null, fixAt(200, 0, 0));
    expect(inYard).toMatchObject({ arrived: false, leftM: about(200) });
  });
});
