import { MINUTE_MS } from "@ride-cargo/core";
import dayjs from "dayjs";
import { useAppSelector, useNow } from "./hooks";
import { providerApi } from "./providerApi";
import { selectOffline } from "./selectors";
import { useRetryOptions } from "./useRetryOptions";

const { useQueryState, useQuerySubscription } = providerApi.endpoints.takingsByDay;

const DATE = "YYYY-MM-DD";

/** A week from Monday, in the phone's time zone. A day's takings are the last heard, if any. */
export function useWeekTakings(weeksAgo = 0) {
  const now = dayjs(useNow(MINUTE_MS));
  const monday = now.subtract(((now.day() + 6) % 7) + 7 * weeksAgo, "day");
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const call = { query: { from: monday.format(DATE), days: 7, timeZone } };

  const { error } = useQueryState(call);
  const offline = useAppSelector(selectOffline);
  useQuerySubscription(call, { ...useRetryOptions(error), refetchOnMountOrArgChange: true });

  const { currency, days: held } = useAppSelector((state) => state.takings);
  const days = Array.from({ length: 7 }, (_, index) => {
    const date = monday.add(index, "day").format(DATE);
    return { date, takings: held.find((day) => day.date === date) };
  });
  return { days, currency, today: now.format(DATE), outdated: error !== undefined || offline };
}
