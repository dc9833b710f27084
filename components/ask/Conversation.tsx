import { useTranslation } from "react-i18next";
import { Exchange } from "@/components/ask/Exchange";
import { BunnyGreeting } from "@/components/bunny/BunnyGreeting";
import { useAnnounceChange } from "@/hooks/useAnnounceChange";
import { useSelect } from "@/hooks/useApp";
import { type AskMessage, exchangesIn } from "@/services/chat";
import { isUrgent } from "@/services/urgentTopics";

type Props = {
  onRetry: (question: AskMessage) => void;
  onLatestReplyAt: (y: number) => void;
};

export function Conversation({ onRetry, onLatestReplyAt }: Props) {
  const { t } = useTranslation(["ask", "help"]);
  const chat = useSelect((state) => state.chat);
  const latest = chat.at(-1);

  useAnnounceChange(latest?.role === "bot" ? latest.text : undefined);
  useAnnounceChange(
    latest?.role === "user" && isUrgent(latest.text)
      ? t("help:tellAnAdult")
      : undefined,
  );

  if (!latest)
    return <BunnyGreeting title={t("empty.title")} text={t("empty.text")} />;

  return exchangesIn(chat).map(({ question, answer }, index, all) => (
    <Exchange
      key={question.id}
      question={question}
      answer={answer}
      onRetry={() => onRetry(question)}
      onReplyAt={index === all.length - 1 ? onLatestReplyAt : undefined}
    />
  ));
}
