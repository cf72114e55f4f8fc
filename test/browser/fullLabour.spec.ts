import { type AppDriver, parseLocalTime } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { readRowTexts, TALL_VIEWPORT } from "./support/lists";
import { expectAverages, expectFacts, expectNewestSurges } from "./support/tracker";

/** Every surge of the labour, oldest first, as "number | began | lasted | gap". */
const SURGE_ROWS = [
  "1 | 2:00 am | 0:40 | –",
  "2 | 2:10 am | 0:40 | 10:00",
  "3 | 2:20 am | 0:40 | 10:00",
  "4 | 3:50 am | 0:40 | –",
  "5 | 4:00 am | – | 10:00",
  "6 | 11:00 pm | 1:00 | –",
  "7 | 11:04 pm | 1:00 | 4:00",
  "8 | 11:08 pm | 1:00 | 4:00",
  "9 | 11:12 pm | 1:00 | 4:00",
  "10 | 11:47 pm | 1:00 | –",
  "11 | 11:51 pm | 1:00 | 4:00",
  "12 | 11:55 pm | 1:00 | 4:00",
  "13 | 11:59 pm | 1:00 | 4:00",
  "14 | 12:03 am | 1:30 | 4:00",
];

type Checkpoint = {
  surgeCount: number;
  averages: { duration: string; gap: string };
  facts: string[];
};

function getExpectedRows(surgeCount: number): string[] {
  return SURGE_ROWS.slice(0, surgeCount).reverse();
}

function formatSummarySurge(row: string): string {
  const [surgeNumber, began, duration, gap] = row.split(" | ");
  const durationText = duration === "–" ? "length not known" : `lasted ${duration}`;
  const gapText = gap === "–" ? "" : `, gap ${gap}`;
  return `#${surgeNumber} at ${began}, ${durationText}${gapText}`;
}

function formatSummaryFact(fact: string): string {
  const [label, value, caveat] = fact.split(" | ");
  return caveat ? `${label}: ${value}. ${caveat}.` : `${label}: ${value}`;
}

/** Taps Share Summary and asserts that its facts and surges match `checkpoint`. */
async function expectSummary(app: AppDriver, checkpoint: Checkpoint): Promise<void> {
  await app.tapButtons("Share Summary");
  const summary = await app.readSharedText();
  const surgeLines = summary.split("\n").filter((line) => line.startsWith("#"));
  expect(summary).toContain(checkpoint.facts.map(formatSummaryFact).join("\n"));
  expect(surgeLines).toEqual(getExpectedRows(checkpoint.surgeCount).map(formatSummarySurge));
}

/** Asserts that the tracker, "For the call" and the summary all match `checkpoint`. */
async function expectActiveSession(app: AppDriver, checkpoint: Checkpoint): Promise<void> {
  await expectNewestSurges(app, getExpectedRows(checkpoint.surgeCount));
  await expectAverages(app, checkpoint.averages);
  await app.tapButtons("For the call");
  await expectFacts(app, checkpoint.facts);
  await expectSummary(app, checkpoint);
  await app.tapButtons("Close");
}

test.use({ viewport: TALL_VIEWPORT });

test("every view agrees throughout a labour from 2 am to past midnight", async ({ app }) => {
  await test.step("early surges, 10 minutes apart", async () => {
    await app.launch("access=full", parseLocalTime("2027-03-05T01:59:00"));
    await app.selectTab("Labour");
    await app.tapButtons("Start Labour Session");
    await app.fastForwardClock(60);
    await app.recordSurge(40, 600);
    await app.recordSurge(40, 600);
    await app.recordSurge(40, 60);
    await app.tapButtons("Close");

    await expectActiveSession(app, {
      surgeCount: 3,
      averages: { duration: "0:40", gap: "10:00" },
      facts: [
        "Timing since | 2:00 am (21 min)",
        "Timed in the last 10 minutes | 1 surge",
        "Timed in the last hour | 3 surges | Timing only began at 2:00 am",
        "Lasting about | 40 s",
        "Start to start, about | 10 min",
      ],
    });
  });

  await test.step("a 90-minute nap, then a surge left open for 3 hours", async () => {
    await app.fastForwardClock(89 * 60);
    await app.recordSurge(40, 600);
    await app.tapButtons("Surge Starts");
    await app.fastForwardClock(3 * 3600);
    await app.tapButtons("I forgot to stop it", "Close");

    await expectActiveSession(app, {
      surgeCount: 5,
      averages: { duration: "0:40", gap: "10:00" },
      facts: [
        "Timing since | 2:00 am (5 h)",
        "Last surge timed | 4:00 am (3 h ago)",
        "Lasting about | 40 s",
        "Start to start, about | 10 min",
      ],
    });
  });

  await test.step("timing resumes at 11 pm with double taps", async () => {
    await app.fastForwardClock(16 * 3600);
    await app.getButton("Surge Starts").dblclick();
    await app.fastForwardClock(60);
    await app.getButton("Surge Ends").dblclick();
    await app.fastForwardClock(180);
    await app.recordSurge(60, 240);
    await app.recordSurge(60, 240);
    await app.recordSurge(60);
    await app.tapButtons("Close");
    await app.selectMenuItem("Add Note");
    await app.tapButtons("On our way", "Save");

    await expectActiveSession(app, {
      surgeCount: 9,
      averages: { duration: "0:56", gap: "5:30" },
      facts: [
        "Timing since | 2:00 am (21 h 13 min)",
        "Timed in the last 10 minutes | 3 surges",
        "Timed in the last hour | 4 surges | Timing resumed at 11:00 pm",
        "Lasting about | 56 s",
        "Start to start, about | 5 min 30 s",
        "On our way | 11:13 pm",
      ],
    });
  });

  await test.step("a 35-minute drive is marked as a break", async () => {
    await app.fastForwardClock(34 * 60);
    await app.recordSurge(60, 240);
    await app.tapButtons("Mark as a break", "Close");

    await expectAverages(app, { duration: "1:00", gap: "5:30" });
  });

  await test.step("a missed surge is added", async () => {
    await app.recordSurge(60, 480);
    await app.recordSurge(60, 240);
    await app.tapButtons("Close");
    await app.selectMenuItem("Add a missed surge");
    await app.tapButtons("Add surge");

    await expectNewestSurges(app, getExpectedRows(13));
  });

  await test.step("the app relaunches during a surge after midnight", async () => {
    await app.tapButtons("Surge Starts");
    await app.relaunchAt(parseLocalTime("2027-03-06T00:04:30"));
    await app.tapButtons("Surge Ends", "Close");

    await expectActiveSession(app, {
      surgeCount: 14,
      averages: { duration: "1:05", gap: "4:00" },
      facts: [
        "Timing since | 2:00 am yesterday (22 h 4 min)",
        "Timed in the last 10 minutes | 3 surges",
        "Timed in the last hour | 7 surges | Timing resumed at 11:47 pm yesterday",
        "Lasting about | 1 min 5 s",
        "Start to start, about | 4 min",
        "On our way | 11:13 pm yesterday",
      ],
    });
  });

  const birthCheckpoint: Checkpoint = {
    surgeCount: 14,
    averages: { duration: "1:05", gap: "4:00" },
    facts: [
      "Timing began | 2:00 am yesterday",
      "Baby is here | 12:45 am",
      "Timed over | 22 h 45 min",
      "Surges timed | 14",
    ],
  };

  await test.step("the birth is recorded 15 minutes late and corrected", async () => {
    await app.fastForwardClock(55 * 60 + 30);
    await app.selectMenuItem("End Session");
    await app.tapButtons("Baby is here", "Adjust time of birth", "15 minutes earlier", "Done");

    await expectFacts(app, birthCheckpoint.facts);
    await expectSummary(app, birthCheckpoint);
  });

  await test.step("Past Sessions holds the same record", async () => {
    await app.tapButtons("Done");
    await app.selectMenuItem("Past Sessions");
    await app.tapButtons("5 March 2027, Baby is here, 14 surges · 22 h 45 min");

    await expectFacts(app, birthCheckpoint.facts);
    await expectAverages(app, birthCheckpoint.averages);
    await expectNewestSurges(app, getExpectedRows(14));
    await expectSummary(app, birthCheckpoint);
    expect(await readRowTexts(app.getByText(/^(Break of|Friday|Saturday)/))).toEqual([
      "Saturday 6 March",
      "Friday 5 March",
      "Break of 35 min",
      "Break of 19 h",
      "Break of 1 h 30 min",
    ]);
  });
});
