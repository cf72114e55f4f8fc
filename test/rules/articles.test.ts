import { articleBlocks, readingTimeText, wordCount } from "@/lib/rules/articles";

describe("articleBlocks", () => {
  it("parses each kind of block and joins wrapped lines", () => {
    const body = "\n## Rest\n\nLie on\nyour side.\n\n\n- Sip\n  water\n- Doze\n\n> Breathe out.\n";
    expect(articleBlocks(body)).toEqual([
      { kind: "heading", text: "Rest" },
      { kind: "paragraph", text: "Lie on your side." },
      { kind: "list", items: ["Sip water", "Doze"] },
      { kind: "quote", text: "Breathe out." },
    ]);
  });
});

describe("wordCount", () => {
  it("excludes block markers", () => {
    expect(wordCount("## Rest\n\n- Sip water\n\n> Breathe out.")).toBe(5);
  });
});

describe("readingTimeText", () => {
  it.each([
    [400, "2 min read"],
    [401, "3 min read"],
  ])("maps %i words to %j", (count, expected) => {
    const article = {
      id: "rest",
      title: "Rest",
      body: "word ".repeat(count),
      publishers: [],
      free: true,
    };
    expect(readingTimeText(article)).toBe(expected);
  });
});
