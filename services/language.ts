import type { Language, LanguageSetting } from "@/constants/languages";

export type PhoneLocale = {
  languageTag: string;
  languageCode: string | null;
  regionCode: string | null;
  /** 0 is Sunday. */
  weekStart: number;
};

export const MONDAY = 1;

export function chooseLanguage(
  setting: LanguageSetting,
  phoneLanguage: string | null,
): Language {
  if (setting !== "auto") return setting;
  switch (phoneLanguage) {
    case "nb":
    case "nn":
    case "no":
      return "nb";
    case "da":
      return "da";
    default:
      return "en";
  }
}

export function chooseWeekStart(
  language: Language,
  phone: PhoneLocale,
): number {
  return language === "en" ? phone.weekStart : MONDAY;
}
