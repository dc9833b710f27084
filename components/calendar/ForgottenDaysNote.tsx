import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { useActions, useSelect } from "@/hooks/useApp";
import { useLogFeedback } from "@/hooks/useLogFeedback";
import {
  selectAccess,
  selectDateWording,
  selectHistory,
} from "@/stores/selectors";

export function ForgottenDaysNote() {
  const { t } = useTranslation(["notes", "common"]);
  const wording = useSelect(selectDateWording);
  const days = useSelect((state) => selectHistory(state).forgottenDays);
  const { mayLog } = useSelect(selectAccess);
  const { answerForgottenDays } = useActions();
  const respond = useLogFeedback();

  if (days.length === 0 || !mayLog) return null;

  return (
    <Note
      icon="calendar-question"
      title={t("forgotten.title", {
        dates: wording.dates(days, t("common:and")),
      })}
      text={t("forgotten.text")}
    >
      <View style={styles.answers}>
        <Button
          label={t("common:yes")}
          onPress={() => respond(answerForgottenDays(true))}
          style={styles.answer}
        />
        <Button
          label={t("common:no")}
          onPress={() => respond(answerForgottenDays(false))}
          style={styles.answer}
        />
      </View>
    </Note>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", gap: 8 },
  answer: { flex: 1 },
});
