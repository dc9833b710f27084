import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bubble } from "@/components/ask/Bubble";
import { Bunny } from "@/components/bunny/Bunny";
import { HelpCard } from "@/components/help/HelpCard";
import { Button } from "@/components/ui/Button";
import { QuietText } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import type { AskMessage } from "@/services/chat";
import { needsHelpCard } from "@/services/urgentAnswer";
import { selectAccess } from "@/stores/selectors";

type Props = {
  question: AskMessage;
  answer: AskMessage | undefined;
  onRetry: () => void;
  /** Told how far down the chat the reply begins. */
  onReplyAt?: (y: number) => void;
};

/** Her question, the help card if it is urgent, and the answer or why there is none. */
export function Exchange({
  question: { text, status },
  answer,
  onRetry,
  onReplyAt,
}: Props) {
  const { mayAsk } = useSelect(selectAccess);
  const urgent = useMemo(
    () => needsHelpCard(text, answer?.text),
    [text, answer],
  );

  return (
    <>
      <Bubble from="user" text={text} />
      <View
        style={styles.reply}
        onLayout={({ nativeEvent }) => onReplyAt?.(nativeEvent.layout.y)}
      >
        {urgent && <HelpCard />}
        {(mayAsk || !urgent) && <Progress status={status} onRetry={onRetry} />}
        {answer && <Bubble from="bot" text={answer.text} />}
      </View>
    </>
  );
}

function Progress({
  status,
  onRetry,
}: {
  status: AskMessage["status"];
  onRetry: () => void;
}) {
  const { t } = useTranslation(["ask", "common"]);

  switch (status) {
    case "sent":
      return null;
    case "sending":
      return (
        <View style={styles.row}>
          <Bunny width={32} />
          <QuietText>{t("sending")}</QuietText>
        </View>
      );
    case "queued":
      return (
        <Button
          icon="cloud-off-outline"
          label={t("queued")}
          onPress={onRetry}
        />
      );
    case "failed":
      return (
        <View style={[styles.row, styles.failed]}>
          <QuietText>{t("failed")}</QuietText>
          <Button
            look="link"
            icon="refresh"
            label={t("common:tryAgain")}
            onPress={onRetry}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  reply: { gap: 12 },
  row: { flexDirection: "row", alignItems: "center", columnGap: 8 },
  failed: { flexWrap: "wrap", justifyContent: "flex-end" },
});
