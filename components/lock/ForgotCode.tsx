import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BunnyGreeting } from "@/components/bunny/BunnyGreeting";
import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { TitleBar } from "@/components/ui/TitleBar";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useLauncher } from "@/hooks/useLauncher";
import { isResetWord, RESET_WORD } from "@/services/lock";

export function ForgotCode({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation(["lock", "storage"]);
  const { erase } = useLauncher();
  const [typed, setTyped] = useState("");
  const [mistyped, setMistyped] = useState<string | null>(null);
  useAndroidBack(onBack);

  const label = t("forgot.label", { word: RESET_WORD });
  const submit = () => (isResetWord(typed) ? erase() : setMistyped(typed));

  return (
    <Screen
      header={
        <TitleBar title={t("forgot.title")} exit="back" onExit={onBack} />
      }
      footer={
        <>
          <Text variant="titleSmall">{label}</Text>
          <TextField
            label={label}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {mistyped === typed && (
            <Message text={t("forgot.mistyped", { word: RESET_WORD })} />
          )}
          <Button label={t("storage:erase.button")} onPress={submit} />
        </>
      }
    >
      <BunnyGreeting title={t("forgot.warning")} text={t("forgot.text")} />
    </Screen>
  );
}
