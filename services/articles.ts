import type { Language } from "@/constants/languages";
import { ARTICLE_IDS, type ArticleId } from "@/data/articles/article";
import { da } from "@/data/articles/da";
import { en } from "@/data/articles/en";
import { nb } from "@/data/articles/nb";

export type Article = {
  id: ArticleId;
  locale: Language;
  title: string;
  minutes: number;
  body: string;
  order: number;
};

export type Block = { kind: "heading" | "bullet" | "paragraph"; text: string };

/** An unhurried pace for a young reader. */
const WORDS_A_MINUTE = 120;

export function articlesIn(locale: Language): Article[] {
  const texts = { en, nb, da }[locale];
  return ARTICLE_IDS.map((id, order) => {
    const { title, body } = texts[id];
    const minutes = Math.round(
      body.trim().split(/\s+/).length / WORDS_A_MINUTE,
    );
    return { id, locale, title, minutes, body, order };
  });
}

export function blocksOf(body: string): Block[] {
  return body.split("\n").filter(Boolean).map(blockOf);
}

function blockOf(line: string): Block {
  if (line.startsWith("## ")) return { kind: "heading", text: line.slice(3) };
  if (line.startsWith("- ")) return { kind: "bullet", text: line.slice(2) };
  return { kind: "paragraph", text: line };
}
