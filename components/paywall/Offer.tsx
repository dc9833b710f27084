import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { BunnyGreeting } from "@/components/bunny/BunnyGreeting";
import { Benefits } from "@/components/paywall/Benefits";
import { Plans } from "@/components/paywall/Plans";
import { Button } from "@/components/ui/Button";
import { leaveScreen } from "@/components/ui/leaveScreen";
import { Message } from "@/components/ui/Message";
import { Note } from "@/components/ui/Note";
import { QuietText } from "@/components/ui/Text";
import { useActions, useSelect } from "@/hooks/useApp";
import { useStoreRequest } from "@/hooks/useStoreRequest";
import { selectAccess } from "@/stores/selectors";

/** What can be bought. Once she is subscribed, it returns to where she was. */
export function Offer() {
  const { t } = useTranslation("paywall");
  const { plan } = useSelect(selectAccess);
  const { purchase, restore } = useActions();
  const { busy, outcome, track } = useStoreRequest();

  useFocusEffect(
    useCallback(() => {
      if (plan === "subscribed") leaveScreen();
    }, [plan]),
  );

  return (
    <>
      <BunnyGreeting title={t("headline")} />
      <Benefits />
      <Note
        icon="account-heart-outline"
        title={t("grownUp.title")}
        text={t("grownUp.text")}
      />
      <Plans
        disabled={busy}
        onBuy={(productId) => track(purchase(productId))}
      />
      {outcome && <Message text={t(`outcome.${outcome}`)} />}
      <QuietText variant="bodySmall" centered>
        {t("renewal")}
      </QuietText>
      <Button
        label={t("restore")}
        disabled={busy}
        onPress={() => track(restore())}
      />
    </>
  );
}
