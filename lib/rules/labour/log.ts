import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { completedCount, type SurgeRow, surgeRows } from "./figures";
import type { LabourSession, SessionNote } from "./session";

export type LogEntry = { key: string; at: number } & (
  | { kind: "surge"; row: SurgeRow }
  | { kind: "note"; note: SessionNote }
  | { kind: "break"; seconds: number }
  | { kind: "day" }
);

/** Surges keep their recorded order; each note slots in by its time. */
function newestFirst({ surges, notes }: LabourSession): LogEntry[] {
  const entries: LogEntry[] = [];
  const waiting = [...notes];
  const addNotesSince = (since: number): void => {
    for (let note = waiting.at(-1); note && note.at >= since; note = waiting.at(-1)) {
      entries.push({ kind: "note", key: note.id, at: note.at, note });
      waiting.pop();
    }
  };
  for (const row of surgeRows(surges, 0, completedCount(surges)).reverse()) {
    const { id, startAt: at } = row.surge;
    addNotesSince(at);
    entries.push({ kind: "surge", key: id, at, row });
    if (row.breakSec !== undefined) {
      entries.push({ kind: "break", key: `break-${id}`, at, seconds: row.breakSec });
    }
  }
  addNotesSince(-Infinity);
  return entries;
}

function withDayHeadings(entries: LogEntry[]): LogEntry[] {
  const headed: LogEntry[] = [];
  let days = 0;
  // Comparing with the day's bounds spares a calendar look-up for every row of a long log.
  let [dayStart, dayEnd] = [0, 0];
  for (const entry of entries) {
    if (entry.at < dayStart || entry.at >= dayEnd) {
      dayStart = startOfDay(entry.at).getTime();
      dayEnd = addDays(dayStart, 1).getTime();
      headed.push({ kind: "day", key: `day-${days++}`, at: dayStart });
    }
    headed.push(entry);
  }
  return days > 1 ? headed : entries;
}

/** The list as she reads it, newest first, with date headings once it crosses midnight. */
export function logEntries(session: LabourSession): LogEntry[] {
  return withDayHeadings(newestFirst(session));
}
