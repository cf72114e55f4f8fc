import { DAY, HOUR, MINUTE, SECOND } from "@/lib/rules/durations";
import type { LabourSession } from "@/lib/rules/labour/session";
import { toCalendarDay } from "@/lib/rules/pregnancy";
import { between } from "@/lib/rules/timeline";
import { newId } from "@/lib/state/ids";
import type { HerRecord } from "@/lib/state/record";

import { sessionOf, stopped } from "./sessions";

const OWN_WORDS = [
  "I have done hard things slowly before.",
  "Warm light, cool water, a hand to hold.",
  "Little one, we are doing this together.",
];

const PRACTICE = [
  { hoursAgo: 126.4, kind: "breathing", refId: "box", roundsDone: 6, durationSec: 96 },
  { hoursAgo: 77.1, kind: "breathing", refId: "4-7-8", roundsDone: 6, durationSec: 114 },
  { hoursAgo: 64.7, kind: "pelvic", refId: "elevator", roundsDone: 3, durationSec: 84 },
  { hoursAgo: 6.3, kind: "breathing", refId: "surge", roundsDone: 12, durationSec: 120 },
  { hoursAgo: 5.9, kind: "pelvic", refId: "slow-kegels", roundsDone: 10, durationSec: 100 },
  { hoursAgo: 2.7, kind: "breathing", refId: "box", roundsDone: 10, durationSec: 160 },
] as const;

/** Surges that grow longer, stronger and closer together, none quite like the last. */
function buildingLabour(count: number, lastAt: number): LabourSession {
  let startAt = lastAt;
  const newestFirst = Array.from({ length: count }, (_, back) => {
    const earliness = back / count;
    const wobble = Math.sin(back * 2.4);
    const surge = {
      startAt,
      endAt: startAt + Math.round(between(58, 34, earliness) + 4 * wobble) * SECOND,
      sensation: Math.round(between(7, 2, earliness) + 0.8 * wobble),
    };
    startAt -= Math.round(between(290, 520, earliness) + 20 * wobble) * SECOND;
    return surge;
  });
  return sessionOf(startAt, newestFirst.reverse());
}

/** A lifelike labour, and something in every other part of the app. */
export function addSampleData(record: HerRecord, now: number): void {
  const labour = buildingLabour(24, now - 187 * SECOND);
  const notes = [
    { at: now - 54 * MINUTE, text: "Waters broke" },
    { at: now - 11 * MINUTE, text: "Called the midwife" },
  ].map((note) => ({ id: newId(now), sessionId: labour.id, ...note }));

  record.setPrefs({
    name: "Amara",
    dueDate: toCalendarDay(now + 5 * DAY),
    careTeamNumber: "020 7946 0123",
  });
  record.sessions$.set([
    stopped(buildingLabour(9, now - 4 * DAY - 5 * HOUR)),
    { ...labour, notes },
  ]);
  record.affirmations$.set({
    own: OWN_WORDS.map((text) => ({ id: newId(now), text, createdAt: now, updatedAt: now })),
    favouriteIds: ["calm-01", "surge-01"],
  });
  record.practice$.set(
    PRACTICE.map(({ hoursAgo, ...log }) => ({
      id: newId(now),
      startedAt: now - Math.round(hoursAgo * HOUR),
      ...log,
    })),
  );
}
