import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DayPicker } from "@/components/calendar/DayPicker";
import { Card } from "@/components/ui/Card";
import { ChipChoice } from "@/components/ui/ChipChoice";
import { Message } from "@/components/ui/Message";
import { QuietText } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import { selectDateWording } from "@/stores/selectors";
import type { Day } from "@/utils/days";

const ANSWERS = ["yes", "notYet"] as const;
type Answer = (typeof ANSWERS)[number];

type Props = { start: Day | null; onChange: (start: Day | null) => void };

export function StartQuestion({ start, onChange }: Props) {
  const { t } = useTranslation(["welcome", "common"]);
  const { date } = useSelect(selectDateWording);
  const [answer, setAnswer] = useState<Answer | null>(null);

  function choose(chosen: Answer) {
    setAnswer(chosen);
    if (chosen === "notYet") onChange(null);
  }

  return (
    <Card title={t("started")}>
      <ChipChoice
        label={t("started")}
        options={ANSWERS}
        chosen={answer}
        nameOf={(option) => t(option === "yes" ? "common:yes" : "notYet")}
        onChoose={choose}
      />
      {answer === null && <QuietText>{t("optional")}</QuietText>}
      {answer === "yes" && (
        <>
          <QuietText>{t("pickStart")}</QuietText>
          <DayPicker
            picked={start}
            onPick={(day) => onChange(day === start ? null : day)}
          />
        </>
      )}
      {start !== null && <Message text={t("picked", { date: date(start) })} />}
    </Card>
  );
}
