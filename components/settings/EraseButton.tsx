import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useLauncher } from "@/hooks/useLauncher";

export function EraseButton() {
  const { t } = useTranslation("storage");
  const { erase } = useLauncher();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        icon="delete-outline"
        label={t("erase.button")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("erase.title")}
          text={t("erase.text")}
          confirmLabel={t("erase.confirm")}
          onConfirm={erase}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
