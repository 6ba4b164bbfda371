import clsx from "clsx";
import { Pressable, View } from "react-native";
import { Glyph } from "./Glyph";
import type { Icon } from "./icons";
import { Txt } from "./Txt";

interface Segment<T> {
  value: T;
  label: string;
  icon?: Icon;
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
      className={clsx("flex-row rounded-full bg-mist", className)}
    >
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const color = chosen ? "paper" : "graphite";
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
                chosen && "bg-coal",
              )}
            >
              {segment.icon && <Glyph icon={segment.icon} size={16} color={color} />}
              <Txt look="label" color={color} className="shrink text-center">
                {segment.label}
              </Txt>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
