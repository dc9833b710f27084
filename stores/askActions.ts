import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import type { AskClient } from "@/platform/askClient";
import {
  type AskMessage,
  questionUnderWay,
  withAnswer,
  withQuestion,
  withStatus,
} from "@/services/chat";
import { questionSchema } from "@/services/question";
import { isUrgent } from "@/services/urgentTopics";
import { selectAccess, selectLanguage } from "@/stores/selectors";
import { type Store, stateNow } from "@/stores/state";

/** Why a question got no further. Null when the chat itself tells the rest. */
export type AskObstacle =
  "blank" | "tooLong" | "busy" | "needsSubscription" | "overLimit" | null;

export function createAskActions(store: Store, askClient: AskClient) {
  function obstacleNow(): AskObstacle {
    const state = stateNow(store);
    if (questionUnderWay(state.chat)) return "busy";
    return selectAccess(state).mayAsk ? null : "needsSubscription";
  }

  function mark({ id }: AskMessage, status: AskMessage["status"]) {
    store.setState(({ chat }) => ({ chat: withStatus(chat, id, status) }));
  }

  async function send(question: AskMessage): Promise<AskObstacle> {
    const obstacle = obstacleNow();
    if (obstacle) return obstacle;

    const state = store.getState();
    const isSubscriber = selectAccess(state).plan === "subscribed";
    mark(question, "sending");
    const result = await askClient.ask(
      { question: question.text, language: selectLanguage(state) },
      isSubscriber ? state.entitlement.token : null,
    );

    const { chat, entitlement } = store.getState();
    const wasCleared = !chat.some(({ id }) => id === question.id);
    if (wasCleared) return null;

    if (result.status !== "answered") {
      mark(question, result.status === "offline" ? "queued" : "failed");
      return result.status === "overLimit" ? "overLimit" : null;
    }

    store.setState({
      chat: withAnswer(
        chat,
        question.id,
        newMessage("bot", result.answer, "sent"),
      ),
    });
    if (!isSubscriber && !isUrgent(question.text)) {
      const freeQuestionsUsed = entitlement.freeQuestionsUsed + 1;
      store.setState({ entitlement: { ...entitlement, freeQuestionsUsed } });
    }
    return null;
  }

  /** An urgent question has its help card, and never leads to the Paywall. */
  async function sendQuestion(question: AskMessage): Promise<AskObstacle> {
    const obstacle = await send(question);
    return isUrgent(question.text) ? null : obstacle;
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
      const obstacle = obstacleNow();
      if (obstacle && !isUrgent(parsed.output)) return obstacle;

      // It counts as failed, and so can be retried, until it is on its way.
      const question = newMessage("user", parsed.output, "failed");
      store.setState(({ chat }) => ({
        chat: withQuestion(chat, question),
        draft: "",
      }));
      return sendQuestion(question);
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
