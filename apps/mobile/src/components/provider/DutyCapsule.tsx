import { MINUTE_MS } from "@ride-cargo/core";
import clsx from "clsx";
import dayjs from "dayjs";
import { memo } from "react";
import { View } from "react-native";
import { useShown } from "../../navigation/opening";
import { api } from "../../state/api";
import { useNow } from "../../state/hooks";
import { floating } from "../../theme";
import { Txt } from "../../ui/Txt";
import { counted, money } from "../../wording/quantities";

const { useQueryState, useQuerySubscription } = api.endpoints.takings;

/** Online or not, and today's jobs and takings. */
export const DutyCapsule = memo(function DutyCapsule({ online }: { online: boolean }) {
  const since = dayjs(useNow(MINUTE_MS)).startOf("day").toISOString();
  const call = { query: { since } };
  // Known takings show at once, but asking the server waits until the screen does.
  useQuerySubscription(call, { refetchOnMountOrArgChange: true, skip: !useShown() });
  const { currentData: today } = useQueryState(call);
  return (
    <View
      testID="duty-capsule"
      style={floating}
      className="min-h-10 flex-row flex-wrap items-center justify-center gap-x-2.5 rounded-full bg-coal px-4 py-2"
    >
      <View className={clsx("size-2 rounded-full", online ? "bg-go" : "bg-stone")} />
      <Txt look="label" color="paper">
        {online ? "Online" : "Offline"}
      </Txt>
      {today && (
        <>
          <View className="h-4 w-px bg-graphite" />
          <Txt look="lead" color="paper">
            {money(today.amount, today.currency)}
          </Txt>
          <Txt look="caption" color="silver">
            {counted(today.jobs, "job")} today
          </Txt>
        </>
      )}
    </View>
  );
});
