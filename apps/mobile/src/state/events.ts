/** Actions that several slices answer to. */
import type { Order, Session } from "@ride-cargo/core";
import { createAction } from "@reduxjs/toolkit";

export const signedIn = createAction<Session>("signedIn");
export const signedOut = createAction("signedOut");

/** The server refused the token. Drafts and unsent steps wait for the same user to return. */
export const sessionExpired = createAction("sessionExpired");

/** Any answer that held an order, with the account that asked for it. */
export const orderReceived = createAction<{ order: Order; userId: string }>("orderReceived");
