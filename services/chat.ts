export const MESSAGE_STATUSES = [
  "queued",
  "sending",
  "sent",
  "failed",
] as const;

export type AskMessage = {
  id: string;
  role: "user" | "bot";
  text: string;
  status: (typeof MESSAGE_STATUSES)[number];
  createdAt: number;
};

/** Keeps the chat well under the 2 MB that Android can read from one key. */
export const KEPT_MESSAGES = 200;

export function withQuestion(
  chat: readonly AskMessage[],
  question: AskMessage,
): AskMessage[] {
  return [...chat, question].slice(-KEPT_MESSAGES);
}

export function withStatus(
  chat: readonly AskMessage[],
  id: string,
  status: AskMessage["status"],
): AskMessage[] {
  return chat.map((message) =>
    message.id === id ? { ...message, status } : message,
  );
}

/** The answer goes right under its question, however long that has waited. */
export function withAnswer(
  chat: readonly AskMessage[],
  questionId: string,
  answer: AskMessage,
): AskMessage[] {
  return withStatus(chat, questionId, "sent")
    .flatMap((message) =>
      message.id === questionId ? [message, answer] : message,
    )
    .slice(-KEPT_MESSAGES);
}

/** A question that was under way when the app closed can be tried again. */
export function afterRestart(chat: AskMessage[]): AskMessage[] {
  return chat.map((message) =>
    message.status === "sending" ? { ...message, status: "failed" } : message,
  );
}

/** Each question, with its answer if it has one. */
export function exchangesIn(chat: readonly AskMessage[]) {
  return chat.flatMap((question, index) => {
    if (question.role !== "user") return [];
    const next = chat[index + 1];
    return { question, answer: next?.role === "bot" ? next : undefined };
  });
}
