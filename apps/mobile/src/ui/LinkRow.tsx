import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "./Card";
import { Icon } from "./Icon";
import { ChevronRightIcon, type LucideIcon } from "./icons";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface Props {
  icon: LucideIcon;
  label: string;
  detail?: string;
  destructive?: boolean;
  onPress(): void;
  testID?: string;
}

export function LinkRow({ icon, label, detail, destructive, onPress, testID }: Props) {
  const color = destructive ? "primary" : "black";
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => onPress()}
      testID={testID}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <Icon icon={icon} color={color} />
      <View className="flex-1">
        <Text look="strong" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text look="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRightIcon} size={18} color="muted" />
    </Pressable>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-xl border border-divider">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
