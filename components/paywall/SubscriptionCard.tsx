import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Message } from "@/components/ui/Message";
import { QuietText } from "@/components/ui/Text";
import { HOUR } from "@/constants/time";
import { useActions, useSelect } from "@/hooks/useApp";
import { useStoreRequest } from "@/hooks/useStoreRequest";
import { trialLeft } from "@/services/access";
import { selectAccess } from "@/stores/selectors";

export function SubscriptionCard() {
  const { t } = useTranslation("paywall");
  const { plan } = useSelect(selectAccess);
  const productId = useSelect((state) => state.entitlement.productId);
  const hoursLeft = useSelect((state) =>
    Math.ceil(trialLeft(state.now, state.entitlement) / HOUR),
  );
  const { restore } = useActions();
  const { busy, outcome, track } = useStoreRequest();

  return (
    <Card title={t("title")}>
      <QuietText>
        {plan === "subscribed" && productId && t(`status.${productId}`)}
        {plan === "trial" && t("status.hoursLeft", { count: hoursLeft })}
        {plan === "ended" && t("status.ended")}
      </QuietText>
      <Button
        label={t("seePlans")}
        onPress={() => router.navigate("/paywall")}
      />
      <Button
        label={t("restore")}
        disabled={busy}
        onPress={() => track(restore())}
      />
      {outcome && <Message text={t(`outcome.${outcome}`)} />}
    </Card>
  );
}
