import { MINUTE_MS, minutesLeft, SECOND_MS, waitingSince } from "@ride-cargo/core";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { useAppSelector, useNow } from "../../state/hooks";
import type { RootState } from "../../state/reducer";
import { nextStopOf, selectLiveProgress, serverTime, type Job } from "../../state/selectors";
import { Text } from "../../ui/Text";
import { STOP_NAMES } from "../../wording/guidance";
import { fare } from "../../wording/orders";
import { distance, minutes } from "../../wording/quantities";
import { clockTime, stopwatch } from "../../wording/times";

/** It grows little with large text, as a second row of them would cover the turn card. */
function Figure({ label, value, testID }: { label: string; value: string; testID?: string }) {
  return (
    <View className="shrink">
      <Text look="price" maxFontSizeMultiplier={1.2} testID={testID}>
        {value}
      </Text>
      <Text look="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** As text, so that a fix which changes none of it renders nothing. */
function selectWayLeft(state: RootState) {
  const progress = selectLiveProgress(state);
  if (!progress) return { time: "–", length: "–", arrival: "–" };
  const left = minutesLeft(progress);
  return {
    time: minutes(left),
    length: distance(Math.ceil(progress.leftM / 100) / 10),
    arrival: clockTime(serverTime(state) + left * MINUTE_MS),
  };
}

function WayLeft({ job }: { job: Job }) {
  const { time, length, arrival } = useAppSelector(selectWayLeft, shallowEqual);
  const booked = job.status === "accepted" && job.scheduledAt;
  return (
    <>
      <Figure label={`to the ${STOP_NAMES[nextStopOf(job)]}`} value={time} testID="job-eta" />
      <Figure label="left" value={length} testID="job-distance" />
      <Figure
        label={booked ? `booked for ${clockTime(Date.parse(booked))}` : "arrival"}
        value={arrival}
        testID="job-arrival"
      />
    </>
  );
}

function Wait({ since }: { since: number }) {
  const waitedMs = useNow(SECOND_MS) - since;
  // The phone knows the server's clock only to the second.
  if (waitedMs < -2 * SECOND_MS) return <Figure label="booked pickup" value={clockTime(since)} />;
  return <Figure label="waiting" value={stopwatch(waitedMs)} testID="waiting-timer" />;
}

/** From when the driver has been kept waiting at the pickup, if they are there. */
export const waitStartOf = ({ status, arrivedAt, scheduledAt }: Job) =>
  status === "arrived" && arrivedAt
    ? waitingSince(Date.parse(arrivedAt), scheduledAt ? Date.parse(scheduledAt) : null)
    : null;

/** What matters now: the way left to drive, the wait, or at the stop the fare. */
export function JobFigures({ job, atStop }: { job: Job; atStop: boolean }) {
  const since = waitStartOf(job);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      {since !== null && <Wait since={since} />}
      {since === null && !atStop ? (
        <WayLeft job={job} />
      ) : (
        <>
          <Figure label="trip" value={distance(job.distanceKm)} />
          <Figure label="to collect" value={fare(job)} testID="job-fare" />
        </>
      )}
    </View>
  );
}
