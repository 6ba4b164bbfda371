import { expect, test } from "vitest";
import { closuresOf, dayAt } from "../src/geo/routing/closures";

test.each([
  ["no @ Nov-Apr", ["11-01 04-30"]],
  ["no@(November - February)", ["11-01 02-29"]],
  ["no @ (Oct 15–May 1)", ["10-15 05-01"]],
  ["no @ (Nov 01-Apr 31)", ["11-01 04-30"]],
  ["no @ (Dec 24-26, Jan 01)", ["12-24 12-26", "01-01 01-01"]],
  ["destination @ (May); no @ (Dec-Mar; Su 08:00-12:00)", ["12-01 03-31"]],
  ["no @ (Jan); no @ (Mar)", ["01-01 01-31", "03-01 03-31"]],
  ["no @ (Jun,Jul 10:00-18:00)", []],
  ["no @ (Nov-Apr AND weight>7.5)", []],
  ["no @ (Nov-Apr) AND snow", []],
  ["no @ (2019 Nov 01-2020 Apr 30)", []],
  ["yes @ (May-Oct)", []],
])("%s closes a road on the days %j", (value, expected) => {
  const closures = closuresOf({ "access:conditional": value });
  expect(closures.map(({ first, last }) => `${first} ${last}`)).toEqual(expected);
});

test("the day is the region's own", () => {
  const time = Date.parse("2027-10-31T20:00Z");
  expect([dayAt(time, { lng: 12 }), dayAt(time, { lng: 175 })]).toEqual(["10-31", "11-01"]);
});
