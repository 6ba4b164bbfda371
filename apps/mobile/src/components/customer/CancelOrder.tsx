import { useState } from "react";
import { takeStep } from "../../state/thunks/trips";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { selectOffline } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";

export function CancelOrder({ hasDriver }: { hasDriver: boolean }) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const sending = useAppSelector((state) => state.trips.pending.customer !== null);
  const [asking, setAsking] = useState(false);

  function cancel() {
    setAsking(false);
    dispatch(takeStep("customer", "cancelled"));
  }

  return (
    <>
      <Button
        kind="destructive"
        label={sending ? "Sending…" : "Cancel order"}
        busy={sending}
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title="Cancel this order?"
          text={hasDriver ? "Your driver will be told." : "Drivers will no longer see it."}
          closeLabel="Keep order"
          onClose={() => setAsking(false)}
        >
          <Button kind="destructive" label="Yes, cancel it" disabled={offline} onPress={cancel} />
        </Dialog>
      )}
    </>
  );
}
