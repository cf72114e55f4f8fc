import { dayText, momentText, timeText, type Wall } from "../dates";
import { timerText } from "../durations";
import { type Pregnancy, pregnancyText } from "../pregnancy";
import { oneLine } from "../text";
import { buildAverageFacts, callFacts, type Fact } from "./call";
import type { SurgeRow } from "./figures";
import { logEntries, type LogEntry } from "./log";
import { isActive, type LabourSession, MAX_SENSATION, timingSince, timingUntil } from "./session";
import { breakText, CARE_TEAM_FOOTER, outcomeText, sessionSpanText } from "./wording";

type SummaryContext = { wall: Wall; fullAccess: boolean; pregnancy?: Pregnancy };

/** How an ended session went, in the same form as the facts for a call. */
export function closingFacts(session: LabourSession, wall: Wall): Fact[] {
  return [
    { label: "Timing began", value: momentText(timingSince(session), wall) },
    { label: outcomeText(session), value: momentText(timingUntil(session), wall) },
    { label: "Timed over", value: sessionSpanText(session) },
    { label: "Surges timed", value: String(session.surges.length) },
  ];
}

function openingFacts(session: LabourSession, { wall, fullAccess }: SummaryContext): Fact[] {
  if (isActive(session)) return callFacts(session, wall, fullAccess);
  return [...closingFacts(session, wall), ...(fullAccess ? buildAverageFacts(session) : [])];
}

function factLine({ label, value, caveat }: Fact): string {
  return `${label}: ${value}${caveat ? `. ${caveat}.` : ""}`;
}

function surgeDetails({ surge, durationSec, gapSec }: SurgeRow, fullAccess: boolean): string {
  return [
    durationSec === undefined ? "length not known" : `lasted ${timerText(durationSec)}`,
    gapSec !== undefined && `gap ${timerText(gapSec)}`,
    fullAccess && surge.sensation && `sensation ${surge.sensation}/${MAX_SENSATION}`,
    fullAccess && surge.note && `“${oneLine(surge.note)}”`,
  ]
    .filter(Boolean)
    .join(", ");
}

function entryLine(entry: LogEntry, { wall, fullAccess }: SummaryContext): string {
  const time = timeText(entry.at, wall.uses24Hours);
  switch (entry.kind) {
    case "day":
      return `\n${dayText(entry.at)}`;
    case "break":
      return `(${breakText(entry.seconds)})`;
    case "note":
      return `Note, ${time}: ${oneLine(entry.note.text)}`;
    case "surge":
      return `#${entry.row.number} at ${time}, ${surgeDetails(entry.row, fullAccess)}`;
  }
}

/** Plain text for a message. Without full access it holds times and counts alone. */
export function summaryText(session: LabourSession, context: SummaryContext): string {
  const { wall, fullAccess, pregnancy } = context;
  const entries = logEntries(fullAccess ? session : { ...session, notes: [] });
  const paragraphs = [
    ["Labour summary", `As of ${dayText(wall.now)}, ${timeText(wall.now, wall.uses24Hours)}`],
    [
      ...(pregnancy && isActive(session) ? [`${pregnancyText(pregnancy)} pregnant`] : []),
      ...openingFacts(session, context).map(factLine),
    ],
    [
      ...(entries.length > 0 ? ["Newest first. Gaps run start to start."] : []),
      ...entries.map((entry) => entryLine(entry, context)),
    ],
    [`Timed with Cradletide. ${CARE_TEAM_FOOTER}`],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
