import { summaryText } from "@/lib/rules/labour/summary";
import {
  buildNote,
  buildSession,
  buildSurge,
  buildWallClock,
  getTimeAtMinute,
} from "@/test/support/sessionBuilders";

// Runs from 22:00 to 00:06, with a forgotten surge and a 90-minute break.
const OVERNIGHT_SESSION = buildSession(
  [
    buildSurge(720, { durationSec: 40, sensation: 3 }),
    buildSurge(728, { durationSec: 45 }),
    buildSurge(735, { durationSec: 5000, durationUnknown: true }),
    buildSurge(825, { durationSec: 52, sensation: 5, note: "Leaning on\nthe ball" }),
    buildSurge(832, { durationSec: 55 }),
    buildSurge(838.5, { durationSec: 58 }),
    buildSurge(845, { durationSec: 65, sensation: 7 }),
  ],
  { notes: [buildNote(828, "Waters broke"), buildNote(842, "Called the midwife")] },
);
const CONTEXT = { wall: buildWallClock(847), pregnancy: { weeks: 39, days: 4 } };

describe("summaryText", () => {
  it("includes averages, sensations and notes with full access", () => {
    expect(summaryText(OVERNIGHT_SESSION, { ...CONTEXT, fullAccess: true })).toBe(`Labour summary
As of Thursday 11 March, 00:07

39 weeks and 4 days pregnant
Timing since: 22:00 yesterday (2 h 7 min)
Timed in the last 10 minutes: 2 surges
Timed in the last hour: 4 surges. Timing resumed at 23:45 yesterday.
Lasting about: 55 s
Start to start, about: 7 min
Called the midwife: 00:02
Waters broke: 23:48 yesterday
Leaning on the ball: 23:45 yesterday

Newest first. Gaps run start to start.

Thursday 11 March
#7 at 00:05, lasted 1:05, gap 6:30, sensation 7/10
Note, 00:02: Called the midwife

Wednesday 10 March
#6 at 23:58, lasted 0:58, gap 6:30
#5 at 23:52, lasted 0:55, gap 7:00
Note, 23:48: Waters broke
#4 at 23:45, lasted 0:52, sensation 5/10, “Leaning on the ball”
(Break of 1 h 30 min)
#3 at 22:15, length not known, gap 7:00
#2 at 22:08, lasted 0:45, gap 8:00
#1 at 22:00, lasted 0:40, sensation 3/10

Timed with Cradletide. Always follow your care team’s guidance.`);
  });

  it("includes only times and counts on the free tier", () => {
    expect(summaryText(OVERNIGHT_SESSION, { ...CONTEXT, fullAccess: false })).toBe(`Labour summary
As of Thursday 11 March, 00:07

39 weeks and 4 days pregnant
Timing since: 22:00 yesterday (2 h 7 min)
Timed in the last 10 minutes: 2 surges
Timed in the last hour: 4 surges. Timing resumed at 23:45 yesterday.

Newest first. Gaps run start to start.

Thursday 11 March
#7 at 00:05, lasted 1:05, gap 6:30

Wednesday 10 March
#6 at 23:58, lasted 0:58, gap 6:30
#5 at 23:52, lasted 0:55, gap 7:00
#4 at 23:45, lasted 0:52
(Break of 1 h 30 min)
#3 at 22:15, length not known, gap 7:00
#2 at 22:08, lasted 0:45, gap 8:00
#1 at 22:00, lasted 0:40

Timed with Cradletide. Always follow your care team’s guidance.`);
  });

  it("opens with the outcome for an ended session", () => {
    const session = buildSession([0, 5], { state: "birth", endedAt: getTimeAtMinute(150) });
    const wall = { now: getTimeAtMinute(180), uses24Hours: false };
    expect(summaryText(session, { ...CONTEXT, wall, fullAccess: true })).toBe(`Labour summary
As of Wednesday 10 March, 1:00 pm

Timing began: 10:00 am
Baby is here: 12:30 pm
Timed over: 2 h 30 min
Surges timed: 2
Lasting about: 1 min
Start to start, about: 5 min

Newest first. Gaps run start to start.
#2 at 10:05 am, lasted 1:00, gap 5:00
#1 at 10:00 am, lasted 1:00

Timed with Cradletide. Always follow your care team’s guidance.`);
  });

  it("omits the log for an empty session", () => {
    const context = { wall: buildWallClock(3), fullAccess: true };
    expect(summaryText(buildSession(), context)).toBe(`Labour summary
As of Wednesday 10 March, 10:03

Timing since: 10:00 (3 min)
Surges timed: None yet

Timed with Cradletide. Always follow your care team’s guidance.`);
  });
});
