/** What follows from a change of state, whichever screen is showing. */
import { createListenerMiddleware } from "@reduxjs/toolkit";
import type { Services } from "../../services/types";
import type { RootState } from "../reducer";
import { addCacheListeners } from "./cache";
import { addDraftListeners } from "./drafts";
import { addTripListeners } from "./trips";
import type { ListenerDispatch } from "./types";

export function createListeners(extra: Services) {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ListenerDispatch,
    Services
  >({ extra });
  addTripListeners(startListening);
  addDraftListeners(startListening);
  addCacheListeners(startListening);
  return middleware;
}
