import { selectSimulating } from "../simulation";
import { locationSwitched } from "../slices/position";
import type { StartListening } from "./types";

export function addSimulationListeners(startListening: StartListening) {
  startListening({
    predicate: (_, state, before) => selectSimulating(state) !== selectSimulating(before),
    effect: (_, { dispatch }) => void dispatch(locationSwitched()),
  });
}
