import type { Place, Point } from "@ride-cargo/core";
import { airportAround } from "./airports";
import { coordinatesOf } from "./label";
import type { Store } from "./store";

const REACH_KM = 0.5;
/** A pin on the road this close to one of its houses means that house. */
const DOORSTEP_KM = 0.03;

function nearestPlace(point: Point, { roads, addresses, houseAt, entry }: Store) {
  const street = roads.streetAt(point, REACH_KM);
  const near = addresses.within(point, Math.max(street?.km ?? REACH_KM, DOORSTEP_KM));
  for (const { id, km } of near.sort((a, b) => a.km - b.km)) {
    const house = houseAt(id);
    if (house && (!street || km <= street.km || house.entryId === street.entryId)) return house;
  }
  return street && entry(street.entryId);
}

export function namePoint({ lat, lng }: Point, store: Store): Place {
  const point = { lat, lng };
  const place = airportAround(point, store) ?? nearestPlace(point, store);
  return { label: place?.label ?? `Pinned point, ${coordinatesOf(point).join(", ")}`, lat, lng };
}
