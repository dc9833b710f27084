import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeCheck } from "@/components/lock/CodeCheck";
import { ForgotCode } from "@/components/lock/ForgotCode";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useActions } from "@/hooks/useApp";

export function LockScreen() {
  const { t } = useTranslation("lock");
  const { unlock } = useActions();
  const [forgot, setForgot] = useState(false);

  if (forgot) return <ForgotCode onBack={() => setForgot(false)} />;

  return (
    <Screen>
      <CodeCheck prompt={t("enter")} onRight={unlock} />
      <Button
        look="link"
        label={t("forgot.title")}
        onPress={() => setForgot(true)}
      />
    </Screen>
  );
}
