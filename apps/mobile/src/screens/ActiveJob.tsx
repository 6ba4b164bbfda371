/** The job, one step at a time: the road ahead, the next address and one large button. */
import { canCancel } from "@ride-cargo/core";
import { ScrollView, View } from "react-native";
import { CallButton } from "../components/CallButton";
import { Hint } from "../components/Hint";
import { LocationBanner } from "../components/LocationBanner";
import { OrderFacts } from "../components/OrderFacts";
import { PartyRow } from "../components/PartyRow";
import { CancelJob } from "../components/provider/CancelJob";
import { JobFigures } from "../components/provider/JobFigures";
import { JobMap } from "../components/provider/JobMap";
import { NavigateButton } from "../components/provider/NavigateButton";
import { StepButton } from "../components/provider/StepButton";
import type { Job } from "../state/selectors";
import { floating } from "../theme";
import { Footer } from "../ui/Page";
import { Text } from "../ui/Text";
import { fare, kindAndLoad } from "../wording/orders";

const PHASES = {
  accepted: "To the pickup",
  arrived: "At the pickup",
  in_progress: "To the drop-off",
} as const;

export function ActiveJob({ job }: { job: Job }) {
  const { status, customer } = job;
  const stop = status === "in_progress" ? job.dropoff : job.pickup;

  return (
    <View testID="active-job-screen" className="flex-1 bg-white">
      {/* On a short screen the map gives way, so that the address and figures stay in view. */}
      <View className="h-[45%] shrink">
        <JobMap job={job} />
      </View>
      <View style={floating} className="-mt-5 min-h-[340px] flex-1 rounded-t-3xl bg-white pt-4">
        <ScrollView key={status} contentContainerClassName="gap-3 px-4 pb-4">
          <View className="gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text look="overline" color="muted" testID="job-phase">
                {PHASES[status]}
              </Text>
              <View className="flex-row items-center gap-2">
                <Text look="overline" color="muted">
                  Collect
                </Text>
                <Text look="lead" testID="job-fare">
                  {fare(job)}
                </Text>
              </View>
            </View>
            <Text look="section" role="heading" numberOfLines={2}>
              {stop.label}
            </Text>
          </View>
          <LocationBanner situation="job" />
          <JobFigures job={job} />
          <View className="flex-row flex-wrap gap-3">
            <NavigateButton to={stop} className="min-w-32 grow" />
            {customer?.phone && <CallButton phone={customer.phone} className="min-w-32 grow" />}
          </View>
          {customer && <PartyRow party={customer} detail={job.comment ?? kindAndLoad(job)} />}
          <OrderFacts order={job} />
          {canCancel("provider", status) && <CancelJob job={job} />}
        </ScrollView>
        <Footer>
          <Hint id={`job-${status}`} />
          <StepButton job={job} />
        </Footer>
      </View>
    </View>
  );
}
