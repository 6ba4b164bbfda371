/** What follows from a change of state, whichever screen is showing. */
import { createListenerMiddleware } from "@reduxjs/toolkit";
import type { Services } from "../../services/types";
import type { RootState } from "../reducer";
import { addAvailabilityListeners } from "./availability";
import { addCacheListeners } from "./cache";
import { addDraftListeners } from "./drafts";
import { addGuidanceListeners } from "./guidance";
import { addNoticeListeners } from "./notices";
import { addSimulationListeners } from "./simulation";
import { addTripListeners } from "./trips";
import type { ListenerDispatch } from "./types";

export function createListeners(extra: Services) {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ListenerDispatch,
    Services
  >({ extra });
  addTripListeners(startListening);
  addAvailabilityListeners(startListening);
  addGuidanceListeners(startListening);
  addSimulationListeners(startListening);
  addNoticeListeners(startListening);
  addDraftListeners(startListening);
  addCacheListeners(startListening);
  return middleware;
}
