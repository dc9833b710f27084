import { useTranslation } from "react-i18next";
import { HelpCard } from "@/components/help/HelpCard";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";

export default function HelpScreen() {
  const { t } = useTranslation("help");
  return (
    <Screen header={<TitleBar title={t("title")} exit="back" />}>
      <HelpCard />
    </Screen>
  );
}
