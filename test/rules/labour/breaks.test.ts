import { placeSurge, removeSurge } from "@/lib/rules/labour/corrections";
import { surgeRows } from "@/lib/rules/labour/figures";
import type { LabourSession } from "@/lib/rules/labour/session";
import { buildSession, buildSurge, buildWallClock } from "@/test/support/sessionBuilders";

import { unwrapChecked } from "../unwrapChecked";

const MARKED = { breakBefore: true };
const UNMARKED = { breakBefore: false };

/** Each interval between surges, in minutes, oldest first. */
function listIntervals({ surges }: LabourSession) {
  return surgeRows(surges, 1).map(({ gapSec, breakSec }) =>
    breakSec === undefined ? `gap ${gapSec! / 60}` : `break ${breakSec / 60}`,
  );
}

function insertSurge(session: LabourSession, startMinute: number) {
  return unwrapChecked(placeSurge(session, buildSurge(startMinute), buildWallClock(200)));
}

describe("merging intervals when a surge is deleted", () => {
  it.each([
    ["widens the next gap", [0, 5, 10], "gap 10"],
    ["keeps a marked break before it", [0, buildSurge(35, MARKED), 38], "break 38"],
    ["keeps a marked break after it", [0, 3, buildSurge(38, MARKED)], "break 38"],
    [
      "keeps an automatic break before an unmarked gap",
      [0, 90, buildSurge(95, UNMARKED)],
      "break 95",
    ],
    [
      "keeps an automatic break after an unmarked gap",
      [0, buildSurge(5, UNMARKED), 95],
      "break 95",
    ],
    ["keeps a long gap unmarked", [0, buildSurge(70, UNMARKED), 75], "gap 75"],
  ])("%s", (_title, surges, expected) => {
    const session = buildSession(surges);
    expect(listIntervals(removeSurge(session, session.surges[1]!.id))).toEqual([expected]);
  });

  it("clears the break flag of a surge that becomes the first", () => {
    const session = removeSurge(buildSession([0, buildSurge(35, MARKED)]), "surge-0");
    expect(listIntervals(insertSurge(session, 31))).toEqual(["gap 4"]);
  });
});

describe("splitting an interval when a surge is inserted", () => {
  it.each([
    ["a gap", buildSurge(8), 4, ["gap 4", "gap 4"]],
    ["a marked break near its start", buildSurge(35, MARKED), 3, ["gap 3", "break 32"]],
    ["a marked break near its end", buildSurge(25, MARKED), 22, ["break 22", "gap 3"]],
    ["an automatic break near its end", buildSurge(62), 57, ["break 57", "gap 5"]],
    ["an automatic break near its middle", buildSurge(90), 40, ["break 40", "break 50"]],
    ["an unmarked long gap", buildSurge(80, UNMARKED), 70, ["gap 70", "gap 10"]],
  ])("splits %s", (_title, nextSurge, startMinute, expected) => {
    expect(listIntervals(insertSurge(buildSession([0, nextSurge]), startMinute))).toEqual(expected);
  });
});
