import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { useActions, useSelect } from "@/hooks/useApp";

export function ClearChatButton() {
  const { t } = useTranslation("ask");
  const isEmpty = useSelect((state) => state.chat.length === 0);
  const { clearChat } = useActions();
  const [asking, setAsking] = useState(false);

  if (isEmpty) return null;

  function clear() {
    setAsking(false);
    clearChat();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t("clear.button")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("clear.title")}
          text={t("clear.text")}
          confirmLabel={t("clear.confirm")}
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
