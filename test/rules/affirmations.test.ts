import * as fc from "fast-check";

import { LIBRARY } from "@/constants/content/affirmations";
import {
  type Collection,
  deleteOwn,
  isLengthy,
  type LibraryAffirmation,
  saveOwn,
  surgeAffirmations,
  toggleFavourite,
} from "@/lib/rules/affirmations";
import { buildRange } from "@/test/support/sessionBuilders";

import { unwrapChecked } from "./unwrapChecked";

const CREATED_AT = 1000;
const NOW = 2000;

function buildCollection(texts: string[] = [], favouriteIds: string[] = []): Collection {
  const own = texts.map((text, index) => ({
    id: `own-${index}`,
    text,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  }));
  return { own, favouriteIds };
}

function buildTexts(count: number) {
  return buildRange(1, count).map((number) => `Affirmation ${number}`);
}

function saveNewText(text: string, existingTexts: string[] = []) {
  return saveOwn(buildCollection(existingTexts), { id: "new", text }, NOW);
}

describe("saveOwn: creating", () => {
  it("stores trimmed NFC text with its timestamps", () => {
    expect(unwrapChecked(saveNewText("  Mon be\u0301be\u0301 \n")).own).toEqual([
      { id: "new", text: "Mon b\u00e9b\u00e9", createdAt: NOW, updatedAt: NOW },
    ]);
  });

  it.each([
    ["a sentence", "I am strong"],
    ["3 characters", "Yes"],
    ["2 emoji of 2 code points each", "\u2764\ufe0f\u2764\ufe0f"],
    ["200 emoji", "🌊".repeat(200)],
    ["markup", "<b>calm</b>"],
    ["an ISO timestamp", "2027-03-10T10:00:00.000Z"],
  ])("stores %s unchanged", (_title, text) => {
    expect(unwrapChecked(saveNewText(text)).own).toMatchObject([{ text }]);
  });

  it.each([
    ["empty text", ""],
    ["2 characters after trimming", "  hi "],
    ["2 characters after NFC", "e\u0301e\u0301"],
    ["3 zero-width spaces", "\u200b\u200b\u200b"],
    ["spaces between invisible characters", "\u200b \u3164 \u2800"],
  ])("rejects %s as too short", (_title, text) => {
    expect(saveNewText(text)).toEqual({
      ok: false,
      reason: "That’s a little too short. Use at least 3 characters.",
    });
  });

  it("rejects 201 emoji as too long", () => {
    expect(saveNewText("🌊".repeat(201))).toEqual({
      ok: false,
      reason: "That’s too long by 1. Keep it to 200 characters.",
    });
  });

  it.each([
    ["I am strong", "I am strong"],
    ["I’m  READY", "i'm ready"],
  ])("rejects %j as a duplicate of %j", (text, existingText) => {
    expect(saveNewText(text, [existingText])).toEqual({
      ok: false,
      reason: "You’ve already saved this one.",
    });
  });

  it("accepts the 200th affirmation", () => {
    expect(unwrapChecked(saveNewText("One more", buildTexts(199))).own).toHaveLength(200);
  });

  it("rejects the 201st affirmation", () => {
    expect(saveNewText("One more", buildTexts(200))).toEqual({
      ok: false,
      reason: "You’ve reached 200 of your own. Delete one to make room for this.",
    });
  });
});

describe("saveOwn: editing", () => {
  it("keeps the index and createdAt, even at the limit of 200", () => {
    const result = saveOwn(buildCollection(buildTexts(200)), { id: "own-7", text: "Edited" }, NOW);
    expect(unwrapChecked(result).own[7]).toEqual({
      id: "own-7",
      text: "Edited",
      createdAt: CREATED_AT,
      updatedAt: NOW,
    });
  });

  it("does not treat an affirmation as its own duplicate", () => {
    const result = saveOwn(buildCollection(["i am calm"]), { id: "own-0", text: "I am calm" }, NOW);
    expect(unwrapChecked(result).own).toMatchObject([{ text: "I am calm" }]);
  });

  it("clears the theme when the draft has none", () => {
    const draft = { id: "new", text: "I am calm" };
    const collection = unwrapChecked(saveOwn(buildCollection(), { ...draft, theme: "calm" }, NOW));
    expect(unwrapChecked(saveOwn(collection, draft, NOW)).own[0]).not.toHaveProperty("theme");
  });
});

describe("deleteOwn", () => {
  it("removes the affirmation and its favourite id", () => {
    const collection = buildCollection(["First", "Second"], ["own-1", "calm-01"]);
    expect(deleteOwn(collection, "own-1")).toEqual(buildCollection(["First"], ["calm-01"]));
  });
});

describe("toggleFavourite", () => {
  it.each([
    [["rest-01"], ["rest-01", "calm-01"]],
    [["calm-01", "rest-01"], ["rest-01"]],
  ])("changes %j to %j", (favouriteIds, expected) => {
    expect(toggleFavourite(buildCollection([], favouriteIds), "calm-01").favouriteIds).toEqual(
      expected,
    );
  });
});

describe("isLengthy", () => {
  it.each([
    [80, false],
    [81, true],
  ])("for %i characters is %s", (length, expected) => {
    expect(isLengthy("a".repeat(length))).toBe(expected);
  });
});

describe("surgeAffirmations", () => {
  const library: LibraryAffirmation[] = [
    { id: "calm", theme: "calm", text: "Calm", free: true },
    { id: "rest", theme: "rest", text: "Rest", free: true },
    { id: "surge", theme: "surge", text: "Surge", free: false },
  ];

  it("uses the surge themes without custom or favourite affirmations", () => {
    expect(surgeAffirmations(buildCollection(), library, 0)).toEqual(["Surge", "Calm"]);
  });

  it("puts custom and favourite affirmations first", () => {
    const texts = surgeAffirmations(buildCollection(["Older", "Newer"], ["rest"]), library, 0);
    expect(texts).toEqual(["Newer", "Older", "Rest", "Surge", "Calm"]);
  });

  it("varies the first text when a custom affirmation repeats a favourite", () => {
    const collection = buildCollection(["Calm"], ["calm"]);
    const firstTexts = [0, 1, 2].map((index) => surgeAffirmations(collection, library, index)[0]);
    expect(firstTexts).toEqual(["Calm", "Surge", "Calm"]);
  });

  it("shows the newest custom affirmation first or second in any surge", () => {
    const property = fc.property(fc.nat(20), fc.nat(500), (olderCount, surgeIndex) => {
      const collection = buildCollection([...buildTexts(olderCount), "Newest"]);
      expect(surgeAffirmations(collection, LIBRARY, surgeIndex).slice(0, 2)).toContain("Newest");
    });
    fc.assert(property, { seed: 1 });
  });

  it("starts consecutive surges on different texts for any collection", () => {
    const favourites = fc.subarray(
      LIBRARY.map(({ id }) => id),
      { maxLength: 3 },
    );
    const property = fc.property(
      fc.nat(15),
      favourites,
      fc.nat(500),
      (customCount, favouriteIds, surgeIndex) => {
        const collection = buildCollection(buildTexts(customCount), favouriteIds);
        const [firstText] = surgeAffirmations(collection, LIBRARY, surgeIndex);
        expect(surgeAffirmations(collection, LIBRARY, surgeIndex + 1)[0]).not.toBe(firstText);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
