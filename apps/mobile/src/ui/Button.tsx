import clsx from "clsx";
import { Pressable } from "react-native";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";
import { Spinner } from "./Spinner";
import { Txt } from "./Txt";

const KINDS = {
  main: { box: "bg-action", color: "paper" },
  solid: { box: "bg-coal", color: "paper" },
  outline: { box: "border border-coal", color: "coal" },
  onDark: { box: "border border-silver", color: "paper" },
  destructive: { box: "bg-actionWash", color: "actionDeep" },
  quiet: { box: "", color: "coal" },
} as const;

const DISABLED = { box: "bg-line", color: "graphite" } as const;

interface Props {
  /** Shown, and read by screen readers. */
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: Icon;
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
        icon && <Glyph icon={icon} size={18} color={color} />
      )}
      <Txt look={large ? "section" : "lead"} color={color} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}
