import { straightLineKm, type Place, type Point } from "@ride-cargo/core";
import KDBush from "kdbush";
import { coordinatesOf } from "./label";
import { nearestIn, streetFinderOf } from "./nearby";
import type { Store } from "./store";

const REACH_KM = 0.5;
/** A pin on the road this close to one of its houses means that house. */
const DOORSTEP_KM = 0.03;

export function createReverse(store: Store) {
  const housePoints = KDBush.from(store.housePoints);
  const nearestStreet = streetFinderOf(store.streets);

  function nearestLabel(point: Point) {
    const street = nearestStreet(point, REACH_KM);
    const houses = nearestIn(housePoints, point, 4, REACH_KM).flatMap(
      (id) => store.house(id) ?? [],
    );
    const house = houses.find((house) => {
      const km = straightLineKm(point, house);
      return !street || km <= street.km || (house.entryId === street.entryId && km <= DOORSTEP_KM);
    });
    return (house ?? (street && store.entry(street.entryId)))?.label;
  }

  return (point: Point): Place => ({
    label: nearestLabel(point) ?? `Pinned point, ${coordinatesOf(point).join(", ")}`,
    lat: point.lat,
    lng: point.lng,
  });
}
