import {
  bookingStart,
  roundKm,
  whenDue,
  type Capacity,
  type Match,
  type OpenOrdersQuery,
  type Point,
  type When,
} from "@ride-cargo/core";
import { encodeJson, type Accepted } from "../../services/encodeJson";
import type { Changes, Listing } from "./listing";
import { MatchIndex } from "./matchIndex";

/** One provider's call for their open list. */
export interface Poll {
  providerId: string;
  vehicle: Capacity;
  position: Point;
  query: OpenOrdersQuery;
  now: number;
  accepted: Accepted;
}

/** Room for a distance half way round the globe, and the punctuation after it. */
const TAIL_BYTES = "20015.11},".length;

function toJson(matches: Match<Listing>[]) {
  const room = matches.reduce((sum, { order }) => sum + order.jsonHead.length + TAIL_BYTES, 2);
  const json = Buffer.allocUnsafeSlow(room);
  let end = json.write("[");
  for (const { order, pickupDistanceKm } of matches) {
    json.set(order.jsonHead, end);
    end += order.jsonHead.length;
    end += json.write(`${roundKm(pickupDistanceKm)}},`, end, "latin1");
  }
  // In place of the last comma.
  if (matches.length > 0) end--;
  return json.subarray(0, end + json.write("]", end));
}

function versionOf(matches: Match<Listing>[]) {
  const numbers = new Float64Array(2 * matches.length);
  matches.forEach(({ order, pickupDistanceKm }, index) => {
    numbers[2 * index] = order.version;
    numbers[2 * index + 1] = roundKm(pickupDistanceKm);
  });
  return numbers;
}

/** The open orders in memory, and each provider's `OpenOrder`s from them. */
export class Listings {
  private readonly index = new MatchIndex<Listing & { when: When }>();
  /** No booking passes between "later" and "now" in this time. */
  private ranked = { from: 0, until: 0 };

  apply(changes: Changes) {
    for (const [id, listing] of changes) {
      if (!listing) this.index.delete(id);
      else this.index.set({ ...listing, when: "now" });
      // Has the next poll rank the bookings again.
      if (listing?.scheduledAt) this.ranked = { from: 0, until: 0 };
    }
  }

  answer({ providerId, vehicle, position, query, now, accepted }: Poll) {
    if (now < this.ranked.from || now >= this.ranked.until) this.rankBookings(now);
    const isOffered = ({ dueAt, hiddenFrom }: Listing) =>
      dueAt > now && !hiddenFrom.includes(providerId);
    const matches = this.index.match(isOffered, vehicle, position, query);
    return encodeJson(versionOf(matches), () => toJson(matches), accepted);
  }

  private rankBookings(now: number) {
    const ranked = (this.ranked = { from: 0, until: Infinity });
    for (const listing of this.index.values()) {
      if (listing.scheduledAt === null) continue;
      const [when, start] = [whenDue(listing.scheduledAt, now), bookingStart(listing.scheduledAt)];
      if (when !== listing.when) this.index.set({ ...listing, when });
      if (when === "now") ranked.from = Math.max(ranked.from, start);
      else ranked.until = Math.min(ranked.until, start);
    }
  }
}
