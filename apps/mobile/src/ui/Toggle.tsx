import clsx from "clsx";
import { Pressable, View } from "react-native";
import { Spinner } from "./Spinner";

interface Props {
  label: string;
  on: boolean;
  /** On, but of no effect for now. */
  suspended?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onChange(on: boolean): void;
}

/** Larger than the platform's switch, to be hit at arm's length in a cradle. */
export function Toggle({ label, on, suspended, busy, disabled, onChange }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={Boolean(disabled || busy)}
      onPress={() => onChange(!on)}
      className={clsx(
        "h-11 w-[76px] justify-center rounded-full px-1 active:opacity-70",
        on ? "items-end" : "items-start",
        on && !suspended ? "bg-success" : "bg-muted",
        disabled && "opacity-40",
      )}
    >
      <View className="size-9 items-center justify-center rounded-full bg-white">
        {busy && <Spinner label="Working" />}
      </View>
    </Pressable>
  );
}
