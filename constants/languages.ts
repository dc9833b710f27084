export const LANGUAGES = ["en", "nb", "da"] as const;
export const LANGUAGE_SETTINGS = ["auto", ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

/** Each language is named in itself, so that she can find hers from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  nb: "Norsk",
  da: "Dansk",
};
