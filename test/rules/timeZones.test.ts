import { execFileSync } from "node:child_process";
import path from "node:path";

const RULES_DIRECTORY = path.resolve(__dirname, "../../lib/rules");

/**
 * Returns the value of the last expression in `script`, as text. It runs in a child process
 * because assigning `process.env.TZ` has no effect inside Jest's sandbox.
 */
function evaluateInTimeZone(timeZone: string, script: string) {
  return execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
    cwd: RULES_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
    encoding: "utf8",
  }).trim();
}

describe("a due date", () => {
  it.each(["Pacific/Auckland", "Asia/Kolkata", "America/Los_Angeles"])(
    "stays 10 March in %s",
    (timeZone) => {
      const script = `
      const { dateText } = require("./dates");
      const { fromCalendarDay, toCalendarDay } = require("./pregnancy");
      const storedDay = toCalendarDay(new Date("2027-03-10T00:00"));
      storedDay + " = " + dateText(fromCalendarDay(storedDay));`;
      expect(evaluateInTimeZone(timeZone, script)).toBe("2027-03-10 = 10 March 2027");
    },
  );
});

describe("a daylight saving change", () => {
  it("does not alter a gap", () => {
    const script = `
      const { timerText } = require("./durations");
      const { surgeRows } = require("./labour/figures");
      const surges = [
        { startAt: Date.parse("2027-10-31T01:58+01:00") },
        { startAt: Date.parse("2027-10-31T01:03+00:00") },
      ];
      timerText(surgeRows(surges)[1].gapSec);`;
    expect(evaluateInTimeZone("Europe/London", script)).toBe("5:00");
  });

  it("does not alter the day of pregnancy", () => {
    const script = `
      const { pregnancyAt, pregnancyText } = require("./pregnancy");
      pregnancyText(pregnancyAt(Date.parse("2027-09-10T00:00"), "2027-09-10"));`;
    expect(evaluateInTimeZone("Europe/London", script)).toBe("40 weeks");
  });

  it("does not count a practice log on two days when it skips midnight", () => {
    // In Santiago, 8 September 2024 began at 01:00.
    const script = `
      const { practisedDays } = require("./practice");
      const startedAt = Date.parse("2024-09-09T00:30");
      practisedDays([{ startedAt }], startedAt).slice(-2).join();`;
    expect(evaluateInTimeZone("America/Santiago", script)).toBe("false,true");
  });
});
