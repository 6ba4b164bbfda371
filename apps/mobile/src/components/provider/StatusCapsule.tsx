import { useNavigation } from "@react-navigation/native";
import clsx from "clsx";
import { memo } from "react";
import { Pressable, View } from "react-native";
import type { ProviderStatus } from "../../state/selectors";
import { useWeekTakings } from "../../state/useWeekTakings";
import { floating } from "../../theme";
import { Icon } from "../../ui/Icon";
import { ChevronRightIcon } from "../../ui/icons";
import { Text } from "../../ui/Text";
import { counted, money } from "../../wording/quantities";

const STATUSES = {
  online: { name: "Online", dot: "bg-success" },
  offline: { name: "Offline", dot: "bg-muted" },
  booked: { name: "Booked", dot: "bg-info" },
  paused: { name: "Paused", dot: "bg-star" },
  outside: { name: "Out of area", dot: "bg-star" },
} as const;

/** The provider's status, and today's jobs and takings. It opens Earnings. */
export const StatusCapsule = memo(function StatusCapsule({ status }: { status: ProviderStatus }) {
  const navigation = useNavigation();
  const { days, today, currency } = useWeekTakings();
  const takings = days.find(({ date }) => date === today)?.takings;
  const { name, dot } = STATUSES[status];
  const figures = takings && {
    amount: money(takings.amount, currency),
    jobs: `${counted(takings.jobs, "job")} today`,
  };
  return (
    <Pressable
      role="button"
      aria-label={[name, ...Object.values(figures ?? {}), "Open earnings"].join(". ")}
      onPress={() => navigation.navigate("Earnings")}
      testID="status-capsule"
      style={floating}
      className="min-h-11 max-w-full flex-row flex-wrap items-center justify-center gap-x-2 rounded-full bg-black py-2 pl-4 pr-2 active:opacity-70"
    >
      <View className={clsx("size-2 rounded-full", dot)} />
      <Text look="label" color="white">
        {name}
      </Text>
      {figures && (
        <>
          <View className="h-4 w-px bg-mutedOnFill" />
          <Text look="lead" color="white">
            {figures.amount}
          </Text>
          <Text look="caption" color="mutedOnBlack">
            {figures.jobs}
          </Text>
        </>
      )}
      <Icon icon={ChevronRightIcon} size={16} color="mutedOnBlack" />
    </Pressable>
  );
});
