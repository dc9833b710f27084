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
  const exchanges = exchangesIn(useSelect((state) => state.chat));
  const latest = exchanges.at(-1);

  // One announcement for each change, as a second would cut the first short.
  function spokenReply({ text, status }: AskMessage) {
    if (isUrgent(text)) return t("help:tellAnAdult");
    return status === "sent" ? undefined : t(status);
  }
  useAnnounceChange(
    latest && (latest.answer?.text ?? spokenReply(latest.question)),
    latest?.question.id,
  );

  if (!latest)
    return <BunnyGreeting title={t("empty.title")} text={t("empty.text")} />;

  return exchanges.map(({ question, answer }) => (
    <Exchange
      key={question.id}
      question={question}
      answer={answer}
      onRetry={() => onRetry(question)}
      onReplyAt={question === latest.question ? onLatestReplyAt : undefined}
    />
  ));
}
