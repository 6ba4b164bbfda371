import { searchTextOf } from "@ride-cargo/core";
import { expect, it } from "vitest";
import { readCoordinates } from "../../../src/geo/places/text/coordinates";

const near = { lat: 41.1, lng: -8.6 };

it.each([
  "41.14961, -8.61099",
  " 41.14961 -8.61099 ",
  "(+41.14961;−8.61099)",
  "41,14961, -8,61099",
  "41,14961 -8,61099",
  "४१.१४९६१, -८.६१०९९",
  "lat: 41.14961 lon: -8.61099",
  "41.14961° N, 8.61099° W",
  "8.61099W 41.14961N",
  "N41.14961 W8.61099",
  `41°08'58.6"N 8°36'39.6"W`,
  "41º 08′ 58,6″ North, 8º 36′ 39,6″ West",
  "41°8’58.6”, -8°36’39.6”",
  "41 08 58.6 N 8 36 39.6 W",
  "N 41° 08.977' W 008° 36.659'",
  "41°08.977'N 8°36.659'W",
  "41 8.977, -8 36.659",
  "Pinned point, 41.14961, -8.61099",
  "41,14961 -8,61099.",
  "41.14961, - 8.61099",
  "41.14961,\u200e\u20118.61099",
  "41.14961, 8.61099 W",
  "41,14961° N, 8,61099° O",
  "GPS: N 41.14961 W 8.61099",
  `Meet at 41°08'58.6"N 8°36'39.6"W at 5`,
  `41°08'58.6"N 8°36'39.6"W 41.149610, -8.610990`,
  `{"lng": -8.61099, "lat": 41.14961}`,
  "8CHH49XQ+RJ",
  "49xq+rjx Porto",
])("reads %s", (typed) => {
  expect(readCoordinates(searchTextOf(typed), near)).toEqual({
    lat: expect.closeTo(41.14961, 3.8),
    lng: expect.closeTo(-8.61099, 3.8),
  });
});

it.each([
  ["57.7011,11.9520", 57.7011, 11.952],
  ["57,7011,11,9520", 57.7011, 11.952],
  ["41.15, -8.61", 41.15, -8.61],
  ["60, 10.125", 60, 10.125],
  ["51°30', -0°15'", 51.5, -0.25],
  ["33°30'S 151°15'E", -33.5, 151.25],
  ["S 33.8688, 151.2093", -33.8688, 151.2093],
  ["57.7, 11.9", 57.7, 11.9],
  ["52.2297, 21.0122 w parku", 52.2297, 21.0122],
])("reads %s exactly", (typed, lat, lng) => {
  expect(readCoordinates(typed, null)).toEqual({ lat, lng });
});

it("reads O as east for someone in the east", () => {
  const vaduz = { lat: 47.14, lng: 9.52 };
  expect(readCoordinates("47,14° N, 9,52° O", vaduz)).toEqual(vaduz);
});

it.each([
  "4000-200",
  "413 04",
  "12, 14",
  "12,50",
  "50 N 100 W",
  "3º 2º",
  "91.12345, 8.12345",
  "41.14961, 181.12345",
  "41°61'N 8°36'W",
  "41.14961N 8.61099S",
])("sees no point in %s", (typed) => {
  expect(readCoordinates(typed, near)).toBeUndefined();
});
