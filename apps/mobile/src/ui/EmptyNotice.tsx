import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { Text } from "./Text";

interface Props {
  icon: LucideIcon;
  title: string;
  text: string;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function EmptyNotice({ icon, title, text, children }: Props) {
  return (
    <View className="items-center gap-1 px-6 py-8">
      <View className="mb-2 size-16 items-center justify-center rounded-full bg-fill">
        <Icon icon={icon} size={28} color="mutedOnFill" />
      </View>
      <Text look="lead" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {text}
      </Text>
      {children}
    </View>
  );
}
