/** The account's latest order and latest job, as last heard, and the steps not yet delivered. */
import {
  isActive,
  isInFuture,
  isJob,
  isRouted,
  type GuidedRoute,
  type Order,
  type Point,
  type Role,
  type RouteProgress,
  type RoutedOrder,
  type StatusChange,
} from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { orderReceived } from "../events";
import { keepUnchanged } from "../keepUnchanged";

interface PendingStep extends StatusChange {
  orderId: string;
  /** A try at sending it has failed. */
  retrying?: true;
}

interface Leg {
  /** The job and the end of it that the route leads to. */
  key: string;
  origin: Point;
  route: GuidedRoute | null;
  /** Why there is no route, or no new one for a driver who has left it, and from where. */
  refusal: { message: string; point: Point } | null;
  /** As it was at the last turn or instruction, to go on from after a restart. */
  progress: RouteProgress | null;
}

interface TripsState {
  /** Kept after they end, so that a late answer can't bring one back to life. */
  latest: Record<Role, RoutedOrder | null>;
  pending: Record<Role, PendingStep | null>;
  /** The ended order whose outcome the customer has seen, rated or skipped. */
  closedOrderId: string | null;
  leg: Leg | null;
  /** An order whose accept got no answer, until the server has said who has it. */
  unconfirmedAcceptId: string | null;
}

const initialState: TripsState = {
  latest: { customer: null, provider: null },
  pending: { customer: null, provider: null },
  closedOrderId: null,
  leg: null,
  unconfirmedAcceptId: null,
};

export const awaitsRating = (order: Order) => order.status === "completed" && order.rating === null;

function roleIn(order: Order, userId: string, latest: TripsState["latest"]): Role | null {
  if (order.id === latest.provider?.id) return "provider";
  if (order.id === latest.customer?.id) return "customer";
  if (order.providerId === userId) return isJob(order.status) ? "provider" : null;
  return order.customerId === userId && (isActive(order.status) || awaitsRating(order))
    ? "customer"
    : null;
}

function forget(state: TripsState, role: Role) {
  state.pending[role] = null;
  if (role === "provider") state.leg = null;
}

export const trips = createSlice({
  name: "trips",
  initialState,
  reducers: {
    stepTapped(
      state,
      { payload: { role, step } }: PayloadAction<{ role: Role; step: PendingStep }>,
    ) {
      state.pending[role] ??= step;
    },
    stepFailed(state, { payload: role }: PayloadAction<Role>) {
      const step = state.pending[role];
      if (step) step.retrying = true;
    },
    stepRefused(state, { payload: role }: PayloadAction<Role>) {
      state.pending[role] = null;
    },
    orderClosed(state, { payload: id }: PayloadAction<string>) {
      state.closedOrderId = id;
    },
    /** The server no longer shows this order to its own party. */
    tripVanished(state, { payload: { role, id } }: PayloadAction<{ role: Role; id: string }>) {
      if (state.latest[role]?.id !== id) return;
      state.latest[role] = null;
      forget(state, role);
    },
    legRouted(state, { payload }: PayloadAction<Pick<Leg, "key" | "origin" | "route">>) {
      state.leg = { ...payload, refusal: null, progress: null };
    },
    /** An earlier route stays, to head back to. */
    legRefused(
      state,
      {
        payload: { key, ...refusal },
      }: PayloadAction<{ key: string; message: string; point: Point }>,
    ) {
      if (state.leg?.key === key) state.leg.refusal = refusal;
      else state.leg = { key, origin: refusal.point, route: null, refusal, progress: null };
    },
    progressSaved({ leg }, { payload }: PayloadAction<RouteProgress>) {
      if (!leg) return;
      leg.progress = payload;
      if (!payload.offRoute) leg.refusal = null;
    },
    unconfirmedAcceptSet(state, { payload: id }: PayloadAction<string | null>) {
      state.unconfirmedAcceptId = id;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderReceived, (state, { payload: { order, userId, now } }) => {
      const role = roleIn(order, userId, state.latest);
      if (!role) return;
      const held = state.latest[role];
      if (held && isOutdated(order, held, role, now)) return;
      // A driver's own position would come back with every other poll, and render the whole job again.
      const kept = role === "provider" ? { ...order, tracking: null } : order;
      // Without addresses it is over, and its customer's data has been deleted.
      state.latest[role] = isRouted(kept) ? keepUnchanged(held, kept) : null;

      if (order.id !== held?.id || !isActive(order.status)) forget(state, role);
      else if (state.pending[role]?.status === order.status) state.pending[role] = null;
    }),
});

/** Answers can overtake each other on a bad connection. */
function isOutdated(order: Order, held: Order, role: Role, now: number): boolean {
  // A customer's orders follow one another.
  if (order.id !== held.id && role === "customer") return order.createdAt < held.createdAt;
  const revives = !isActive(held.status) && isActive(order.status);
  // Another job that is active is believed whatever its time: its next poll settles the matter.
  if (order.id !== held.id) return !revives && order.updatedAt < held.updatedAt;
  if (revives) return true;
  if (order.updatedAt !== held.updatedAt) return order.updatedAt < held.updatedAt;
  if (!order.tracking || !held.tracking) return false;
  const heldAt = Date.parse(held.tracking.updatedAt);
  return Date.parse(order.tracking.updatedAt) < heldAt && !isInFuture(heldAt, now);
}

export const {
  stepTapped,
  stepFailed,
  stepRefused,
  orderClosed,
  tripVanished,
  legRouted,
  legRefused,
  progressSaved,
  unconfirmedAcceptSet,
} = trips.actions;
