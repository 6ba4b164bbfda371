import clsx from "clsx";
import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { Pressable } from "./Pressable";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const KINDS = {
  main: { box: "bg-primary", color: "white" },
  solid: { box: "bg-black", color: "white" },
  outline: { box: "border border-black", color: "black" },
  onDark: { box: "border border-mutedOnBlack", color: "white" },
  destructive: { box: "bg-primaryTint", color: "primaryText" },
  quiet: { box: "", color: "black" },
} as const;

const DISABLED = { box: "bg-divider", color: "mutedOnFill" } as const;

interface Props {
  /** Shown, and read by screen readers. */
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  kind = "main",
  icon,
  large,
  busy,
  disabled,
  className,
  testID,
}: Props) {
  const { box, color } = disabled ? DISABLED : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      testID={testID}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70",
        large ? "min-h-[60px]" : "min-h-12",
        box,
        className,
      )}
    >
      {busy ? (
        <Spinner label="Working" color={color} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text look={large ? "section" : "lead"} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
