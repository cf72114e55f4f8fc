import { startOfDay } from "date-fns/startOfDay";
import { useCallback, useSyncExternalStore } from "react";

import type { Wall } from "@/lib/rules/dates";
import { MINUTE, SECOND, secondsBetween } from "@/lib/rules/durations";

import { useInFront } from "./useInFront";
import { useStore, useUses24Hours } from "./useStore";

/** Ticks fall `every` so many milliseconds, counted `from` a moment. */
type Ticks = { every: number; from?: number; running?: boolean };

/**
 * Something read off the clock, which must be a primitive. The component draws again only when
 * it changes, and no timer runs while the screen is out of sight.
 */
export function useClock<Reading extends string | number | boolean | undefined>(
  read: (now: number) => Reading,
  { every, from = 0, running = true }: Ticks,
): Reading {
  const { clock } = useStore();
  const ticking = useInFront() && running;
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const awaitTick = (): void => {
        const sinceLastTick = (((clock.now() - from) % every) + every) % every;
        timer = setTimeout(() => {
          awaitTick();
          onTick();
        }, every - sinceLastTick);
      };
      if (ticking) awaitTick();
      return () => clearTimeout(timer);
    },
    [clock, every, from, ticking],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

export function useSecondsSince(from: number, running = true): number | undefined {
  return useClock((now) => secondsBetween(from, now), { every: SECOND, from, running });
}

/** The time, rounded up to the next tick so that nothing already recorded lies after it. */
export function useWall(every = MINUTE): Wall {
  const now = useClock((exactly) => (Math.floor(exactly / every) + 1) * every - 1, { every });
  return { now, uses24Hours: useUses24Hours() };
}

export function useToday(): number {
  return useClock((now) => startOfDay(now).getTime(), { every: MINUTE });
}
