import { checkPhoneNumber, dialString } from "@/lib/rules/phoneNumber";

describe("dialString", () => {
  it.each([
    ["111", "111"],
    ["020 7946 0123", "02079460123"],
    ["(020) 7946-0123", "02079460123"],
    ["020\u00a07946–0123", "02079460123"],
    ["+44 (0)20 7946 0123", "+442079460123"],
    ["0044 (0) 20 7946 0123", "00442079460123"],
    ["(+44) 20 7946 0123", "+442079460123"],
    ["(0)20 7946 0123", "02079460123"],
    ["202.555.0123", "2025550123"],
    ["030/23125 123", "03023125123"],
    ["+49 30 / 23125 123", "+493023125123"],
    ["\u202a+44 20 7946 0123\u202c", "+442079460123"],
    ["＋４４ ２０ ７９４６ ０１２３", "+442079460123"],
    ["٠٢٠٧٩٤٦٠١٢٣", "02079460123"],
    ["۰۲۰۷۹۴۶۰۱۲۳", "02079460123"],
    ["020 7946 0123 ext. 45", "02079460123,45"],
    ["020 7946 0123 x45", "02079460123,45"],
    ["020 7946 0123,45", "02079460123,45"],
    ["020 7946 0123, Extension 45", "02079460123,45"],
    ["020 7946 0123 (ext 45)", "02079460123,45"],
  ])("converts %j to %j", (input, expected) => {
    expect(dialString(input)).toBe(expected);
  });

  it.each([
    "",
    "12",
    "labour ward",
    "020 7946 O123",
    "020+79460123",
    "111 / 999",
    "020 7946 0123/0124",
    "020 7946 0123 or 020 7946 0124",
    "020 7946 0123 020 7946 0124",
  ])("rejects %j", (input) => {
    expect(dialString(input)).toBeUndefined();
  });
});

describe("checkPhoneNumber", () => {
  it("keeps the typed format, trimmed", () => {
    expect(checkPhoneNumber(" (020) 7946-0123 ")).toEqual({ ok: true, value: "(020) 7946-0123" });
  });

  it("accepts blank input as no number", () => {
    expect(checkPhoneNumber(" \u200b")).toEqual({ ok: true, value: undefined });
  });

  it("explains a rejection", () => {
    expect(checkPhoneNumber("labour ward")).toEqual({
      ok: false,
      reason: "That can’t be dialled yet. Type one number, in digits. Spaces and + are fine.",
    });
  });
});
