import * as v from "valibot";
import type { Answer, AnswerProvider } from "@/server/answerProvider";
import { instructionsFor, URGENT_MARK } from "@/server/instructions";

export type ModelSettings = { baseUrl: string; model: string; apiKey?: string };

const MOST_TOKENS = 800;
/** Far above what is asked for. It bounds what a phone has to store. */
const LONGEST_ANSWER = 3000;

const completionSchema = v.object({
  choices: v.tuple([
    v.object({
      message: v.object({ content: v.string() }),
      finish_reason: v.nullish(v.string()),
    }),
  ]),
});

/** Any model that speaks the common chat-completions HTTP protocol. */
export function createChatModel({
  baseUrl,
  model,
  apiKey,
}: ModelSettings): AnswerProvider {
  return {
    async answer({ question, language }, signal) {
      const response = await fetch(
        `${baseUrl.replace(/\/$/, "")}/chat/completions`,
        {
          method: "POST",
          headers: {
            "Content-Type": "application/json",
            ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
          },
          body: JSON.stringify({
            model,
            max_tokens: MOST_TOKENS,
            messages: [
              { role: "system", content: instructionsFor(language) },
              { role: "user", content: question },
            ],
          }),
          redirect: "error",
          signal,
        },
      );
      const body = await response.text();
      if (!response.ok)
        throw new Error(`The model answered ${response.status}.`);
      return readAnswer(body);
    },
  };
}

/** Half an answer about her health is worse than none, but the mark still counts. */
function readAnswer(body: string): Answer {
  const [{ message, finish_reason }] = v.parse(
    completionSchema,
    JSON.parse(body),
  ).choices;
  const unmarked = message.content.replace(URGENT_MARK, "");
  const urgent = unmarked !== message.content;

  const isWhole =
    finish_reason !== "length" && finish_reason !== "content_filter";
  const text =
    isWhole && unmarked.length <= LONGEST_ANSWER ? unmarked.trim() : "";
  if (!text && !urgent) throw new Error("The model gave no usable answer.");
  return { text, urgent };
}
