import { isActive } from "@ride-cargo/core";
import { orderChanged } from "../events";
import { orderPlaced, tripFinished } from "../slices/drafts";
import type { StartListening } from "./types";

export function addDraftListeners(startListening: StartListening) {
  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, before, after } }, { dispatch }) {
      if (role !== "customer") return;
      if (after.status === "completed") dispatch(tripFinished());
      if (before?.id !== after.id && isActive(after.status)) dispatch(orderPlaced());
    },
  });
}
