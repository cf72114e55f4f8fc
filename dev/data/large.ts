import { DAY, HOUR } from "@/lib/rules/durations";
import { newId } from "@/lib/state/ids";
import type { HerRecord } from "@/lib/state/record";

import { steadySession, stopped } from "./sessions";

/** Counts down to 1, so that going back by it puts the oldest first. */
function countdown(from: number): number[] {
  return Array.from({ length: from }, (_, index) => from - index);
}

/** More than one pregnancy would hold: 30 past sessions, 200 affirmations, 2,000 practice logs. */
export function addLargeData(record: HerRecord, now: number): void {
  record.sessions$.set(
    countdown(30).map((back) => stopped(steadySession(10 + back, now - (10 + back) * DAY))),
  );
  record.affirmations$.set({
    own: countdown(200).map((back) => ({
      id: newId(now),
      text: `Breath ${back} is mine${", slow and low".repeat(back % 7)}.`,
      createdAt: now - back * HOUR,
      updatedAt: now - back * HOUR,
    })),
    favouriteIds: [],
  });
  record.practice$.set(
    countdown(2000).map((back) => ({
      id: newId(now),
      kind: "breathing",
      refId: "box",
      startedAt: now - back * 3 * HOUR,
      durationSec: 96,
      roundsDone: 6,
    })),
  );
}
