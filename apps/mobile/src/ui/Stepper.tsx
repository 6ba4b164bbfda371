import { View } from "react-native";
import { MinusIcon, PlusIcon } from "./icons";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

interface Props {
  label: string;
  help?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, help, value, min, max, onChange }: Props) {
  const noun = label.toLowerCase();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 rounded-xl border border-divider py-2 pl-3.5 pr-2">
      <View className="shrink grow">
        <Text look="strong">{label}</Text>
        {help && (
          <Text look="caption" color="muted">
            {help}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <RoundButton
          label={`Fewer ${noun}`}
          icon={MinusIcon}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <View className="min-w-7">
          <Text look="section" aria-live="polite" className="text-center" testID={`${noun}-count`}>
            {value}
          </Text>
        </View>
        <RoundButton
          label={`More ${noun}`}
          icon={PlusIcon}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
