import { isSwell } from "@/lib/rules/cues";

describe("isSwell", () => {
  it.each(["inhale", "exhale"] as const)("is true for %s", (cue) => {
    expect(isSwell(cue)).toBe(true);
  });

  it.each(["hold", "squeeze", "lift", "finish", "surgeStart"] as const)(
    "is false for %s",
    (cue) => {
      expect(isSwell(cue)).toBe(false);
    },
  );
});
