export type Article = {
  id: string;
  title: string;
  /** Blocks parted by a blank line: `## ` a heading, `- ` list items, `> ` a quote, or a paragraph. */
  body: string;
  publishers: readonly string[];
  free: boolean;
};

export type ArticleBlock =
  { kind: "heading" | "paragraph" | "quote"; text: string } | { kind: "list"; items: string[] };

const WORDS_A_MINUTE = 200;

function unwrap(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

function readBlock(block: string): ArticleBlock {
  if (block.startsWith("## ")) return { kind: "heading", text: unwrap(block.slice(3)) };
  if (block.startsWith("> ")) return { kind: "quote", text: unwrap(block.slice(2)) };
  if (block.startsWith("- ")) {
    return { kind: "list", items: block.slice(2).split("\n- ").map(unwrap) };
  }
  return { kind: "paragraph", text: unwrap(block) };
}

export function articleBlocks(body: string): ArticleBlock[] {
  return body
    .trim()
    .split(/\n{2,}/)
    .map(readBlock);
}

export function wordCount(body: string): number {
  return body.split(/\s+/).filter((word) => /\w/.test(word)).length;
}

function getReadMinutes(body: string): number {
  return Math.ceil(wordCount(body) / WORDS_A_MINUTE);
}

export function readingTimeText({ body }: Article): string {
  return `${getReadMinutes(body)} min read`;
}
