import { Mutex } from "async-mutex";
import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import type { AskClient } from "@/platform/askClient";
import {
  type AskMessage,
  withAnswer,
  withQuestion,
  withStatus,
} from "@/services/chat";
import { questionSchema } from "@/services/question";
import { needsHelpCard } from "@/services/urgentAnswer";
import { isUrgent } from "@/services/urgentTopics";
import { selectAccess, selectLanguage } from "@/stores/selectors";
import { type Store, stateNow } from "@/stores/state";

/** Why a question got no further. Null when the chat itself tells the rest. */
export type AskObstacle =
  "blank" | "tooLong" | "busy" | "needsSubscription" | "overLimit" | null;

export function createAskActions(store: Store, askClient: AskClient) {
  const oneAtATime = new Mutex();

  function obstacleNow(): AskObstacle {
    if (oneAtATime.isLocked()) return "busy";
    return selectAccess(stateNow(store)).mayAsk ? null : "needsSubscription";
  }

  function isInChat({ id }: AskMessage) {
    return store.getState().chat.some((message) => message.id === id);
  }

  function mark({ id }: AskMessage, status: AskMessage["status"]) {
    store.setState(({ chat }) => ({ chat: withStatus(chat, id, status) }));
  }

  async function deliver(question: AskMessage): Promise<AskObstacle> {
    if (!isInChat(question)) return null;
    const state = stateNow(store);
    const { plan, mayAsk } = selectAccess(state);
    if (!mayAsk) {
      mark(question, "failed");
      return "needsSubscription";
    }

    const result = await askClient.ask(
      { question: question.text, language: selectLanguage(state) },
      plan === "subscribed" ? state.entitlement.token : null,
    );
    if (!isInChat(question)) return null;
    if (result.status !== "answered") {
      mark(question, result.status === "offline" ? "queued" : "failed");
      return result.status === "overLimit" ? "overLimit" : null;
    }

    const { chat, entitlement } = store.getState();
    const answer = newMessage("bot", result.answer, "sent");
    store.setState({ chat: withAnswer(chat, question.id, answer) });
    if (plan === "trial" && !needsHelpCard(question.text, answer.text)) {
      const freeQuestionsUsed = entitlement.freeQuestionsUsed + 1;
      store.setState({ entitlement: { ...entitlement, freeQuestionsUsed } });
    }
    return null;
  }

  /** An urgent question waits its turn, and never leads to the Paywall. */
  async function sendQuestion(question: AskMessage): Promise<AskObstacle> {
    const urgent = isUrgent(question.text);
    const obstacle = obstacleNow();
    if (obstacle && !urgent) return obstacle;

    if (isInChat(question)) {
      mark(question, "sending");
    } else {
      store.setState(({ chat }) => ({
        chat: withQuestion(chat, question),
        draft: "",
      }));
    }
    const outcome = await oneAtATime.runExclusive(() => deliver(question));
    return urgent ? null : outcome;
  }

  return {
    setDraft: (draft: string) => store.setState({ draft }),

    /** A draft that cannot go stays in the box, unless it is urgent. */
    async sendDraft(): Promise<AskObstacle> {
      const parsed = v.safeParse(questionSchema, store.getState().draft);
      if (!parsed.success) {
        return parsed.issues[0].message === "question_too_long"
          ? "tooLong"
          : "blank";
      }
      return sendQuestion(newMessage("user", parsed.output, "sending"));
    },

    sendQuestion,

    clearChat: () => store.setState({ chat: [] }),
  };
}

function newMessage(
  role: AskMessage["role"],
  text: string,
  status: AskMessage["status"],
): AskMessage {
  return { id: randomUUID(), role, text, status, createdAt: Date.now() };
}
