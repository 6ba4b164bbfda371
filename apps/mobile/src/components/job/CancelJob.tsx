import { LIMITS, NO_SHOW_REASON, SECOND_MS, TIMING, WITHDRAWAL_REASONS } from "@ride-cargo/core";
import { useState } from "react";
import { takeStep } from "../../state/thunks/trips";
import { useAppDispatch, useAppSelector, useNow } from "../../state/hooks";
import { selectMe, selectOffline, type Job } from "../../state/selectors";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Choices } from "../../ui/Choices";
import { Dialog } from "../../ui/Dialog";
import { waitStartOf } from "./JobFigures";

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
  const waitedOut = now - (waitStartOf(job) ?? now) >= TIMING.noShowAfterMs;
  const withThisOne = useAppSelector((state) => (selectMe(state)?.recentWithdrawals ?? 0) + 1);

  function cancel() {
    onClose();
    dispatch(takeStep("provider", "cancelled", reason));
  }

  return (
    <Dialog
      title="Why are you cancelling?"
      text="The customer is told why, and other drivers get the order."
      closeLabel="Keep job"
      onClose={onClose}
    >
      {withThisOne >= LIMITS.withdrawalsAnHour && (
        <Banner
          tint="caution"
          text={`This makes ${withThisOne} cancelled jobs within an hour. You then can't accept another for up to an hour.`}
          testID="withdrawal-warning"
        />
      )}
      <Choices
        label="Reason"
        options={WITHDRAWAL_REASONS.filter((option) => waitedOut || option !== NO_SHOW_REASON)}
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
