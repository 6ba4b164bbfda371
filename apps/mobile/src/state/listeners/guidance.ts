/** Follows the leg's route with each fix, and says aloud what is due. */
import { followRoute, isPrecise } from "@ride-cargo/core";
import { isAnyOf } from "@reduxjs/toolkit";
import type { Services } from "../../services/types";
import { SPOKEN_STATUSES } from "../../wording/guidance";
import { providerNews } from "../../wording/statusNews";
import { orderChanged, orderReceived } from "../events";
import type { RootState } from "../reducer";
import {
  ageOf,
  selectGuidanceStatus,
  selectLegKey,
  selectPreparedRoute,
  selectProgress,
} from "../selectors";
import { gpsLostSet, progressMade } from "../slices/guidance";
import { voiceMutedSet } from "../slices/phone";
import { fixTaken } from "../slices/position";
import { legRouted, progressSaved } from "../slices/trips";
import { FRESH_FIX_MS } from "../thunks/position";
import type { StartListening } from "./types";

function speak(text: string | null | undefined, state: RootState, { speech }: Services) {
  if (text && !state.phone.voiceMuted) speech.speak(text);
}

export function addGuidanceListeners(startListening: StartListening) {
  startListening({
    matcher: isAnyOf(fixTaken, legRouted),
    effect(_, { dispatch, getState, extra }) {
      const state = getState();
      const { fix } = state.position;
      if (!fix) return;
      if (state.guidance.gpsLost && isPrecise(fix) && ageOf(state, fix) < FRESH_FIX_MS)
        dispatch(gpsLostSet(false));

      const [route, last] = [selectPreparedRoute(state), selectProgress(state)];
      const progress = route && followRoute(route, last, fix);
      if (!progress || progress === last) return;
      dispatch(progressMade(progress));
      if (
        progress.speech ||
        progress.stepIndex !== last?.stepIndex ||
        progress.arrived !== last.arrived ||
        progress.offRoute !== last.offRoute
      )
        dispatch(progressSaved(progress));
      speak(progress.speech, state, extra);
    },
  });

  // Once a spell: a connection that comes and goes would otherwise repeat it.
  let spoken: string | undefined;
  startListening({
    predicate: (_, state, before) => selectGuidanceStatus(state) !== selectGuidanceStatus(before),
    effect(_, { getState, extra }) {
      const status = selectGuidanceStatus(getState());
      if (status === "rerouting") return;
      const text = status ? SPOKEN_STATUSES[status] : undefined;
      if (text !== spoken) speak(text, getState(), extra);
      spoken = text;
    },
  });

  startListening({
    predicate: (action, state, before) =>
      voiceMutedSet.match(action) ||
      (!orderReceived.match(action) &&
        selectLegKey(before) !== null &&
        selectLegKey(state) === null),
    effect: (_, { extra }) => extra.speech.stop(),
  });

  startListening({
    actionCreator: orderChanged,
    effect({ payload: { role, after } }, { getState, extra }) {
      const ending = role === "provider" && providerNews(after);
      if (!ending) return;
      extra.speech.stop();
      if (after.status === "cancelled" && after.cancelledBy !== "provider")
        speak(ending.title, getState(), extra);
    },
  });
}
