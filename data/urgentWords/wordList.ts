/**
 * Phrases with commas between them. A phrase matches whole words, and a `*`
 * stands for any start or ending of a word, or alone for any one word. A `~`
 * stands for up to three words.
 */
export type Phrases = string;

/** A sign of danger. The question must hold a phrase from each of its parts. */
export type Sign = readonly Phrases[];

export type WordList = {
  /** How children type a word or two, and what the lists call it. */
  spellings: Record<string, string>;
  /** Dropped first, so that they cannot split a phrase. */
  fillers: Phrases;
  /** Everyday sayings that hold an alarming phrase. They match nothing. */
  harmless: Phrases;
  selfHarm: readonly Sign[];
  abuse: readonly Sign[];
  medical: readonly Sign[];
};
