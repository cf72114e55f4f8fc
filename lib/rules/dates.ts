import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { lightFormat } from "date-fns/lightFormat";

/** What wording a time depends on, besides the time itself. */
export type Wall = { now: number; uses24Hours: boolean };

export function timeText(at: number, uses24Hours: boolean): string {
  return lightFormat(at, uses24Hours ? "HH:mm" : "h:mm aaa");
}

export function exactTimeText(at: number, uses24Hours: boolean): string {
  return lightFormat(at, uses24Hours ? "HH:mm:ss" : "h:mm:ss aaa");
}

export function dayText(at: number): string {
  return format(at, "EEEE d MMMM");
}

export function dateText(at: number | Date): string {
  return format(at, "d MMMM yyyy");
}

/** Formats `at` as a time, adding the day and the year where they differ from those of `now`. */
export function momentText(at: number, { now, uses24Hours }: Wall): string {
  const time = timeText(at, uses24Hours);
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return time;
  if (daysAgo === 1) return `${time} yesterday`;
  return `${time} on ${isSameYear(at, now) ? format(at, "d MMMM") : dateText(at)}`;
}

export function greetingAt(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 5) return "Hello";
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
}
