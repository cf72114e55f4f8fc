import type { Clock } from "@/lib/device/clock";
import * as history from "@/lib/rules/labour/history";
import * as rules from "@/lib/rules/labour/session";
import type { Confirmed, Ending, LabourSession, Outcome, Surge } from "@/lib/rules/labour/session";

import { newId } from "./ids";
import { createValue, type Value } from "./value";

/** The taps that time a labour. Each reads the clock once and does nothing if it does not apply. */
export type Timing = {
  confirmed$: Value<Confirmed | undefined>;
  startSession(): void;
  /** Says whether a surge began. */
  startSurge(): boolean;
  /** Gives the surge that ended. Without her answer, an overlong one counts as forgotten. */
  endSurge(answer?: { forgotten: boolean }): Surge | undefined;
  confirmSurge(surge: Surge): void;
  endSession(outcome: Outcome): void;
  carryOn(): void;
};

export function createTiming(sessions$: Value<LabourSession[]>, clock: Clock): Timing {
  const confirmed$ = createValue<Confirmed | undefined>(undefined);

  /** Gives the last surge if anything changed. */
  function changeActive(change: (session: LabourSession) => LabourSession): Surge | undefined {
    const sessions = sessions$.get();
    const active = sessions.find(rules.isActive);
    const changed = active && change(active);
    if (!changed || changed === active) return undefined;
    sessions$.set(sessions.map((session) => (session === active ? changed : session)));
    return changed.surges.at(-1);
  }

  function endingNow(session: LabourSession): Ending {
    const now = clock.now();
    const open = rules.openSurge(session);
    return { now, forgotten: open !== undefined && rules.isOverlong(open, now, confirmed$.get()) };
  }

  return {
    confirmed$,
    startSession() {
      const now = clock.now();
      sessions$.set(history.startSession(sessions$.get(), newId(now), now));
    },
    startSurge() {
      const now = clock.now();
      return changeActive((session) => rules.startSurge(session, newId(now), now)) !== undefined;
    },
    endSurge: (answer) =>
      changeActive((session) => rules.endSurge(session, { ...endingNow(session), ...answer })),
    confirmSurge: ({ id }) => confirmed$.set({ surgeId: id, at: clock.now() }),
    endSession(outcome) {
      changeActive((session) => rules.endSession(session, outcome, endingNow(session)));
    },
    carryOn: () => sessions$.set(history.carryOn(sessions$.get())),
  };
}
