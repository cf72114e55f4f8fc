import { mentions, withMilestone } from "@/lib/rules/labour/milestones";

describe("withMilestone", () => {
  it.each([
    ["", "Arrived"],
    ["  ", "Arrived"],
    ["On our way", "On our way. Arrived"],
    ["On our way. ", "On our way. Arrived"],
    ["Is this it?", "Is this it? Arrived"],
    ["At last!", "At last! Arrived"],
    ["Taxi arrived", "Taxi arrived. Arrived"],
  ])("appends to %j", (noteText, expected) => {
    expect(withMilestone(noteText, "Arrived")).toBe(expected);
  });

  it.each(["Arrived", "On our way. Arrived", "arrived at the ward"])(
    "does not repeat the milestone in %j",
    (noteText) => {
      expect(withMilestone(noteText, "Arrived")).toBe(noteText);
    },
  );
});

describe("mentions", () => {
  it.each([
    ["I think my WATERS  broke", true],
    ["Drank some water", false],
  ])("for %j is %s", (noteText, expected) => {
    expect(mentions(noteText, "Waters broke")).toBe(expected);
  });
});
