// Where a vehicle stops for a pickup or a drop-off. Every kind of search asks here, so all agree.
import { toPointPair, type Point } from "@ride-cargo/core";
import DataLoader from "dataloader";
import { LRUCache } from "lru-cache";
import type { PlaceIndex } from "../places/types";
import type { Stop } from "../types";
import { openClosures } from "./closures";
import { SNAP_METRES, WIDEST_RADIUS_METRES } from "./config";
import { findRoads, type Road } from "./findRoads";
import { CAN_STOP, exactly, isJoined, searchKey, type Search } from "./locations";
import { roadLookups } from "./queue";
import type { Location } from "./valhalla";
import { CAR } from "./vehicles";

const STOPS_KEPT = 20_000;

const NEAR = { search_cutoff: SNAP_METRES, search_filter: CAN_STOP };
/** A short walk beats a loop through a car park and its barriers. */
const STREET_CLOSE_BY = {
  search_cutoff: 50,
  search_filter: { ...CAN_STOP, min_road_class: "residential" },
} as const;
/** A van or truck that stands any further from a car's stop is at another one. */
const SAME_STOP = { search_cutoff: 30, search_filter: CAN_STOP };

type KerbSearch = Search & { reach: number };

export function createLocateStop(graphDir: string, places: Pick<PlaceIndex, "accessPoints">) {
  const closures = openClosures(graphDir);
  const kerbs = new LRUCache<string, { kerb: Road | undefined }>({ max: STOPS_KEPT });
  const accessPoints = new DataLoader<Stop, Point>((stops) => places.accessPoints([...stops]), {
    cache: false,
  });

  async function nearestOpen(
    around: Location & { search_cutoff: number },
    { vehicle, day, reach }: KerbSearch,
  ) {
    const roadsWithin = (radius: number) =>
      roadLookups(() =>
        findRoads(graphDir, { ...around, radius, minimum_reachability: reach }, vehicle),
      );
    const isOpen = ({ wayId }: Road) => !closures.isClosed(wayId, vehicle.type, day);
    const isUsable = (road: Road) => isOpen(road) && isJoined(road, reach);

    let roads = await roadsWithin(0);
    if (roads[0] && !isUsable(roads[0])) {
      const knownWithin = roads.find(isUsable)?.metresAway ?? around.search_cutoff;
      roads = await roadsWithin(Math.min(Math.ceil(knownWithin), WIDEST_RADIUS_METRES));
    }
    const joined = roads.find(isUsable);
    // On a small island no road reaches far, and trips are made there all the same.
    return { joined, best: joined ?? roads.find(isOpen) };
  }

  async function findCarKerb(stop: Stop, search: KerbSearch) {
    const { lat, lng } = await accessPoints.load(stop);
    const { best } = await nearestOpen({ lat, lng, ...NEAR }, search);
    if (!best) return (await nearestOpen({ ...stop, ...NEAR }, search)).best;
    if (!best.inCarPark) return best;
    return (await nearestOpen({ lat, lng, ...STREET_CLOSE_BY }, search)).joined ?? best;
  }

  async function findKerb(stop: Stop, search: KerbSearch) {
    if (search.vehicle.type === "car") return findCarKerb(stop, search);
    const carKerb = await kerbOf(stop, { ...search, vehicle: CAR });
    return carKerb && (await nearestOpen({ ...carKerb.point, ...SAME_STOP }, search)).best;
  }

  async function kerbOf(stop: Stop, search: KerbSearch): Promise<Road | undefined> {
    const key = `${toPointPair(stop)} ${searchKey(search)} ${search.reach}`;
    const found = kerbs.get(key) ?? { kerb: await findKerb(stop, search) };
    kerbs.set(key, found);
    return found.kerb;
  }

  /** Null if the vehicle can stop nowhere near. */
  return async ({ lat, lng }: Stop, search: Search, reach: number): Promise<Location | null> => {
    const kerb = await kerbOf({ lat, lng }, { ...search, reach });
    // The last step tells on which side the displayed point is.
    return kerb ? { ...exactly(kerb.point, CAN_STOP), display_lat: lat, display_lon: lng } : null;
  };
}

export type LocateStop = ReturnType<typeof createLocateStop>;
