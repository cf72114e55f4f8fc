import {
  dateText,
  dayText,
  exactTimeText,
  greetingAt,
  momentText,
  timeText,
} from "@/lib/rules/dates";
import { parseLocalTime } from "@/test/support/sessionBuilders";

describe("timeText", () => {
  it.each([
    ["00:05", true, "00:05"],
    ["00:05", false, "12:05 am"],
    ["12:00", false, "12:00 pm"],
    ["14:07:59", true, "14:07"],
    ["14:07:59", false, "2:07 pm"],
  ])("formats %s with uses24Hours %s as %j", (time, uses24Hours, expected) => {
    expect(timeText(parseLocalTime(`2027-03-10T${time}`), uses24Hours)).toBe(expected);
  });
});

describe("exactTimeText", () => {
  it.each([
    [true, "14:07:09"],
    [false, "2:07:09 pm"],
  ])("includes seconds with uses24Hours %s", (uses24Hours, expected) => {
    expect(exactTimeText(parseLocalTime("2027-03-10T14:07:09"), uses24Hours)).toBe(expected);
  });
});

describe("dayText", () => {
  it("formats the local weekday and date", () => {
    expect(dayText(parseLocalTime("2027-03-10T00:05"))).toBe("Wednesday 10 March");
  });
});

describe("dateText", () => {
  it("formats the local date with its year", () => {
    expect(dateText(parseLocalTime("2027-03-10T00:05"))).toBe("10 March 2027");
  });
});

describe("momentText", () => {
  it.each([
    ["2027-03-10T00:00", "2027-03-10T23:59", "00:00"],
    ["2027-03-09T23:59", "2027-03-10T00:01", "23:59 yesterday"],
    ["2026-12-31T23:59", "2027-01-01T00:01", "23:59 yesterday"],
    ["2027-03-08T23:59", "2027-03-10T00:01", "23:59 on 8 March"],
    ["2027-03-11T00:10", "2027-03-10T23:15", "00:10 on 11 March"],
    ["2026-03-10T09:00", "2027-03-10T10:00", "09:00 on 10 March 2026"],
  ])("formats %s, at %s, as %j", (time, currentTime, expected) => {
    const wallClock = { now: parseLocalTime(currentTime), uses24Hours: true };
    expect(momentText(parseLocalTime(time), wallClock)).toBe(expected);
  });
});

describe("greetingAt", () => {
  it.each([
    ["04:59", "Hello"],
    ["05:00", "Good morning"],
    ["11:59", "Good morning"],
    ["12:00", "Good afternoon"],
    ["17:59", "Good afternoon"],
    ["18:00", "Good evening"],
  ])("at %s is %j", (time, expected) => {
    expect(greetingAt(parseLocalTime(`2027-03-10T${time}`))).toBe(expected);
  });
});
