import clsx from "clsx";
import { Pressable, View } from "react-native";
import { Glyph } from "./Glyph";
import { CircleAlertIcon, XIcon, type Icon } from "./icons";
import { RoundButton } from "./RoundButton";
import { TINTS, type Tint } from "./tints";
import { Txt } from "./Txt";
import { useSpoken } from "./useSpoken";

export interface BannerAction {
  label: string;
  onPress(): void;
}

interface Props {
  tint: Tint;
  text: string;
  title?: string;
  icon?: Icon;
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
  useSpoken((tint === "bad" || tint === "caution") && (title ? `${title}. ${text}` : text));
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
      <Glyph icon={icon} size={18} color={color} />
      <View className="flex-1 py-2 pl-2.5">
        {title && (
          <Txt look="strong" color={color}>
            {title}
          </Txt>
        )}
        <Txt look="caption" color={color}>
          {text}
        </Txt>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center px-3 active:opacity-60"
        >
          <Txt look="label" color={color} className="text-center underline">
            {action.label}
          </Txt>
        </Pressable>
      )}
      {dismiss && <RoundButton {...dismiss} icon={XIcon} fill="bare" color={color} />}
    </View>
  );
}
