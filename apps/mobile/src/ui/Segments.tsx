import clsx from "clsx";
import { View } from "react-native";
import { Icon } from "./Icon";
import type { LucideIcon } from "./icons";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface Segment<T> {
  value: T;
  label: string;
  icon?: LucideIcon;
}

interface Props<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
  className?: string;
}

export function Segments<T extends string>({
  label,
  segments,
  value,
  onChange,
  className,
}: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx("flex-row rounded-full bg-fill", className)}
    >
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const color = chosen ? "white" : "mutedOnFill";
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={chosen}
            aria-label={segment.label}
            onPress={() => onChange(segment.value)}
            className="min-h-11 min-w-11 shrink grow p-1 active:opacity-70"
          >
            <View
              // Android would flatten it while unchosen, then draw its fill without the radius.
              collapsable={false}
              className={clsx(
                "grow flex-row items-center justify-center gap-1.5 rounded-full px-2 py-1",
                chosen && "bg-black",
              )}
            >
              {segment.icon && <Icon icon={segment.icon} size={16} color={color} />}
              <Text look="label" color={color} className="shrink text-center">
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
