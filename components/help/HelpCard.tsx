import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Message } from "@/components/ui/Message";
import { Text } from "@/components/ui/Text";
import { HELP_LINES } from "@/data/helpNumbers";
import { useSelect } from "@/hooks/useApp";

export function HelpCard() {
  const { t } = useTranslation("help");
  const region = useSelect((state) => state.phoneLocale.regionCode);
  const [callFailed, setCallFailed] = useState(false);
  const lines = region ? HELP_LINES[region] : undefined;

  function call(number: string) {
    Linking.openURL(`tel:${number.replace(/\D/g, "")}`).catch(() =>
      setCallFailed(true),
    );
  }

  return (
    <Card tone="warm" title={t("tellAnAdult")}>
      <Text>{t("who")}</Text>
      <Text>{t("onlyAComputer")}</Text>
      {lines?.map(({ kind, name, number }) => (
        <Button
          key={number}
          icon="phone-outline"
          look={kind === "talk" ? "outlined" : "filled"}
          label={t("call", {
            name: name ?? t(`line.${kind}`),
            number: onOneLine(number),
          })}
          onPress={() => call(number)}
        />
      ))}
      {!lines && <Text variant="titleSmall">{t("emergencyPrompt")}</Text>}
      {callFailed && <Message text={t("cannotCall")} />}
    </Card>
  );
}

/** A number split over two lines could be dialled short. */
function onOneLine(number: string): string {
  return number.replace(/\D/g, "\u00a0");
}
