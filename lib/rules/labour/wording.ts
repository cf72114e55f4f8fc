import { timeText } from "../dates";
import { counted, secondsBetween, spanText, spokenLength } from "../durations";
import { type Averages, durationOf, type SurgeRow } from "./figures";
import { type LabourSession, MAX_SENSATION, type Surge, timingSince, timingUntil } from "./session";

export const CARE_TEAM_FOOTER = "Always follow your care team’s guidance.";

export function outcomeText({ state }: Pick<LabourSession, "state">): string {
  return state === "birth" ? "Baby is here" : "Stopped";
}

export function sessionSpanText(session: LabourSession): string {
  return spanText(secondsBetween(timingSince(session), timingUntil(session)));
}

export function breakText(seconds: number): string {
  return `Break of ${spanText(seconds)}`;
}

/** Says what the averages were taken from, and what was left out. */
export function averagesCaption({ surgeCount, breaksLeftOut }: Averages): string {
  if (surgeCount === 0) return "Gaps run start to start";
  return [
    surgeCount === 1 ? "From 1 surge" : `Last ${surgeCount} surges`,
    breaksLeftOut > 0 && `${counted(breaksLeftOut, "break")} left out`,
    "gaps run start to start",
  ]
    .filter(Boolean)
    .join(" · ");
}

export function spokenDuration(surge: Surge): string {
  const durationSec = durationOf(surge);
  return durationSec === undefined ? "length not known" : `lasted ${spokenLength(durationSec)}`;
}

/** A row of the list as one sentence, for a screen reader. */
export function spokenRow(row: SurgeRow, uses24Hours: boolean): string {
  const { surge, number, gapSec } = row;
  return [
    `Surge ${number} began at ${timeText(surge.startAt, uses24Hours)}`,
    spokenDuration(surge),
    gapSec !== undefined && `gap ${spokenLength(gapSec)} start to start`,
    surge.sensation && `sensation ${surge.sensation} of ${MAX_SENSATION}`,
    surge.note && `note: ${surge.note}`,
  ]
    .filter(Boolean)
    .join(", ");
}
