/** The tables as queries see them. Times are epoch milliseconds and money is in hundredths. */
import type { Actor, OrderKind, OrderStatus, Role, VehicleType } from "@ride-cargo/core";
import type { Generated, Kysely } from "kysely";

/** A closed account keeps its row, emptied, for the other party's orders to point at. */
export interface UserRow {
  id: string;
  email: string | null;
  passwordHash: string | null;
  name: string;
  phone: string | null;
  photoUrl: string | null;
  mode: Role;
  ratingSum: number;
  ratingCount: number;
  pushToken: string | null;
  createdAt: number;
  deletionRequestedAt: number | null;
  erasedAt: number | null;
}

interface UserAccess {
  blockedAt: number | null;
  /** Of the Idempotency-Key that came with the last new password. */
  passwordRequestHash: string | null;
  /** Tells a restore which of two copies is newer. It rises even if the clock is set back. */
  accessChangedAt: Generated<number>;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  createdAt: number;
  /** Up to a day behind. */
  usedAt: number;
}

export interface AttemptRow {
  key: string;
  emailHash: string | null;
  count: number;
  startedAt: number;
  endsAt: number;
}

export interface ResetCodeRow {
  emailHash: string;
  userId: string | null;
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

export interface PhotoRow {
  url: string;
  /** Null until attached. */
  ownerId: string | null;
  /** When the sweep removes it, unless something shows it. */
  reviewAt: number | null;
  jpeg: Buffer;
}

/** Only vehicles that passed their check are stored. */
export interface VehicleRow {
  id: string;
  ownerId: string;
  type: VehicleType;
  make: string;
  model: string;
  plate: string | null;
  colour: string | null;
  seats: number;
  capacityKg: number;
  photoUrl: string;
  updatedAt: number;
}

export interface PresenceRow {
  providerId: string;
  online: 0 | 1;
  /** The time of the newest report, which outlives an erased position. */
  updatedAt: number;
  lat: number | null;
  lng: number | null;
  geohash: string | null;
  /** Whole degrees clockwise from north. */
  heading: number | null;
  /** The time of the position. */
  recordedAt: number | null;
}

export interface OrderRow {
  id: string;
  /** A short code to read out. */
  reference: string;
  customerId: string;
  providerId: string | null;
  vehicleId: string | null;
  /** A `VehicleCard` as JSON, copied at acceptance. */
  vehicleCard: string | null;
  kind: OrderKind;
  /** The two `Place`s as JSON. */
  stops: string | null;
  distanceKm: number;
  durationMin: number;
  passengers: number | null;
  cargoDescription: string | null;
  cargoWeightKg: number | null;
  cargoPhotoUrl: string | null;
  scheduledAt: number | null;
  suggestedCents: number;
  offeredCents: number;
  currency: string;
  comment: string | null;
  status: OrderStatus;
  cancelledBy: Actor | null;
  cancelReason: string | null;
  createdAt: number;
  /** Rises with every change, even if the clock is set back. */
  updatedAt: number;
  /** When the order took its status, by the clock. */
  statusAt: number;
  /** When the order expires or counts as abandoned. Null once it has ended. */
  dueAt: number | null;
  arrivedAt: number | null;
  reopenedAt: number | null;
  reopenReason: string | null;
}

interface OrderBookkeeping {
  idempotencyKey: string | null;
  requestHash: string | null;
  /** The open list's revision when this order last joined or left it. */
  listRevision: number;
}

/** What a former provider keeps of an order. */
export interface WithdrawalRow {
  orderId: string;
  providerId: string;
  reason: string | null;
  withdrawnAt: number;
  /** These four are the order's, as they stood. */
  createdAt: number;
  updatedAt: number;
  arrivedAt: number | null;
  reopenedAt: number | null;
}

export interface RatingRow {
  id: string;
  orderId: string;
  fromUserId: string;
  toUserId: string;
  stars: number;
  comment: string | null;
  createdAt: number;
}

export interface Tables {
  users: UserRow & UserAccess;
  sessions: SessionRow;
  /** Tied to nobody, and kept so that a phone learns of the deletion however late it calls. */
  deletedAccountTokens: { tokenHash: string };
  attempts: AttemptRow;
  resetCodes: ResetCodeRow;
  photos: PhotoRow;
  vehicles: VehicleRow;
  presence: PresenceRow;
  orders: OrderRow & OrderBookkeeping;
  openList: { revision: number };
  withdrawals: WithdrawalRow;
  ratings: RatingRow;
}

/**
 * The database, or a transaction on it. Transactions lock in one order, so none waits on another in
 * a circle: account, then order, then the open list's revision.
 */
export type Db = Kysely<Tables>;
