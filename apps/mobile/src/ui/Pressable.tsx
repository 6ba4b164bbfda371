import clsx from "clsx";
import { use } from "react";
import { Pressable as NativePressable, type PressableProps } from "react-native";
import { Locked } from "./Locked";

/** Takes no taps while its page or dialog is busy. All but the control at work are dimmed. */
export function Pressable({ disabled, className, ...props }: PressableProps) {
  const locked = use(Locked);
  return (
    <NativePressable
      {...props}
      disabled={disabled || locked}
      className={clsx(className, locked && !props["aria-busy"] && "opacity-40")}
    />
  );
}
