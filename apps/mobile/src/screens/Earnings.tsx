/** The provider's takings, a week at a time and day by day. */
import { fromCents, toCents } from "@ride-cargo/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { WeekBars } from "../components/provider/WeekBars";
import { useWeekTakings } from "../state/useWeekTakings";
import { Banner } from "../ui/Banner";
import { ChevronLeftIcon, ChevronRightIcon } from "../ui/icons";
import { Page } from "../ui/Page";
import { RoundButton } from "../ui/RoundButton";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { Tile, TileRow } from "../ui/Tile";
import { counted, money } from "../wording/quantities";
import { dayAndMonth, weekdayAndDate } from "../wording/times";

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export function Earnings() {
  const navigation = useNavigation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const { days: week, currency, today, outdated } = useWeekTakings(weeksAgo);
  const days = week.flatMap(({ takings }) => takings ?? []);
  const [chosenDate, setChosenDate] = useState(today);
  const dayOn = (wanted: string) => days.find(({ date }) => date === wanted);
  const chosen = dayOn(chosenDate) ?? dayOn(today) ?? days[0];
  const span = [...week.slice(0, 1), ...week.slice(-1)]
    .map(({ date }) => dayAndMonth(date))
    .join(" – ");

  return (
    <Page testID="earnings-screen" title="Earnings" onBack={navigation.goBack}>
      <View className="items-center rounded-2xl bg-black px-2 pb-5 pt-2">
        <View className="flex-row items-center self-stretch">
          <RoundButton
            label="Earlier week"
            icon={ChevronLeftIcon}
            fill="bare"
            color="white"
            onPress={() => setWeeksAgo(weeksAgo + 1)}
          />
          <Text
            look="overline"
            color="mutedOnBlack"
            className="flex-1 text-center"
            testID="week-span"
          >
            {weeksAgo === 0 ? "This week" : span}
          </Text>
          <RoundButton
            label="Later week"
            icon={ChevronRightIcon}
            fill="bare"
            color="white"
            disabled={weeksAgo === 0}
            onPress={() => setWeeksAgo(weeksAgo - 1)}
          />
        </View>
        <Text look="title" color="white" className="max-w-full" testID="week-total">
          {chosen
            ? money(fromCents(sum(days.map(({ amount }) => toCents(amount)))), currency)
            : "–"}
        </Text>
        <Text color="mutedOnBlack">
          {chosen ? counted(sum(days.map(({ jobs }) => jobs)), "job") : "Not loaded yet"}
        </Text>
      </View>
      {chosen && (
        <>
          <WeekBars days={days} currency={currency} chosen={chosen.date} onChoose={setChosenDate} />
          <Text look="section" role="heading">
            {chosen.date === today ? "Today" : weekdayAndDate(chosen.date)}
          </Text>
          <TileRow>
            <Tile tint="info" label="Jobs" value={String(chosen.jobs)} testID="day-jobs" />
            <Tile
              tint="caution"
              label="Distance"
              value={`${chosen.distanceKm.toFixed(1)} km`}
              testID="day-distance"
            />
            <Tile
              tint="good"
              label="Takings"
              value={money(chosen.amount, currency)}
              testID="day-takings"
            />
          </TileRow>
        </>
      )}
      {outdated ? (
        <Banner
          tint="neutral"
          text={
            chosen
              ? "These are the last figures known. They update by themselves."
              : "This week couldn't be loaded. It is tried again by itself."
          }
          testID="takings-outdated"
        />
      ) : (
        !chosen && <Spinner label="Loading the week" />
      )}
    </Page>
  );
}
