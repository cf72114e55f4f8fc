import { fromCalendarDay, pregnancyAt, pregnancyText, toCalendarDay } from "@/lib/rules/pregnancy";
import { parseLocalTime } from "@/test/support/sessionBuilders";

const DUE_DATE = "2027-03-10";

describe("toCalendarDay", () => {
  it.each(["2027-03-10T00:00", "2027-03-10T23:59"])("uses the local day of %s", (time) => {
    expect(toCalendarDay(parseLocalTime(time))).toBe("2027-03-10");
  });
});

describe("fromCalendarDay", () => {
  it("returns local midnight", () => {
    expect(fromCalendarDay("2027-03-10").getTime()).toBe(parseLocalTime("2027-03-10T00:00"));
  });
});

describe("pregnancyAt", () => {
  const now = parseLocalTime("2027-03-10T12:00");

  it.each([
    ["2026-05-01T12:00", undefined],
    ["2027-01-26T23:59", { weeks: 33, days: 6 }],
    ["2027-01-27T00:00", { weeks: 34, days: 0 }],
    ["2027-03-10T12:00", { weeks: 40, days: 0 }],
    ["2027-03-30T23:59", { weeks: 42, days: 6 }],
    ["2027-03-31T00:00", undefined],
  ])("at %s is %j", (time, expected) => {
    expect(pregnancyAt(parseLocalTime(time), DUE_DATE)).toEqual(expected);
  });

  it("is undefined without a due date", () => {
    expect(pregnancyAt(now, undefined)).toBeUndefined();
  });

  it("is undefined after the birth", () => {
    expect(pregnancyAt(now, DUE_DATE, parseLocalTime("2027-03-08T04:00"))).toBeUndefined();
  });

  it("ignores a birth from an earlier pregnancy", () => {
    const earlierBirthAt = parseLocalTime("2025-01-08T04:00");
    expect(pregnancyAt(now, DUE_DATE, earlierBirthAt)).toEqual({ weeks: 40, days: 0 });
  });
});

describe("pregnancyText", () => {
  it.each([
    [40, 0, "40 weeks"],
    [39, 1, "39 weeks and 1 day"],
    [39, 4, "39 weeks and 4 days"],
  ])("formats %i+%i as %j", (weeks, days, expected) => {
    expect(pregnancyText({ weeks, days })).toBe(expected);
  });
});
