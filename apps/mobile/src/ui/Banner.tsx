import clsx from "clsx";
import { View } from "react-native";
import { Icon } from "./Icon";
import { CircleAlertIcon, XIcon, type LucideIcon } from "./icons";
import { Pressable } from "./Pressable";
import { RoundButton } from "./RoundButton";
import { TINTS, type Tint } from "./tints";
import { Text } from "./Text";
import { useAccessibilityAnnouncement } from "../hooks/useAccessibilityAnnouncement";

export interface BannerAction {
  label: string;
  onPress(): void;
}

interface Props {
  tint: Tint;
  text: string;
  title?: string;
  icon?: LucideIcon;
  action?: BannerAction | null;
  dismiss?: BannerAction;
  testID?: string;
}

export function Banner({
  tint,
  text,
  title,
  icon = CircleAlertIcon,
  action,
  dismiss,
  testID,
}: Props) {
  const { fill, color } = TINTS[tint];
  useAccessibilityAnnouncement(
    (tint === "bad" || tint === "caution") && (title ? `${title}. ${text}` : text),
  );
  return (
    <View
      role={tint === "bad" ? "alert" : undefined}
      testID={testID}
      className={clsx(
        "min-h-11 flex-row items-center rounded-xl pl-3",
        !dismiss && !action && "pr-3",
        fill,
      )}
    >
      <Icon icon={icon} size={18} color={color} />
      <View className="flex-1 py-2 pl-2.5">
        {title && (
          <Text look="strong" color={color}>
            {title}
          </Text>
        )}
        <Text look="caption" color={color}>
          {text}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center px-3 active:opacity-60"
        >
          <Text look="label" color={color} className="text-center underline">
            {action.label}
          </Text>
        </Pressable>
      )}
      {dismiss && <RoundButton {...dismiss} icon={XIcon} fill="bare" color={color} />}
    </View>
  );
}
