import { NEXT_STEP } from "@ride-cargo/core";
import { useState } from "react";
import { takeStep } from "../../state/thunks/trips";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { selectOffline, type Job } from "../../state/selectors";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { Tile, TileRow } from "../../ui/Tile";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { fare } from "../../wording/orders";

const STEP_NAMES = { accepted: "Arrived", arrived: "Start", in_progress: "Complete" } as const;

/** The server can answer between the two halves of a double tap, so each new step starts locked. */
const DOUBLE_TAP_MS = 700;

export function StepButton({ job }: { job: Job }) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const sending = useAppSelector((state) => state.trips.pending.provider !== null);
  const unlocked = useDebouncedValue<string | null>(job.status, DOUBLE_TAP_MS, null) === job.status;
  const [confirming, setConfirming] = useState(false);
  const step = NEXT_STEP[job.status];

  function advance() {
    setConfirming(false);
    dispatch(takeStep("provider", step));
  }

  return (
    <>
      <Button
        large
        label={sending ? "Sending…" : STEP_NAMES[job.status]}
        busy={sending}
        disabled={!sending && (offline || !unlocked)}
        onPress={step === "completed" ? () => setConfirming(true) : advance}
        testID="job-step"
      />
      {confirming && (
        <Dialog
          title="Complete this job?"
          text="The customer pays you directly."
          closeLabel="Not yet"
          onClose={() => setConfirming(false)}
        >
          <TileRow>
            <Tile label="Amount to collect" value={fare(job)} />
          </TileRow>
          <Button label="Complete job" disabled={offline} onPress={advance} />
        </Dialog>
      )}
    </>
  );
}
