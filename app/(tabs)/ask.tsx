import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ask/Banner";
import { ClearChatButton } from "@/components/ask/ClearChatButton";
import { Conversation } from "@/components/ask/Conversation";
import { QuestionBox } from "@/components/ask/QuestionBox";
import { TabScreen } from "@/components/ui/TabScreen";
import { useActions } from "@/hooks/useApp";
import { useAskFeedback } from "@/hooks/useAskFeedback";
import { useChatScroll } from "@/hooks/useChatScroll";

export default function AskTab() {
  const { t } = useTranslation();
  const { sendDraft, sendQuestion } = useActions();
  const { problem, clearProblem, track } = useAskFeedback();
  const { scrollProps, holdAt } = useChatScroll();

  return (
    <TabScreen
      title={t("tabs.ask")}
      action={<ClearChatButton />}
      scrollProps={scrollProps}
      footer={
        <QuestionBox
          problem={problem}
          onFocus={() => holdAt("end")}
          onEdit={clearProblem}
          onSend={() => track(sendDraft())}
        />
      }
    >
      <Conversation
        onRetry={(question) => track(sendQuestion(question))}
        onLatestReplyAt={holdAt}
      />
      <Banner />
    </TabScreen>
  );
}
