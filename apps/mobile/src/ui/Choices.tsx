import clsx from "clsx";
import { View } from "react-native";
import { Pressable } from "./Pressable";
import { Text } from "./Text";

interface Props {
  label: string;
  options: readonly string[];
  value: string | null;
  onChange(value: string): void;
}

/** One of several sentences, as a column. */
export function Choices({ label, options, value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={option}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            "min-h-12 justify-center rounded-xl border px-3.5 py-2 active:opacity-70",
            option === value ? "border-black bg-black" : "border-divider",
          )}
        >
          <Text look="strong" color={option === value ? "white" : "black"}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
