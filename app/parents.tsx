import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TitleBar } from "@/components/ui/TitleBar";
import { KEPT_MESSAGES } from "@/services/chat";

const TOPICS = ["stored", "sent", "answers", "code", "backup"] as const;

export default function ParentsScreen() {
  const { t } = useTranslation("parents");
  return (
    <Screen header={<TitleBar title={t("title")} exit="back" />}>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`${topic}.title`)}>
          <Text>{t(`${topic}.text`, { messages: KEPT_MESSAGES })}</Text>
        </Card>
      ))}
    </Screen>
  );
}
