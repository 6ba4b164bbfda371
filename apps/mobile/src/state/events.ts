/** Actions that several slices answer to. */
import type { Order, Role, RoutedOrder, Session } from "@ride-cargo/core";
import { createAction } from "@reduxjs/toolkit";

export const signedIn = createAction<Session>("signedIn");
export const signedOut = createAction("signedOut");

/** The server refused the token. Drafts and unsent steps wait for the same user to return. */
export const sessionExpired = createAction("sessionExpired");

/** Any answer that held an order, with the account that asked for it and the server's time. */
export const orderReceived = createAction<{ order: Order; userId: string; now: number }>(
  "orderReceived",
);

/** The account's order or job is a new one, has a new status, or has lost its provider. */
export const orderChanged = createAction<{ role: Role; before: Order | null; after: RoutedOrder }>(
  "orderChanged",
);

/** The booking that the provider holds has become the active job. */
export const bookingBegan = createAction<Order>("bookingBegan");
