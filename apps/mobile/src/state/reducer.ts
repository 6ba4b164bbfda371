import { combineSlices, type Action } from "@reduxjs/toolkit";
import { api } from "./api";
import { signedIn, signedOut } from "./events";
import { openOrders } from "./slices/openOrders";
import { connection } from "./slices/connection";
import { diagnostics } from "./slices/diagnostics";
import { drafts } from "./slices/drafts";
import { availability } from "./slices/availability";
import { guidance } from "./slices/guidance";
import { notices } from "./slices/notices";
import { phone } from "./slices/phone";
import { position } from "./slices/position";
import { session } from "./slices/session";
import { takings } from "./slices/takings";
import { trips } from "./slices/trips";
import { wrongTurn } from "./slices/wrongTurn";

const slices = combineSlices(
  api,
  connection,
  diagnostics,
  phone,
  position,
  session,
  trips,
  guidance,
  wrongTurn,
  takings,
  availability,
  openOrders,
  drafts,
  notices,
);

export type RootState = ReturnType<typeof slices>;

/** Only what is listed here passes from one account to the next. */
function withoutAccount({ api, connection, diagnostics, phone, position }: Partial<RootState>) {
  return {
    api,
    connection,
    diagnostics,
    phone,
    position: position && { ...position, reported: null },
  };
}

export function reducer(state: Partial<RootState> | undefined, action: Action): RootState {
  const changesHands =
    signedOut.match(action) ||
    (signedIn.match(action) && action.payload.user.id !== state?.session?.me?.id);
  return slices(state && changesHands ? withoutAccount(state) : state, action);
}
