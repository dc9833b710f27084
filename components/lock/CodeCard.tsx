import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { QuietText } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import { selectHasCode } from "@/stores/selectors";

export function CodeCard() {
  const { t } = useTranslation("lock");
  const hasCode = useSelect(selectHasCode);

  return (
    <Card title={t("title")}>
      <QuietText>{t("about")}</QuietText>
      <Button
        label={t(hasCode ? "change" : "set")}
        onPress={() => router.navigate("/code/set")}
      />
      {hasCode && (
        <Button
          label={t("remove")}
          onPress={() => router.navigate("/code/remove")}
        />
      )}
    </Card>
  );
}
