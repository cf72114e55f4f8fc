import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { counted } from "./durations";

export type Pregnancy = { weeks: number; days: number };

const DAYS_TO_DUE_DATE = 280;
const LAST_WEEK_SHOWN = 42;

/** A local calendar day, `YYYY-MM-DD`, which stays the same day in every time zone. */
export function toCalendarDay(date: Date | number): string {
  return format(date, "yyyy-MM-dd");
}

export function fromCalendarDay(day: string): Date {
  return parseISO(day);
}

/** How far along she is. Nothing without a due date, past week 42, or once this baby is born. */
export function pregnancyAt(
  now: number,
  dueDate: string | undefined,
  lastBirthAt?: number,
): Pregnancy | undefined {
  if (!dueDate) return undefined;
  const began = addDays(fromCalendarDay(dueDate), -DAYS_TO_DUE_DATE);
  const days = differenceInCalendarDays(now, began);
  const weeks = Math.floor(days / 7);
  const born = lastBirthAt !== undefined && lastBirthAt > began.getTime();
  return !born && weeks >= 1 && weeks <= LAST_WEEK_SHOWN ? { weeks, days: days % 7 } : undefined;
}

export function pregnancyText({ weeks, days }: Pregnancy): string {
  return counted(weeks, "week") + (days ? ` and ${counted(days, "day")}` : "");
}
