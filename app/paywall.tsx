import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BunnyGreeting } from "@/components/bunny/BunnyGreeting";
import { HelpLink } from "@/components/help/HelpLink";
import { Offer } from "@/components/paywall/Offer";
import { ParentsLink } from "@/components/settings/ParentsLink";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";
import { useSelect } from "@/hooks/useApp";
import { selectAccess } from "@/stores/selectors";

export default function PaywallScreen() {
  const { t } = useTranslation("paywall");
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { plan } = useSelect(selectAccess);
  const [cameSubscribed] = useState(plan === "subscribed");

  return (
    <Screen
      header={<TitleBar title={t("title")} exit="close" />}
      footer={<HelpLink />}
    >
      {cameSubscribed && plan === "subscribed" ? (
        <BunnyGreeting
          title={t(reason === "overLimit" ? "overLimit" : "outcome.subscribed")}
          text={t("renewal")}
        />
      ) : (
        <Offer />
      )}
      <ParentsLink />
    </Screen>
  );
}
