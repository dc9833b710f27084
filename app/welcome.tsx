import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BunnyGreeting } from "@/components/bunny/BunnyGreeting";
import { LanguageCard } from "@/components/settings/LanguageCard";
import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { Screen } from "@/components/ui/Screen";
import { StartQuestion } from "@/components/welcome/StartQuestion";
import { useActions } from "@/hooks/useApp";
import type { Day } from "@/utils/days";

export default function Welcome() {
  const { t } = useTranslation("welcome");
  const { finishWelcome, verifySubscription } = useActions();
  const [start, setStart] = useState<Day | null>(null);

  function begin() {
    finishWelcome(start);
    verifySubscription();
  }

  return (
    <Screen>
      <BunnyGreeting title={t("title")} text={t("intro")} />
      <LanguageCard offerAuto={false} />
      <Note
        tone="plain"
        icon="shield-lock-outline"
        title={t("privacy.title")}
        text={t("privacy.text")}
      />
      <Note
        tone="plain"
        icon="hand-heart-outline"
        title={t("advice.title")}
        text={t("advice.text")}
      />
      <Note
        tone="plain"
        icon="gift-outline"
        title={t("trial.title")}
        text={t("trial.text")}
      />
      <StartQuestion start={start} onChange={setStart} />
      <Button look="filled" label={t("start")} onPress={begin} />
    </Screen>
  );
}
