import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/Button";

export function HelpLink() {
  const { t } = useTranslation("help");

  function open() {
    Keyboard.dismiss();
    router.navigate("/help");
  }

  return (
    <Button look="link" icon="lifebuoy" label={t("title")} onPress={open} />
  );
}
