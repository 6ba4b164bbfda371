/** The open orders on the provider's list and map. */
import type { OpenOrder } from "@ride-cargo/core";
import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { keepUnchanged } from "../keepUnchanged";

/** Enough that an order which slips off the end of the list and back isn't new again. */
const REMEMBERED_IDS = 500;

interface Listing {
  orders: OpenOrder[];
  /** The filter and sort that it answers. */
  choice: string;
  askedAt: number;
}

interface OpenOrdersState {
  listing: Listing | null;
  seenIds: string[];
  /** The list stays as it was. */
  refreshFailed: boolean;
}

const initialState: OpenOrdersState = { listing: null, seenIds: [], refreshFailed: false };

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
      state.seenIds = [...new Set([...orders.map(({ id }) => id), ...state.seenIds])].slice(
        0,
        REMEMBERED_IDS,
      );
      state.refreshFailed = false;
    },
    refreshFailed(state) {
      state.refreshFailed = true;
    },
    openOrdersCleared: () => initialState,
  },
});

export const { listed, refreshFailed, openOrdersCleared } = openOrders.actions;
