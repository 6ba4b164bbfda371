import type { DriverPosition } from "../types";
import { SNAP_METRES } from "./config";
import { findRoads } from "./findRoads";
import { CAN_STOP, exactly, FITS, isJoined, type Search } from "./locations";
import { roadLookups } from "./queue";
import type { Location } from "./valhalla";

/** From the middle of the road, GPS error included. */
const PARKED_METRES = 20;
/** Wide enough for GPS error, so that the carriageway that runs the right way is among the roads. */
const FACING = { radius: 25, heading_tolerance: 45 };

/** On any road; but one who stands at a kerb is not in the tunnel beneath it. */
export async function locateDriver(
  graphDir: string,
  { lat, lng, heading }: DriverPosition,
  { vehicle }: Search,
  reach: number,
): Promise<Location | null> {
  const here = { lat, lng, minimum_reachability: reach };
  if (heading !== null) {
    return { ...here, ...FACING, heading: Math.floor(heading), search_filter: FITS };
  }

  async function nearest(filter: Location["search_filter"], metres: number) {
    const around = { ...here, search_filter: filter, search_cutoff: metres };
    const roads = await roadLookups(() => findRoads(graphDir, around, vehicle));
    return {
      any: roads[0],
      withWayOut: roads.find((road) => road.reachOut >= reach || isJoined(road, reach)),
    };
  }

  const kerb = (await nearest(CAN_STOP, PARKED_METRES)).withWayOut;
  if (kerb) return exactly(kerb.point, CAN_STOP);
  const { any, withWayOut: road = any } = await nearest(FITS, SNAP_METRES);
  return road ? exactly(road.point, FITS) : null;
}
