import type { AskRequest } from "@/services/question";

export type Answer = { text: string; urgent: boolean };

/** A language model. It rejects when it has no usable answer. */
export interface AnswerProvider {
  answer(request: AskRequest, signal: AbortSignal): Promise<Answer>;
}
