import clsx from "clsx";
import { Pressable } from "react-native";
import { floating, type ColorName } from "../theme";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";

const FILLS = { soft: "bg-mist", floating: "bg-paper", bare: "" } as const;

interface Props {
  label: string;
  icon: Icon;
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
      <Glyph icon={icon} color={color} />
    </Pressable>
  );
}
