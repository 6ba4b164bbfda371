import { about, drive, fixAt, follow, routeOf, said, TOWN, turn } from "./support";

const heard = (corners, speedMps?) => said(follow(routeOf(corners), drive(corners, speedMps)));

test("a drive through town", () => {
  const fixes = drive(TOWN, 8).with(0, fixAt(0, 0, 0, { speedMps: 0 }));
  expect(said(follow(routeOf(TOWN), fixes))).toEqual([
    "Drive north on First Street",
    "Continue for 1.5 kilometres",
    "In 300 metres, turn right onto Mill Road",
    "Turn right onto Mill Road",
    "In 300 metres, turn left onto Short Lane",
    "Turn left, then turn right",
    "In 300 metres, you will reach your stop",
    "Your stop is just ahead",
    "You have reached your stop",
  ]);
});

test.each([
  [5, "In 300 metres", 60],
  [30, "In 1 kilometre", 240],
])("at %d m/s the notice is %j, and the instruction %d m ahead", (speedMps, notice, metres) => {
  const corners = [
    [0, 0],
    [0, 2998, turn("left", "A")],
    [-900, 2998],
  ];
  const progress = follow(routeOf(corners), drive(corners, speedMps));
  expect(said(progress)).toContain(`${notice}, turn left onto A`);
  expect(progress.find(({ speech }) => speech === "Turn left onto A").toStepM).toEqual(
    about(metres - 2),
  );
});

test("each of many close turns is said once, before it is reached", () => {
  const corners = [
    [0, 0],
    [0, 100, turn("slight left", "A", { type: "fork" })],
    [-10, 120, turn("sharp right", "B")],
    [10, 110, turn("slight left", "C")],
    [60, 110],
  ];
  expect(heard(corners, 6)).toEqual([
    "Keep left, then turn sharp right",
    "Then bear left",
    "Then you will reach your stop",
    "You have reached your stop",
  ]);
});

test("a roundabout's exit is named on the way in, and not again inside it", () => {
  const corners = [
    [0, 0],
    [0, 100, { type: "roundabout", exit: 3, text: "Take the 3rd exit onto A" }],
    [30, 130],
    [0, 160],
    [-30, 130, { type: "exit roundabout", exit: 3, text: "Exit the roundabout onto A" }],
    [-60, 130, turn("right", "B")],
    [-60, 900],
  ];
  expect(follow(routeOf(corners), drive(corners))[0]).toMatchObject({ stepIndex: 1, thenIndex: 3 });
  expect(heard(corners).filter((text) => !text.includes("stop"))).toEqual([
    "Take the third exit at the roundabout, then turn right",
  ]);
});

test("a notice that would run into its instruction is left out", () => {
  const corners = [
    [0, 0],
    [0, 140, turn("left", "A")],
    [-140, 140, { modifier: "right" }],
  ];
  expect(heard(corners)).toEqual([
    "Turn left onto A",
    "Your stop is ahead, on the right",
    "You have reached your stop",
  ]);
});
