import { canCancel, TIMING, type Order } from "@ride-cargo/core";
import { useState } from "react";
import { takeStep } from "../../state/thunks/trips";
import { useAppDispatch, useAppSelector, useNow } from "../../state/hooks";
import { selectOffline } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";

/** Null while the customer can't end the order. */
function wordingFor({ status, provider, overdueAt }: Order, now: number) {
  if (canCancel("customer", status)) {
    return {
      button: "Cancel order",
      title: "Cancel this order?",
      text: provider ? "Your driver will be told." : "Drivers will no longer see it.",
      confirm: "Yes, cancel it",
    };
  }
  if (!overdueAt || now < Date.parse(overdueAt)) return null;
  return {
    button: "Close this overdue trip",
    title: "Close this trip?",
    text: "Your driver started it long ago and hasn't completed it. It ends as cancelled, and you can order again.",
    confirm: "Yes, close it",
  };
}

/** Ends an order that hasn't started, or a trip that is overdue. */
export function CancelOrder({ order }: { order: Order }) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const sending = useAppSelector((state) => state.trips.pending.customer !== null);
  const wording = wordingFor(order, useNow(TIMING.pollMs));
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function cancel() {
    close();
    dispatch(takeStep("customer", "cancelled"));
  }

  return (
    <>
      {wording && (
        <Button
          kind="quiet"
          label={sending ? "Sending…" : wording.button}
          busy={sending}
          disabled={offline}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <Dialog
          title={wording?.title ?? "The trip has started"}
          text={
            wording?.text ?? "Your driver has just started it, so it can't be cancelled any more."
          }
          closeLabel={wording ? "Keep order" : "OK"}
          onClose={close}
        >
          {wording && (
            <Button
              kind="destructive"
              label={wording.confirm}
              disabled={offline}
              onPress={cancel}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
