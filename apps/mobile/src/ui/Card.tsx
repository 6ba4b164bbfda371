import clsx from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const BOX = "gap-3 rounded-xl border border-divider bg-white p-4";

interface Props {
  children: ReactNode;
  className?: string;
  testID?: string;
}

export function Card({ className, ...props }: Props) {
  return <View className={clsx(BOX, className)} {...props} />;
}

export function PressableCard({
  label,
  onPress,
  className,
  ...props
}: Props & { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(BOX, "active:bg-fill", className)}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-divider" />;
}
