import dayjs from "dayjs";
import { use } from "react";
import type { DateTimeProps } from "./dateTimeProps";
import { Locked } from "./Locked";

const local = (time: string | Date) => dayjs(time).format("YYYY-MM-DDTHH:mm");

export function DateTimeInput({ label, value, earliest, latest, onChange }: DateTimeProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      disabled={use(Locked)}
      // Uncontrolled, so that a re-render can't wipe a half-typed date.
      defaultValue={value && local(value)}
      min={local(earliest)}
      max={local(latest)}
      onChange={({ target }) => onChange(target.value && new Date(target.value).toISOString())}
      className="min-h-12 min-w-0 rounded-xl border border-solid border-divider bg-white px-3.5 font-regular text-[16px] text-black"
    />
  );
}
