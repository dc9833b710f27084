import { useTranslation } from "react-i18next";
import { CodeCard } from "@/components/lock/CodeCard";
import { SubscriptionCard } from "@/components/paywall/SubscriptionCard";
import { EraseButton } from "@/components/settings/EraseButton";
import { LanguageCard } from "@/components/settings/LanguageCard";
import { ParentsLink } from "@/components/settings/ParentsLink";
import { ReminderCard } from "@/components/settings/ReminderCard";
import { Note } from "@/components/ui/Note";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen header={<TitleBar title={t("title")} exit="back" />}>
      <LanguageCard offerAuto />
      <ReminderCard />
      <CodeCard />
      <SubscriptionCard />
      <ParentsLink />
      <Note
        icon="information-outline"
        title={t("disclaimer.title")}
        text={t("disclaimer.text")}
      />
      <EraseButton />
    </Screen>
  );
}
