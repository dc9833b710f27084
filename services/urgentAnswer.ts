import { LANGUAGES, type Language } from "@/constants/languages";
import { help } from "@/data/translations/help";
import { isUrgent } from "@/services/urgentTopics";

/** Opens an answer with the way to help, whatever the model wrote. */
export function withWayToHelp(text: string, language: Language): string {
  const { tellAnAdult, emergencyPrompt } = help[language];
  return `${tellAnAdult}. ${emergencyPrompt}\n\n${text}`.trim();
}

/** The answer's opening tells the phone of danger that only the model noticed. */
export function needsHelpCard(question: string, answer = ""): boolean {
  return (
    isUrgent(question) ||
    LANGUAGES.some((language) => answer.startsWith(withWayToHelp("", language)))
  );
}
