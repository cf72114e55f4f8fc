import { LIBRARY, THEME_NAMES } from "@/constants/content/affirmations";

const ONE_BREATH_CHARACTERS = 60;
const THEMES = Object.keys(THEME_NAMES);

describe("the affirmation library", () => {
  it("holds at least 84 affirmations", () => {
    expect(LIBRARY.length).toBeGreaterThanOrEqual(84);
  });

  it("gives each its own id", () => {
    expect(new Set(LIBRARY.map(({ id }) => id)).size).toBe(LIBRARY.length);
  });

  it("repeats no text, whatever the case or punctuation", () => {
    const letters = LIBRARY.map(({ text }) => text.toLowerCase().replace(/[^a-z]/g, ""));
    expect(new Set(letters).size).toBe(LIBRARY.length);
  });

  it("has exactly 10 free", () => {
    expect(LIBRARY.filter(({ free }) => free)).toHaveLength(10);
  });

  it.each(THEMES)("has a free and a locked one in the %s theme", (theme) => {
    const inTheme = LIBRARY.filter((affirmation) => affirmation.theme === theme);
    expect(new Set(inTheme.map(({ free }) => free))).toEqual(new Set([true, false]));
  });

  it("runs in theme order, with the free ones first in each theme", () => {
    const sorted = [...LIBRARY].sort(
      (a, b) =>
        THEMES.indexOf(a.theme) - THEMES.indexOf(b.theme) || Number(b.free) - Number(a.free),
    );
    expect(LIBRARY).toEqual(sorted);
  });

  it("keeps each short enough to take in during one breath", () => {
    expect(LIBRARY.filter(({ text }) => text.length > ONE_BREATH_CHARACTERS)).toEqual([]);
  });

  it("uses no exclamation marks, em dashes or straight quotes", () => {
    expect(LIBRARY.filter(({ text }) => /[!—'"]/.test(text))).toEqual([]);
  });
});
