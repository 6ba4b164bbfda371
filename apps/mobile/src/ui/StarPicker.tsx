import { View } from "react-native";
import { Icon } from "./Icon";
import { StarIcon } from "./icons";
import { Pressable } from "./Pressable";

const STARS = [1, 2, 3, 4, 5];

export function StarPicker({ value, onChange }: { value: number; onChange(stars: number): void }) {
  return (
    <View role="radiogroup" aria-label="Stars" className="flex-row justify-center gap-1">
      {STARS.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={stars === 1 ? "1 star" : `${stars} stars`}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          className="size-[52px] items-center justify-center active:opacity-60"
        >
          <Icon
            icon={StarIcon}
            size={36}
            color={stars <= value ? "star" : "muted"}
            filled={stars <= value}
          />
        </Pressable>
      ))}
    </View>
  );
}
