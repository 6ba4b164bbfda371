import { NEXT_STEP } from "@ride-cargo/core";
import { useState } from "react";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { nextStopOf, selectKmFromStop, selectOffline, type Job } from "../../state/selectors";
import { takeStep } from "../../state/thunks/trips";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { Tile, TileRow } from "../../ui/Tile";
import { STOP_NAMES } from "../../wording/guidance";
import { fare } from "../../wording/orders";
import { distance } from "../../wording/quantities";

const STEPS = {
  arrived: {
    name: "Arrived",
    question: "Have you arrived?",
    effect: "The customer is told to come out.",
    answer: "Yes, I have arrived",
  },
  in_progress: {
    name: "Start",
    question: "Start the trip here?",
    effect: "Neither of you can cancel after this.",
    answer: "Yes, start the trip",
  },
  completed: {
    name: "Complete",
    question: "Complete this job?",
    effect: "The customer pays you directly.",
    answer: "Complete job",
  },
} as const;

/** The server can answer between the two halves of a double tap, so each new step starts locked. */
const DOUBLE_TAP_MS = 700;
/** A step tapped further than this from its stop may be a slip. */
const NEAR_STOP_KM = 0.3;

export function StepButton({ job }: { job: Job }) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const sending = useAppSelector((state) => state.trips.pending.provider !== null);
  const unlocked = useDebouncedValue<string | null>(job.status, DOUBLE_TAP_MS, null) === job.status;
  const step = NEXT_STEP[job.status];
  const [asking, setAsking] = useState<{ step: typeof step; kmAway: number | null } | null>(null);
  const { name, question, effect, answer } = STEPS[step];

  function advance() {
    setAsking(null);
    dispatch(takeStep("provider", step));
  }

  function press() {
    const km = dispatch((_, getState) => selectKmFromStop(getState()));
    const kmAway = km !== null && km > NEAR_STOP_KM ? km : null;
    if (kmAway || step === "completed") setAsking({ step, kmAway });
    else advance();
  }

  return (
    <>
      <Button
        large
        label={sending ? "Sending…" : name}
        busy={sending}
        disabled={!sending && (offline || !unlocked)}
        onPress={press}
        className="flex-1"
        testID="job-step"
      />
      {asking?.step === step && (
        <Dialog title={question} text={effect} closeLabel="Not yet" onClose={() => setAsking(null)}>
          {asking.kmAway !== null && (
            <Banner
              tint="caution"
              text={`You are ${distance(asking.kmAway)} from the ${STOP_NAMES[nextStopOf(job)]}.`}
              testID="far-from-stop"
            />
          )}
          {step === "completed" && (
            <TileRow>
              <Tile label="Amount to collect" value={fare(job)} />
            </TileRow>
          )}
          <Button label={answer} disabled={offline} onPress={advance} />
        </Dialog>
      )}
    </>
  );
}
