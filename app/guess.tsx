import { useTranslation } from "react-i18next";
import { CycleList } from "@/components/guess/CycleList";
import { GuessExplanation } from "@/components/guess/GuessExplanation";
import { Note } from "@/components/ui/Note";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";

export default function GuessScreen() {
  const { t } = useTranslation("guess");
  return (
    <Screen header={<TitleBar title={t("title")} exit="back" />}>
      <GuessExplanation />
      <CycleList />
      <Note
        icon="bag-personal-outline"
        title={t("kit.title")}
        text={t("kit.text")}
      />
      <Note
        tone="plain"
        icon="calendar-plus"
        title={t("forgot.title")}
        text={t("forgot.text")}
      />
    </Screen>
  );
}
