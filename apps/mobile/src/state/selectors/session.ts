import type { Role } from "@ride-cargo/core";
import type { RootState } from "../reducer";

/** The time by the server's clock, whatever the phone's says. */
export const serverTime = (state: RootState) => Date.now() + state.connection.clockSkewMs;

export const selectOffline = (state: RootState) => state.connection.link === "offline";
export const selectSignedIn = (state: RootState) => state.session.token !== null;
export const selectMe = ({ session }: RootState) => (session.token ? session.me : null);
export const selectRegion = (state: RootState) => state.phone.region;

export const selectCanProvide = (state: RootState) => selectMe(state)?.vehicle?.status === "active";
export const selectMode = (state: RootState): Role =>
  selectCanProvide(state) ? state.session.mode : "customer";
