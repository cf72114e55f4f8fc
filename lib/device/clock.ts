import { getCalendars } from "expo-localization";

export type Clock = {
  /** The wall clock, because `performance.now()` stops while a phone sleeps. */
  now(): number;
  uses24Hours(): boolean;
};

export const phoneClock: Clock = {
  now: () => Date.now(),
  uses24Hours: () => getCalendars()[0].uses24hourClock ?? false,
};
