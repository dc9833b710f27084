import { createInstance, type i18n } from "i18next";
import type { Language } from "@/constants/languages";
import { stringsIn } from "@/data/translations";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: ReturnType<typeof stringsIn>;
  }
}

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { [language]: stringsIn(language) },
    defaultNS: "common",
    initAsync: false,
    // Nothing is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** One for each language, so that no second copy of her choice can drift. */
export const translators: Record<Language, i18n> = {
  en: createTranslator("en"),
  nb: createTranslator("nb"),
  da: createTranslator("da"),
};
