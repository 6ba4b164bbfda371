import { HOUR_MS, LIMITS, MINUTE_MS } from "@ride-cargo/core";
import dayjs from "dayjs";
import { useController, type FieldValues } from "react-hook-form";
import { useNow } from "../../state/hooks";
import { DateTimeInput } from "../../ui/DateTimeInput";
import { Labelled } from "../../ui/Labelled";
import { Segments } from "../../ui/Segments";
import { dayAndTime } from "../../wording/times";
import type { FieldOf } from "./FormText";

const TIMINGS = [
  { value: "now", label: "Now" },
  { value: "later", label: "Schedule" },
] as const;

/** The pickup time: null for now. */
export function FormSchedule<Typed extends FieldValues, Parsed>({
  control,
  name,
}: FieldOf<Typed, Parsed>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const time: string | null = value;
  const now = useNow(MINUTE_MS);
  const shown = time ? dayAndTime(time) : "";
  const inAnHour = () =>
    dayjs(now + HOUR_MS)
      .startOf("minute")
      .toISOString();

  return (
    <Labelled label="Pickup time" help={shown} error={fieldState.error?.message}>
      <Segments
        label="Pickup time"
        segments={TIMINGS}
        value={time === null ? "now" : "later"}
        onChange={(timing) => onChange(timing === "now" ? null : (time ?? inAnHour()))}
      />
      {time !== null && (
        <DateTimeInput
          label="Date and time"
          value={time}
          shown={shown}
          earliest={new Date(now)}
          latest={new Date(now + LIMITS.scheduleAheadMs)}
          onChange={onChange}
        />
      )}
    </Labelled>
  );
}
