import {
  lengthText,
  secondsBetween,
  spanText,
  spokenLength,
  timerText,
} from "@/lib/rules/durations";

describe("secondsBetween", () => {
  it.each([
    [1000, 1000, 0],
    [1000, 59_999, 58],
    [1000, 999, undefined],
  ])("from %i to %i ms is %s", (startAt, endAt, expected) => {
    expect(secondsBetween(startAt, endAt)).toBe(expected);
  });
});

describe("timerText", () => {
  it("formats 390 seconds as 6:30 in Asia/Kolkata", () => {
    expect(new Date(0).getTimezoneOffset()).toBe(-330);
    expect(timerText(390)).toBe("6:30");
  });

  it.each([
    [undefined, "–"],
    [0, "0:00"],
    [58, "0:58"],
    [3599, "59:59"],
    [3900, "1:05:00"],
    [90_061, "25:01:01"],
  ])("formats %s as %j", (seconds, expected) => {
    expect(timerText(seconds)).toBe(expected);
  });
});

describe("lengthText", () => {
  it.each([
    [undefined, "–"],
    [0, "0 s"],
    [53, "53 s"],
    [60, "1 min"],
    [312, "5 min 12 s"],
    [3630, "1 h"],
    [9125, "2 h 32 min"],
  ])("formats %s as %j", (seconds, expected) => {
    expect(lengthText(seconds)).toBe(expected);
  });
});

describe("spanText", () => {
  it.each([
    [undefined, "–"],
    [59, "under a minute"],
    [119, "1 min"],
    [5400, "1 h 30 min"],
  ])("formats %s as %j", (seconds, expected) => {
    expect(spanText(seconds)).toBe(expected);
  });
});

describe("spokenLength", () => {
  it.each([
    [0, "0 seconds"],
    [61, "1 minute 1 second"],
    [312, "5 minutes 12 seconds"],
    [7260, "2 hours 1 minute"],
  ])("formats %i as %j", (seconds, expected) => {
    expect(spokenLength(seconds)).toBe(expected);
  });
});
