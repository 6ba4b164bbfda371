/** The account's latest order and latest job, as last heard, and the steps not yet delivered. */
import {
  isActive,
  isJob,
  isRouted,
  type Order,
  type Point,
  type Role,
  type Route,
  type RoutedOrder,
  type StatusChange,
} from "@ride-cargo/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { orderReceived } from "../events";
import { keepUnchanged } from "../keepUnchanged";

interface PendingStep extends StatusChange {
  orderId: string;
}

interface Leg {
  /** The job and the end of it that the route leads to. */
  key: string;
  origin: Point;
  /** Null when no road leads there from `origin`. */
  route: Route | null;
}

interface TripsState {
  /** Kept after they end, so that a late answer can't bring one back to life. */
  latest: Record<Role, RoutedOrder | null>;
  pending: Record<Role, PendingStep | null>;
  /** The ended order whose outcome the customer has seen, rated or skipped. */
  closedOrderId: string | null;
  leg: Leg | null;
}

const initialState: TripsState = {
  latest: { customer: null, provider: null },
  pending: { customer: null, provider: null },
  closedOrderId: null,
  leg: null,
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
    legRouted(state, { payload }: PayloadAction<Leg>) {
      state.leg = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(orderReceived, (state, { payload: { order, userId } }) => {
      const role = roleIn(order, userId, state.latest);
      if (!role) return;
      const held = state.latest[role];
      if (held && isOutdated(order, held, role)) return;
      // Without addresses it is over, and its customer's data has been deleted.
      state.latest[role] = isRouted(order) ? keepUnchanged(held, order) : null;

      if (order.id !== held?.id || !isActive(order.status)) forget(state, role);
      else if (state.pending[role]?.status === order.status) state.pending[role] = null;
    }),
});

/** Answers can overtake each other on a bad connection. */
function isOutdated(order: Order, held: Order, role: Role): boolean {
  // A customer's orders follow one another.
  if (order.id !== held.id && role === "customer") return order.createdAt < held.createdAt;
  const revives = !isActive(held.status) && isActive(order.status);
  // Another job that is active is believed whatever its time: its next poll settles the matter.
  if (order.id !== held.id) return !revives && order.updatedAt < held.updatedAt;
  if (revives) return true;
  if (order.updatedAt !== held.updatedAt) return order.updatedAt < held.updatedAt;
  return Boolean(
    order.tracking && held.tracking && order.tracking.updatedAt < held.tracking.updatedAt,
  );
}

export const { stepTapped, stepRefused, orderClosed, tripVanished, legRouted } = trips.actions;
