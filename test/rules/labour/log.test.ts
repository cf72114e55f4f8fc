import { dayText } from "@/lib/rules/dates";
import { logEntries } from "@/lib/rules/labour/log";
import type { LabourSession } from "@/lib/rules/labour/session";
import { buildNote, buildOpenSurge, buildSession } from "@/test/support/sessionBuilders";

const MIDNIGHT_MINUTE = 840;

function listEntryLabels(session: LabourSession) {
  return logEntries(session).map((entry) => (entry.kind === "day" ? dayText(entry.at) : entry.key));
}

describe("logEntries", () => {
  it("is empty for a new session", () => {
    expect(logEntries(buildSession())).toEqual([]);
  });

  it("lists completed surges newest first", () => {
    expect(listEntryLabels(buildSession([0, 5, buildOpenSurge(10)]))).toEqual([
      "surge-5",
      "surge-0",
    ]);
  });

  it("interleaves notes by time", () => {
    const notes = [buildNote(1, "Bath"), buildNote(7, "Toast"), buildNote(12, "Arrived")];
    expect(listEntryLabels(buildSession([5, 10], { notes }))).toEqual([
      "note-12",
      "surge-10",
      "note-7",
      "surge-5",
      "note-1",
    ]);
  });

  it("puts a break between the surges that bound it", () => {
    expect(logEntries(buildSession([0, 90]))).toMatchObject([
      { key: "surge-90" },
      { kind: "break", seconds: 5400 },
      { key: "surge-0" },
    ]);
  });

  it("keeps the recorded order after the clock is set back", () => {
    expect(listEntryLabels(buildSession([60, 65, 10]))).toEqual([
      "surge-10",
      "surge-65",
      "surge-60",
    ]);
  });

  it("adds date headings when the list crosses midnight", () => {
    expect(listEntryLabels(buildSession([835, MIDNIGHT_MINUTE]))).toEqual([
      "Thursday 11 March",
      "surge-840",
      "Wednesday 10 March",
      "surge-835",
    ]);
  });

  it("keeps keys unique when a clock change repeats a date heading", () => {
    const keys = logEntries(buildSession([835, MIDNIGHT_MINUTE, 790])).map(({ key }) => key);
    expect(new Set(keys).size).toBe(6);
  });
});
