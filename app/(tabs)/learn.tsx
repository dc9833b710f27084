import { useTranslation } from "react-i18next";
import { BunnyCard } from "@/components/bunny/BunnyCard";
import { HelpLink } from "@/components/help/HelpLink";
import { ArticleList } from "@/components/learn/ArticleList";
import { TabScreen } from "@/components/ui/TabScreen";
import { Heading, QuietText } from "@/components/ui/Text";

export default function LearnTab() {
  const { t } = useTranslation(["learn", "common"]);
  return (
    <TabScreen title={t("common:tabs.learn")}>
      <BunnyCard>
        <Heading>{t("intro")}</Heading>
        <QuietText>{t("offline")}</QuietText>
      </BunnyCard>
      <ArticleList />
      <HelpLink />
    </TabScreen>
  );
}
