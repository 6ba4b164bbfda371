/** The job from behind the wheel: the next turn over the map, and one large button under it. */
import { canCancel } from "@ride-cargo/core";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { CallButton } from "../components/CallButton";
import { Hint } from "../components/Hint";
import { CancelJob } from "../components/job/CancelJob";
import { JobFigures } from "../components/job/JobFigures";
import { JobMap } from "../components/job/JobMap";
import { NavigateButton } from "../components/job/NavigateButton";
import { SharingBanner } from "../components/job/SharingBanner";
import { StepButton } from "../components/job/StepButton";
import { StepRetryNote } from "../components/job/StepRetryNote";
import { TurnCard } from "../components/job/TurnCard";
import { HALF, MapWithSheet, PEEK } from "../components/map/MapWithSheet";
import { OrderFacts } from "../components/OrderFacts";
import { PartyRow } from "../components/PartyRow";
import { useAppSelector } from "../state/hooks";
import {
  nextStopOf,
  selectGuidanceStatus,
  selectSharingProblem,
  type Job,
} from "../state/selectors";
import { Text } from "../ui/Text";
import { kindAndLoad } from "../wording/orders";

const PHASES = {
  accepted: "To the pickup",
  arrived: "At the pickup",
  in_progress: "To the drop-off",
} as const;

export function ActiveJob({ job }: { job: Job }) {
  const { status, customer } = job;
  const stop = job[nextStopOf(job)];
  const atStop = useAppSelector((state) => selectGuidanceStatus(state) === "atStop");
  const warned = useAppSelector((state) => selectSharingProblem(state) !== null);

  const resting = { atStop, rest: atStop ? HALF : PEEK };
  const [sheet, setSheet] = useState(resting);
  if (sheet.atStop !== atStop) setSheet(resting);

  return (
    <View testID="active-job-screen" className="flex-1 bg-white">
      <MapWithSheet
        testID="job-map"
        map={<JobMap job={job} />}
        above={<TurnCard job={job} />}
        head={
          <View className="gap-2">
            <JobFigures job={job} atStop={atStop} />
            <SharingBanner />
            {!warned && <Hint id={`job-${status}`} />}
          </View>
        }
        list={{ rest: sheet.rest, onRest: (rest) => setSheet({ atStop, rest }) }}
      >
        <ScrollView key={status} tabIndex={0} contentContainerClassName="gap-3 px-4 pb-4">
          <View className="gap-0.5">
            <Text look="overline" color="muted" testID="job-phase">
              {PHASES[status]}
            </Text>
            <Text look="section" role="heading" numberOfLines={2}>
              {stop.label}
            </Text>
          </View>
          {customer && <PartyRow party={customer} detail={job.comment ?? kindAndLoad(job)} />}
          <OrderFacts order={job} />
          <NavigateButton to={stop} />
          {canCancel("provider", status) && <CancelJob job={job} />}
        </ScrollView>
      </MapWithSheet>
      {/* Under the sheet, so that neither it nor any banner can move these two. */}
      <View className="gap-1 px-4 pb-3 pt-1">
        <StepRetryNote />
        <View className="flex-row gap-2">
          {customer?.phone && <CallButton phone={customer.phone} />}
          <StepButton job={job} />
        </View>
      </View>
    </View>
  );
}
