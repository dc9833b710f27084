import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ChipChoice } from "@/components/ui/ChipChoice";
import { Message } from "@/components/ui/Message";
import { QuietText, Text } from "@/components/ui/Text";
import { TOUCH_TARGET } from "@/constants/theme";
import { useActions, useSelect } from "@/hooks/useApp";
import { REMINDER_LEADS } from "@/services/settings";
import { selectDateWording, selectReminderPlan } from "@/stores/selectors";
import { dayAt } from "@/utils/days";

export function ReminderCard() {
  const { t } = useTranslation(["reminder", "common"]);
  const { remindersOn, reminderDaysBefore } = useSelect(
    (state) => state.settings,
  );
  const { setRemindersOn, setReminderLead } = useActions();

  return (
    <Card title={t("title")}>
      <View style={styles.toggle}>
        <View style={styles.words}>
          <Text variant="bodyLarge">{t("toggle")}</Text>
          <QuietText>
            {t("preview", { body: t("notification.body") })}
          </QuietText>
        </View>
        <Switch
          accessibilityLabel={t("toggle")}
          value={remindersOn}
          onValueChange={setRemindersOn}
        />
      </View>
      {remindersOn && (
        <>
          <Text variant="titleSmall">{t("lead")}</Text>
          <ChipChoice
            label={t("lead")}
            options={REMINDER_LEADS}
            chosen={reminderDaysBefore}
            nameOf={(count) => t("common:days", { count })}
            onChoose={setReminderLead}
          />
        </>
      )}
      <ReminderStatus />
    </Card>
  );
}

/** When the next reminder comes, or why none does. */
function ReminderStatus() {
  const { t } = useTranslation("reminder");
  const { date } = useSelect(selectDateWording);
  const problem = useSelect((state) => state.reminderProblem);
  const plan = useSelect(selectReminderPlan);

  if (problem) {
    return (
      <>
        <Message text={t(problem)} />
        {problem === "denied" && (
          <Button
            label={t("openSettings")}
            onPress={() => Linking.openSettings()}
          />
        )}
      </>
    );
  }
  if (plan.kind === "off") return null;
  return (
    <QuietText>
      {plan.kind === "due"
        ? t("due", { date: date(dayAt(plan.fireAt)) })
        : t(plan.kind)}
    </QuietText>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  words: { flex: 1 },
});
