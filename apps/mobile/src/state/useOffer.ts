import { RHYTHM, type OpenOrder } from "@ride-cargo/core";
import { useState } from "react";
import { api } from "./api";
import { acceptOrder } from "./commands/orders";
import { isCallFailure, type CallFailure } from "./failures";
import { useAppDispatch, useTask } from "./hooks";

const FINAL_CODES: CallFailure["code"][] = [
  "already_taken",
  "cancelled",
  "expired",
  "withdrawn",
  "not_found",
];

function whyGone(failure: unknown): string | null {
  if (!isCallFailure(failure) || !FINAL_CODES.includes(failure.code)) return null;
  return failure.code === "not_found"
    ? "This order is no longer available to you"
    : failure.message;
}

/** Watches an open order while its offer is on screen, and accepts it. */
export function useOffer(offer: OpenOrder) {
  const dispatch = useAppDispatch();
  const [gone, setGone] = useState<string | null>(null);
  const { data, error, isFetching } = api.useOrderQuery(
    { params: { id: offer.id } },
    {
      pollingInterval: RHYTHM.pollMs,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
      skip: gone !== null,
    },
  );
  const { run: accept, busy, failure } = useTask(() => dispatch(acceptOrder(offer.id)));

  const reason = whyGone(failure) ?? (isFetching ? null : whyGone(error));
  if (reason && !gone) setGone(reason);

  return { expiresAt: data?.expiresAt ?? offer.expiresAt, gone, accept, busy, failure };
}
