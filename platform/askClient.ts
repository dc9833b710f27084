import * as v from "valibot";
import { SECOND } from "@/constants/time";
import type { AskRequest } from "@/services/question";

export type AskResult =
  | { status: "answered"; answer: string }
  | { status: "offline" | "overLimit" | "failed" };

export interface AskClient {
  /** Never rejects. `token` is a subscriber's proof of purchase. */
  ask(request: AskRequest, token: string | null): Promise<AskResult>;
}

const PATIENCE = 20 * SECOND;

const replySchema = v.object({
  answer: v.pipe(v.string(), v.trim(), v.nonEmpty()),
});

/** In a build without a server address, every question fails unsent. */
export function createAskClient(serverUrl: string | undefined): AskClient {
  return {
    async ask({ question, language }, token) {
      if (!serverUrl) return { status: "failed" };

      const giveUp = new AbortController();
      const timer = setTimeout(() => giveUp.abort(), PATIENCE);
      try {
        const response = await fetch(`${serverUrl.replace(/\/$/, "")}/ask`, {
          method: "POST",
          headers: {
            "Content-Type": "application/json",
            ...(token && { Authorization: `Bearer ${token}` }),
          },
          body: JSON.stringify({ question, language }),
          credentials: "omit",
          signal: giveUp.signal,
        });
        return await resultOf(response);
      } catch {
        return { status: giveUp.signal.aborted ? "failed" : "offline" };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

async function resultOf(response: Response): Promise<AskResult> {
  if (response.status === 429) return { status: "overLimit" };
  if (!response.ok) return { status: "failed" };

  const reply = v.safeParse(
    replySchema,
    await response.json().catch(() => null),
  );
  return reply.success
    ? { status: "answered", answer: reply.output.answer }
    : { status: "failed" };
}
