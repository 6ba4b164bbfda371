import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { use } from "react";
import { Platform, View } from "react-native";
import { colors } from "../theme";
import { Button } from "./Button";
import type { DateTimeProps } from "./dateTimeProps";
import { CalendarClockIcon } from "./icons";
import { Locked } from "./Locked";

export function DateTimeInput({ label, value, shown, earliest, latest, onChange }: DateTimeProps) {
  const locked = use(Locked);
  const range = { value: new Date(value), minimumDate: earliest, maximumDate: latest };
  const choose = (_event: unknown, date: Date) => onChange(date.toISOString());

  if (Platform.OS === "ios") {
    return (
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker
          {...range}
          disabled={locked}
          mode="datetime"
          display="compact"
          themeVariant="light"
          accentColor={colors.primary}
          // A native view: nothing turns `aria-label` into this for it.
          accessibilityLabel={label}
          onValueChange={choose}
        />
      </View>
    );
  }

  // Android has no combined picker. Its dialogs are opened by hand, so a re-render can't reset them.
  const open = () =>
    DateTimePickerAndroid.open({
      ...range,
      mode: "date",
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({ value: day, mode: "time", onValueChange: choose }),
    });
  return <Button kind="outline" icon={CalendarClockIcon} label={shown} onPress={open} />;
}
