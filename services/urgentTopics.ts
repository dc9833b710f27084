import memoizeOne from "memoize-one";
import { da } from "@/data/urgentWords/da";
import { en } from "@/data/urgentWords/en";
import { nb } from "@/data/urgentWords/nb";
import type { Phrases } from "@/data/urgentWords/wordList";

const LISTS = [en, nb, da];

const SPELLINGS = LISTS.flatMap((list) =>
  Object.entries(list.spellings).map(([typed, meant]) => ({
    typed: anyOf([simplify(typed)], "g"),
    meant: ` ${simplify(meant)}`,
  })),
);
const FILLERS = anyOf(
  LISTS.flatMap((list) => list.fillers.split(",").map(simplify)),
  "g",
);
const HARMLESS = anyOf(
  LISTS.flatMap((list) => phrasesIn(list.harmless)),
  "g",
);

/** Built at the first question, so that launch does not pay for it. */
const signs = memoizeOne(() =>
  LISTS.flatMap((list) => [
    ...list.selfHarm,
    ...list.abuse,
    ...list.medical,
  ]).map((sign) => sign.map((part) => anyOf(phrasesIn(part)))),
);

/**
 * Whether a question tells of self-harm, abuse or a medical emergency, in any
 * of the app's languages. A word list: it can miss, and errs towards yes.
 */
export function isUrgent(question: string): boolean {
  // In a question, `*` and `~` are decoration rather than wildcards.
  const plain = standardise(question.replace(/[*~]/g, ""));
  // The dash keeps the words around a harmless saying from joining up.
  const words = ` ${plain} `.replace(HARMLESS, " -");
  return signs().some((sign) => sign.every((part) => part.test(words)));
}

/** Matches any one of the phrases, in text that has a space around each word. */
function anyOf(phrases: string[], flags?: string): RegExp {
  const choices = phrases
    .join("|")
    .replaceAll("*", "[a-z]*")
    .replaceAll(" ~", "(?: [a-z0-9]+){0,3}");
  return new RegExp(` (?:${choices})(?= )`, flags);
}

function phrasesIn(phrases: Phrases): string[] {
  return phrases.split(",").map(standardise);
}

/** Questions and phrases both pass through here, so they meet in one spelling. */
function standardise(text: string): string {
  let words = ` ${simplify(text)} `;
  for (const { typed, meant } of SPELLINGS) words = words.replace(typed, meant);
  return words.replace(FILLERS, "").trim();
}

/** Lower-case a to z, without apostrophes, punctuation or doubled letters. */
function simplify(text: string): string {
  return text
    .toLowerCase()
    .replace(/['‘’ʼ`´]/g, "")
    .replace(/[æä]/g, "ae")
    .replace(/[øö]/g, "oe")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^a-z0-9*~]+/g, " ")
    .replace(/([a-z])\1+/g, "$1")
    .trim();
}
