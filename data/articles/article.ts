/** In the order that Learn lists them. */
export const ARTICLE_IDS = [
  "first-period",
  "cramps",
  "products",
  "pms",
  "normal",
] as const;

export type ArticleId = (typeof ARTICLE_IDS)[number];

/** In a body, each line is a `## ` heading, a `- ` bullet or a paragraph. */
export type ArticleTexts = Record<ArticleId, { title: string; body: string }>;
