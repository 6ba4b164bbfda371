/** The open orders on the provider's list and map. */
import type { OpenOrder, Point, RouteTime } from "@ride-cargo/core";
import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { keepUnchanged } from "../keepUnchanged";

/** Enough that an order which slips off the end of the list and back isn't new again. */
const REMEMBERED_IDS = 500;

/** An order that is open again is new again. */
export const seenIdOf = ({ id, reopenedAt }: OpenOrder) => `${id} ${reopenedAt}`;

interface Listing {
  orders: OpenOrder[];
  /** The filter and sort that it answers. */
  choice: string;
  askedAt: number;
}

/** The way to a pickup by road. Null when there is none for this vehicle. */
export type RoadTime = RouteTime | null;

interface RoadTimes {
  from: Point;
  byOrderId: Record<string, RoadTime>;
}

interface OpenOrdersState {
  roadTimes: RoadTimes | null;
  /** How long to leave the server alone after it gave no road times. */
  roadTimesPauseMs: number | null;
  listing: Listing | null;
  seenIds: string[];
  /** The list stays as it was. */
  refreshFailed: boolean;
}

const initialState: OpenOrdersState = {
  roadTimes: null,
  roadTimesPauseMs: null,
  listing: null,
  seenIds: [],
  refreshFailed: false,
};

export const openOrders = createSlice({
  name: "openOrders",
  initialState,
  reducers: {
    listed(state, { payload }: PayloadAction<Listing>) {
      const held = current(state).listing?.orders;
      const heldById = new Map(held?.map((order) => [order.id, order]));
      const orders = payload.orders.map((order) => keepUnchanged(heldById.get(order.id), order));
      const unchanged =
        held?.length === orders.length && orders.every((order, i) => order === held[i]);
      state.listing = { ...payload, orders: unchanged ? held : orders };
      state.seenIds = [...new Set([...orders.map(seenIdOf), ...state.seenIds])].slice(
        0,
        REMEMBERED_IDS,
      );
      state.refreshFailed = false;
    },
    refreshFailed(state) {
      state.refreshFailed = true;
    },
    roadTimesReceived(state, { payload }: PayloadAction<RoadTimes>) {
      state.roadTimes = keepUnchanged(state.roadTimes, payload);
    },
    roadTimesPaused(state, { payload }: PayloadAction<number | null>) {
      state.roadTimesPauseMs = payload;
    },
    openOrdersCleared: () => initialState,
  },
});

export const { listed, refreshFailed, roadTimesReceived, roadTimesPaused, openOrdersCleared } =
  openOrders.actions;
