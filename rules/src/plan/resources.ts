export const RESOURCE_CATEGORIES = ['memorial', 'care'] as const;

export type ResourceCategory = (typeof RESOURCE_CATEGORIES)[number];

export type Resource = {
  id: string;
  category: ResourceCategory;
  title: string;
  summary: string;
  /** Paragraphs, `## headings`, `- points`, `> asides` and `**bold**`, as Markdown writes them. */
  body: string;
  /** The `id` of the article to suggest after this one. */
  relatedId: string | null;
  order: number;
};

export type ArticleBlock =
  { type: 'heading' | 'paragraph' | 'aside'; text: string } | { type: 'list'; points: string[] };

/** The articles that screens link to. */
export const ARTICLE_IDS = {
  whenToCall: '5a0c1d52-7b0e-4c55-9a41-0c6f1e2a7101',
  heartDisease: '9d3b6e17-42c8-4f0a-8b6d-5e1a7c940f25',
  dailyScore: 'c48f2a90-1d67-4b3e-a5c2-83e9f0d16b74',
  yourself: 'a3f70c2b-19e8-46d4-b5a1-4d8e2c96b07e',
  diesAtHome: 'f18b5e40-a6c7-4d93-82ef-9c04b7d1a356',
  firstFewDays: '2e71b9c4-86af-4d12-b07e-6a3d5c8f4e19',
  writingATribute: '7f95d3a8-0c24-4e6b-91fd-b2c7e4a05d83',
} as const;

// Slower than the usual figure, since these are read by tired people.
const WORDS_A_MINUTE = 160;

export function countWords(body: string): number {
  return body.split(/\s+/).filter((word) => /\w/.test(word)).length;
}

export function readingMinutes(body: string): number {
  return Math.ceil(countWords(body) / WORDS_A_MINUTE);
}

const unwrap = (lines: string): string => lines.replace(/\s+/g, ' ').trim();

function toBlock(lines: string): ArticleBlock {
  if (lines.startsWith('## ')) return { type: 'heading', text: unwrap(lines.slice(3)) };
  if (lines.startsWith('> ')) return { type: 'aside', text: unwrap(lines.replace(/^>/gm, '')) };
  if (lines.startsWith('- ')) {
    return { type: 'list', points: lines.split(/^- /m).slice(1).map(unwrap) };
  }
  return { type: 'paragraph', text: unwrap(lines) };
}

export function blocksOf(body: string): ArticleBlock[] {
  return body
    .trim()
    .split(/\n{2,}/)
    .map(toBlock);
}
