import { TIMING, SECOND_MS } from "@ride-cargo/core";
import { useState } from "react";
import { takeStep } from "../../state/thunks/trips";
import { useAppDispatch, useAppSelector, useNow } from "../../state/hooks";
import { selectOffline, type Job } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Choices } from "../../ui/Choices";
import { Dialog } from "../../ui/Dialog";

const NO_SHOW = "Customer didn't show";
const REASONS = [
  "Vehicle problem",
  "Can't get to the pickup",
  "Not as described in the order",
  "Something else came up",
];

export function CancelJob({ job }: { job: Job }) {
  const blocked = useAppSelector(
    (state) => selectOffline(state) || state.trips.pending.provider !== null,
  );
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="destructive"
        label="Cancel job"
        disabled={blocked}
        onPress={() => setAsking(true)}
      />
      {asking && <ReasonDialog job={job} blocked={blocked} onClose={() => setAsking(false)} />}
    </>
  );
}

function ReasonDialog({ job, blocked, onClose }: { job: Job; blocked: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const now = useNow(SECOND_MS);
  const [reason, setReason] = useState<string | null>(null);
  const waitedOut =
    job.arrivedAt !== null && now - Date.parse(job.arrivedAt) >= TIMING.noShowAfterMs;

  function cancel() {
    onClose();
    dispatch(takeStep("provider", "cancelled", reason));
  }

  return (
    <Dialog
      title="Why are you cancelling?"
      text="The customer is told, and the order goes to other drivers."
      closeLabel="Keep job"
      onClose={onClose}
    >
      <Choices
        label="Reason"
        options={waitedOut ? [...REASONS, NO_SHOW] : REASONS}
        value={reason}
        onChange={setReason}
      />
      <Button
        kind="destructive"
        label="Cancel this job"
        disabled={blocked || reason === null}
        onPress={cancel}
      />
    </Dialog>
  );
}
