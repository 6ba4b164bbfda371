import { MINUTE_MS } from "@ride-cargo/core";
import clsx from "clsx";
import dayjs from "dayjs";
import { memo } from "react";
import { View } from "react-native";
import { api } from "../../state/api";
import { useNow } from "../../state/hooks";
import { floating } from "../../theme";
import { Text } from "../../ui/Text";
import { counted, money } from "../../wording/quantities";

/** Online or not, and today's jobs and takings. */
export const StatusCapsule = memo(function StatusCapsule({ online }: { online: boolean }) {
  const since = dayjs(useNow(MINUTE_MS)).startOf("day").toISOString();
  const { currentData: today } = api.useTakingsQuery(
    { query: { since } },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <View
      testID="status-capsule"
      style={floating}
      className="min-h-10 flex-row flex-wrap items-center justify-center gap-x-2.5 rounded-full bg-black px-4 py-2"
    >
      <View className={clsx("size-2 rounded-full", online ? "bg-success" : "bg-muted")} />
      <Text look="label" color="white">
        {online ? "Online" : "Offline"}
      </Text>
      {today && (
        <>
          <View className="h-4 w-px bg-mutedOnFill" />
          <Text look="lead" color="white">
            {money(today.amount, today.currency)}
          </Text>
          <Text look="caption" color="mutedOnBlack">
            {counted(today.jobs, "job")} today
          </Text>
        </>
      )}
    </View>
  );
});
