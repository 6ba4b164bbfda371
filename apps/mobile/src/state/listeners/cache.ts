import { isAnyOf } from "@reduxjs/toolkit";
import { api } from "../api";
import { orderChanged, sessionExpired, signedOut } from "../events";
import type { StartListening } from "./types";

export function addCacheListeners(startListening: StartListening) {
  startListening({
    actionCreator: orderChanged,
    effect: (_, { dispatch }) => void dispatch(api.util.invalidateTags(["Trips"])),
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: (_, { dispatch }) => void dispatch(api.util.resetApiState()),
  });
}
