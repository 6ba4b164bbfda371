import type { RouteStep } from "@ride-cargo/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import {
  nextStopOf,
  selectGuidanceStatus,
  selectLeg,
  selectProgress,
  type Job,
} from "../../state/selectors";
import { floating } from "../../theme";
import { Icon } from "../../ui/Icon";
import {
  ArrowDownLeftIcon,
  ArrowDownRightIcon,
  ArrowUpIcon,
  ArrowUpLeftIcon,
  ArrowUpRightIcon,
  CircleAlertIcon,
  CornerUpLeftIcon,
  CornerUpRightIcon,
  FlagIcon,
  CircleDotIcon,
  RouteIcon,
  SatelliteDishIcon,
  ArrowDownIcon,
  WifiOffIcon,
  type LucideIcon,
} from "../../ui/icons";
import { Text } from "../../ui/Text";
import {
  distanceToTurn,
  GUIDANCE_NOTICES,
  stepName,
  STOP_NAMES,
  thenStep,
} from "../../wording/guidance";

const TURN_ICONS = {
  uturn: ArrowDownIcon,
  "sharp right": ArrowDownRightIcon,
  right: CornerUpRightIcon,
  "slight right": ArrowUpRightIcon,
  straight: ArrowUpIcon,
  "slight left": ArrowUpLeftIcon,
  left: CornerUpLeftIcon,
  "sharp left": ArrowDownLeftIcon,
};

const NOTICE_ICONS = {
  routing: RouteIcon,
  notRouted: WifiOffIcon,
  rerouting: RouteIcon,
  offRoute: WifiOffIcon,
  noRoute: CircleAlertIcon,
  gpsLost: SatelliteDishIcon,
};

/** A roundabout and a U-turn are drawn without a sense of rotation, which differs by country. */
function iconOf({ type, modifier }: RouteStep) {
  if (type === "arrive") return FlagIcon;
  return type === "roundabout" ? CircleDotIcon : TURN_ICONS[modifier ?? "straight"];
}

/** The next turn, or why there is none to show. */
export function TurnCard({ job }: { job: Job }) {
  const status = useAppSelector(selectGuidanceStatus);
  const leg = useAppSelector(selectLeg);
  const progress = useAppSelector(selectProgress);
  const end = nextStopOf(job);
  const { label } = job[end];

  if (!status) return null;
  if (status === "atStop")
    return <Panel icon={FlagIcon} title={`At the ${STOP_NAMES[end]}`} text={label} />;
  if (status !== "onRoute") {
    const { title, text } = GUIDANCE_NOTICES[status];
    return <Panel icon={NOTICE_ICONS[status]} title={title} text={text} />;
  }

  const steps = leg?.route?.steps ?? [];
  const step = progress && steps[progress.stepIndex];
  if (!step) return null;
  const then = progress.thenIndex === null ? undefined : steps[progress.thenIndex];
  return (
    <Panel
      large
      icon={iconOf(step)}
      title={distanceToTurn(progress.toStepM)}
      text={stepName(step, label)}
      label={step.text}
    >
      {then && (
        <View
          testID="then-turn"
          className="flex-row items-center gap-2 border-t border-mutedOnFill pt-2"
        >
          <Icon icon={iconOf(then)} size={20} color="white" />
          <Text look="strong" color="white" numberOfLines={1} className="flex-1">
            {thenStep(then)}
          </Text>
        </View>
      )}
    </Panel>
  );
}

interface PanelProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** For screen readers, which can't see the arrow. */
  label?: string;
  large?: boolean;
  children?: ReactNode;
}

function Panel({ icon, title, text, label = text, large, children }: PanelProps) {
  return (
    <View
      testID="turn-card"
      style={floating}
      className="gap-2 self-stretch rounded-2xl bg-black px-4 py-3"
    >
      <View
        accessible
        role="group"
        aria-label={`${title}. ${label}`}
        className="flex-row items-center gap-4"
      >
        <Icon icon={icon} size={large ? 52 : 32} color="white" />
        <View className="flex-1">
          <Text look={large ? "title" : "section"} color="white">
            {title}
          </Text>
          <Text look={large ? "lead" : "body"} color="white" numberOfLines={large ? 2 : 3}>
            {text}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
