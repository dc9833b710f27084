import { useTranslation } from "react-i18next";
import { Greeting } from "@/components/today/Greeting";
import { LogCard } from "@/components/today/LogCard";
import { TabScreen } from "@/components/ui/TabScreen";
import { useBunnyMood } from "@/hooks/useBunnyMood";

export default function TodayTab() {
  const { t } = useTranslation();
  const { mood, cheer } = useBunnyMood();

  return (
    <TabScreen title={t("tabs.today")}>
      <Greeting mood={mood} />
      <LogCard onLogged={cheer} />
    </TabScreen>
  );
}
