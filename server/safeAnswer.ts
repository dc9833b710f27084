import { help } from "@/data/translations/help";
import type { Answer } from "@/server/answerProvider";
import type { AskRequest } from "@/services/question";
import { isUrgent } from "@/services/urgentTopics";

/** An urgent answer opens with the way to help, whatever the model wrote. */
export function safeAnswer(
  { question, language }: AskRequest,
  { text, urgent }: Answer,
): string {
  if (!urgent && !isUrgent(question)) return text;
  const { tellAnAdult, emergencyPrompt } = help[language];
  return `${tellAnAdult}. ${emergencyPrompt}\n\n${text}`.trim();
}
