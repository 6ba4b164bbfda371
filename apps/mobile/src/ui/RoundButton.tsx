import clsx from "clsx";
import { floating, type ColorName } from "../theme";
import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { Pressable } from "./Pressable";

const FILLS = { soft: "bg-fill", floating: "bg-white", bare: "" } as const;

interface Props {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  fill?: keyof typeof FILLS;
  color?: ColorName;
  disabled?: boolean;
  testID?: string;
}

export function RoundButton({
  label,
  icon,
  onPress,
  fill = "soft",
  color,
  disabled,
  testID,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={fill === "floating" ? floating : undefined}
      className={clsx(
        "size-11 items-center justify-center rounded-full active:opacity-60",
        FILLS[fill],
        disabled && "opacity-40",
      )}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}
