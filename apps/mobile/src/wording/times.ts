import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@ride-cargo/core";
import dayjs from "dayjs";
import { minutes } from "./quantities";

/** In the phone's zone. */
export const dayAndTime = (time: string | number) => dayjs(time).format("ddd D MMM, HH:mm");

export const weekdayAndDate = (date: string) => dayjs(date).format("dddd D MMMM");

export const dayAndMonth = (date: string) => dayjs(date).format("D MMM");

export const clockTime = (time: number) => dayjs(time).format("HH:mm");

export const dateAndTime = (time: string) => dayjs(time).format("ddd D MMM YYYY, HH:mm");

export const pickupTime = (scheduledAt: string | null) =>
  scheduledAt ? dayAndTime(scheduledAt) : "Now";

/** A running timer: 4:07, then whole minutes from an hour up. */
export function stopwatch(ms: number): string {
  if (ms >= HOUR_MS) return minutes(Math.floor(ms / MINUTE_MS));
  const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export const ago = (ms: number) =>
  ms < MINUTE_MS
    ? `${Math.floor(ms / SECOND_MS)} s ago`
    : `${minutes(Math.floor(ms / MINUTE_MS))} ago`;
