import { TIMING, type OpenOrder } from "@ride-cargo/core";
import { useState } from "react";
import { api } from "./api";
import { acceptOrder } from "./thunks/trips";
import { isCallFailure, type CallFailure } from "./failures";
import { useAppDispatch, useAppSelector, useAsyncAction } from "./hooks";

const FINAL_CODES: CallFailure["code"][] = ["already_taken", "cancelled", "expired", "withdrawn"];

// The server hides an open order from a driver whose position is old or too far, which can pass.
const OUT_OF_REACH = "This order is out of your reach. It returns once you are online nearby";

const whyGone = (failure: unknown) =>
  isCallFailure(failure) && FINAL_CODES.includes(failure.code) ? failure.message : null;

/** Watches an open order while its offer is on screen, and accepts it. */
export function useOffer(offer: OpenOrder) {
  const dispatch = useAppDispatch();
  const [gone, setGone] = useState<string | null>(null);
  const { data, error, isFetching } = api.useOrderQuery(
    { params: { id: offer.id } },
    {
      pollingInterval: TIMING.pollMs,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
      skip: gone !== null,
    },
  );
  const { run: accept, busy, failure } = useAsyncAction(() => dispatch(acceptOrder(offer.id)));

  const unconfirmed = useAppSelector((state) => state.trips.unconfirmedAcceptId !== null);

  const reason = whyGone(failure) ?? (isFetching ? null : whyGone(error));
  if (reason && !gone) setGone(reason);

  const hidden = isCallFailure(error) && error.code === "not_found" ? OUT_OF_REACH : null;
  return {
    expiresAt: data?.expiresAt ?? offer.expiresAt,
    gone: gone ?? hidden,
    accept,
    busy: busy || unconfirmed,
    failure,
  };
}
