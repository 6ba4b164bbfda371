import type { DayTakings } from "@ride-cargo/core";
import clsx from "clsx";
import dayjs from "dayjs";
import { Pressable, View } from "react-native";
import { Text } from "../../ui/Text";
import { money } from "../../wording/quantities";
import { weekdayAndDate } from "../../wording/times";

interface Props {
  days: DayTakings[];
  currency: string;
  chosen: string;
  onChoose(date: string): void;
}

const TALLEST = 120;
const LOWEST = 4;

export function WeekBars({ days, currency, chosen, onChoose }: Props) {
  const most = Math.max(...days.map(({ amount }) => amount)) || 1;
  return (
    // Into the page's margins, so that seven fingers fit on the narrowest phone.
    <View role="radiogroup" aria-label="Day" className="-mx-3 flex-row">
      {days.map(({ date, amount }) => (
        <Pressable
          key={date}
          role="radio"
          aria-checked={date === chosen}
          aria-label={`${weekdayAndDate(date)}, ${money(amount, currency)}`}
          onPress={() => onChoose(date)}
          className="flex-1 items-center gap-1.5 active:opacity-70"
        >
          <View style={{ height: TALLEST }} className="justify-end">
            <View
              style={{ height: Math.max((TALLEST * amount) / most, LOWEST) }}
              className={clsx("w-7 rounded-md", date === chosen ? "bg-black" : "bg-mutedOnBlack")}
            />
          </View>
          <Text look="label" color={date === chosen ? "black" : "muted"} numberOfLines={1}>
            {dayjs(date).format("dd")}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
