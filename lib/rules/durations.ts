export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Stands wherever a figure is unknown or impossible. */
export const DASH = "–";

/** Whole seconds, rounded down. An interval that a changed clock made negative has no length. */
export function secondsBetween(from: number, to: number): number | undefined {
  return to < from ? undefined : Math.floor((to - from) / SECOND);
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

function split(total: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  };
}

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** As on a stopwatch: `0:58`, `6:30`, `1:05:00`. */
export function timerText(total: number | undefined): string {
  if (total === undefined) return DASH;
  const { hours, minutes, seconds } = split(total);
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

type Unit = "hour" | "minute" | "second";

const SHORT_UNITS: Record<Unit, string> = { hour: "h", minute: "min", second: "s" };

function inUnits(total: number, say: (count: number, unit: Unit) => string): string {
  const { hours, minutes, seconds } = split(total);
  return [
    hours > 0 && say(hours, "hour"),
    minutes > 0 && say(minutes, "minute"),
    hours === 0 && (seconds > 0 || minutes === 0) && say(seconds, "second"),
  ]
    .filter(Boolean)
    .join(" ");
}

/** As in a sentence: `53 s`, `5 min 12 s`, `2 h 32 min`. */
export function lengthText(total: number | undefined): string {
  if (total === undefined) return DASH;
  return inUnits(total, (count, unit) => `${count} ${SHORT_UNITS[unit]}`);
}

/** To the minute, for stretches where seconds would be noise. */
export function spanText(total: number | undefined): string {
  if (total === undefined) return DASH;
  return total < 60 ? "under a minute" : lengthText(total - (total % 60));
}

/** For a screen reader, which would read `5:12` as a time of day. */
export function spokenLength(total: number): string {
  return inUnits(total, counted);
}
