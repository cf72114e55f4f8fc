import { characterCount, checkName, checkNote, comparable } from "@/lib/rules/text";

describe("characterCount", () => {
  it.each([
    ["  hi ", 2],
    ["e\u0301", 1],
    ["🌊", 1],
    ["👩\u200d🍼", 3],
  ])("counts %j as %i code point(s)", (text, expected) => {
    expect(characterCount(text)).toBe(expected);
  });
});

describe("comparable", () => {
  it.each([
    ["I’m  READY", "i'm ready"],
    ["“Soft”\njaw", '"soft" jaw'],
    ["ca\u200blm", "calm"],
    ["be\u0301be\u0301", "BÉBÉ"],
    ["GROSS UND STARK", "groß und stark"],
    ["HAZIRIM", "hazırım"],
  ])("matches %j with %j", (first, second) => {
    expect(comparable(first)).toBe(comparable(second));
  });

  it("distinguishes accents", () => {
    expect(comparable("bébé")).not.toBe(comparable("bebe"));
  });
});

describe("checkNote", () => {
  it("trims the text and keeps its line breaks", () => {
    expect(checkNote(" Bath\nthen toast ")).toEqual({ ok: true, value: "Bath\nthen toast" });
  });

  it.each(["", " \n", "\u200b"])("treats %j as no note", (text) => {
    expect(checkNote(text)).toEqual({ ok: true, value: undefined });
  });

  it("accepts 1,000 code points", () => {
    expect(checkNote("🌊".repeat(1000)).ok).toBe(true);
  });

  it("rejects 1,001 code points", () => {
    expect(checkNote("a".repeat(1001))).toEqual({
      ok: false,
      reason: "A note can hold 1,000 characters. This one is 1 too long to save.",
    });
  });
});

describe("checkName", () => {
  it.each([
    [" Mary\n Jane ", "Mary Jane"],
    ["مريم", "مريم"],
    ["a".repeat(40), "a".repeat(40)],
    ["  ", undefined],
  ])("accepts %j as %j", (input, value) => {
    expect(checkName(input)).toEqual({ ok: true, value });
  });

  it("rejects 41 characters", () => {
    expect(checkName("a".repeat(41))).toEqual({
      ok: false,
      reason: "A name can hold 40 characters. This one is 1 too long to save.",
    });
  });
});
