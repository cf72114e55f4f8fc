import { ARTICLES } from "@/constants/content/articles";
import { WHEN_TO_CALL } from "@/constants/content/articles/when-to-call";
import { articleBlocks, wordCount } from "@/lib/rules/articles";

describe("the articles", () => {
  it("are twelve, each with its own id", () => {
    expect(ARTICLES).toHaveLength(12);
    expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(12);
  });

  it("are locked, except those on the breath and on when to call", () => {
    const freeIds = ARTICLES.filter(({ free }) => free).map(({ id }) => id);
    expect(freeIds).toEqual(["why-the-breath-matters", "when-to-call"]);
  });
});

describe.each(ARTICLES)("$title", ({ title, body, publishers }) => {
  const blocks = articleBlocks(body);
  const passages = blocks.flatMap((block) => (block.kind === "list" ? block.items : block.text));
  const copy = [title, ...passages, ...publishers].join("\n");

  it("is 350 to 600 words long", () => {
    expect(wordCount(body)).toBeGreaterThanOrEqual(350);
    expect(wordCount(body)).toBeLessThanOrEqual(600);
  });

  it("has headings, a list and at most one quote", () => {
    const kinds = blocks.map(({ kind }) => kind);
    expect(kinds).toEqual(expect.arrayContaining(["heading", "list"]));
    expect(kinds.filter((kind) => kind === "quote").length).toBeLessThanOrEqual(1);
  });

  it("leaves no markup in the text that is shown", () => {
    expect(copy).not.toMatch(/[#*_<>[\]]| - /);
  });

  it("names each of its publishers once, without an address", () => {
    expect(publishers.length).toBeGreaterThan(0);
    expect(new Set(publishers).size).toBe(publishers.length);
    expect(publishers.join(" ")).not.toMatch(/https?:|www\./);
  });

  it("uses no exclamation marks, em dashes or straight quotes", () => {
    expect(copy).not.toMatch(/[!—'"]/);
  });

  it("never suggests lying on the back", () => {
    expect(copy).not.toMatch(/lie (down |flat )?on your back/i);
  });
});

describe("the guidance on when to call", () => {
  it("puts the emergency signs under the first heading", () => {
    const firstHeading = articleBlocks(WHEN_TO_CALL.body).find(({ kind }) => kind === "heading");
    expect(firstHeading).toMatchObject({ text: expect.stringContaining("999") });
  });

  it("says contraction, never surge", () => {
    expect(WHEN_TO_CALL.body).toMatch(/contraction/);
    expect(WHEN_TO_CALL.body).not.toMatch(/surge/i);
  });

  it("says that its list is not complete", () => {
    expect(WHEN_TO_CALL.body).toMatch(/not\s+complete/);
  });
});
