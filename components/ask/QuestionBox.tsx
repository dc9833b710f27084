import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HelpLink } from "@/components/help/HelpLink";
import { IconButton } from "@/components/ui/IconButton";
import { Message } from "@/components/ui/Message";
import { QuietText } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useActions, useSelect } from "@/hooks/useApp";
import type { AskProblem } from "@/hooks/useAskFeedback";
import { LONGEST_QUESTION } from "@/services/question";

type Props = {
  problem: AskProblem;
  onFocus: () => void;
  onEdit: () => void;
  onSend: () => void;
};

export function QuestionBox({ problem, onFocus, onEdit, onSend }: Props) {
  const { t } = useTranslation("ask");
  const draft = useSelect((state) => state.draft);
  const { setDraft } = useActions();

  function edit(text: string) {
    setDraft(text);
    onEdit();
  }

  return (
    <>
      {problem && (
        <Message text={t(`problem.${problem}`, { most: LONGEST_QUESTION })} />
      )}
      <View style={styles.row}>
        <TextField
          multiline
          label={t("label")}
          placeholder={t("placeholder")}
          maxLength={LONGEST_QUESTION}
          value={draft}
          onFocus={onFocus}
          onChangeText={edit}
          style={styles.field}
        />
        <IconButton
          look="filled"
          icon="arrow-up"
          label={t("send")}
          onPress={onSend}
        />
      </View>
      <View style={[styles.row, styles.under]}>
        <HelpLink />
        <QuietText
          variant="bodySmall"
          aria-label={t("length", {
            used: draft.length,
            most: LONGEST_QUESTION,
          })}
        >
          {`${draft.length}/${LONGEST_QUESTION}`}
        </QuietText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: 8 },
  field: { flex: 1, maxHeight: 112 },
  under: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginVertical: -8,
    paddingHorizontal: 4,
  },
});
