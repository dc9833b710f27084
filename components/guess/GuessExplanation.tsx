import { Trans, useTranslation } from "react-i18next";
import { BunnyCard } from "@/components/bunny/BunnyCard";
import { PredictionLine } from "@/components/calendar/PredictionLine";
import { Text } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import { selectDateWording, selectHistory } from "@/stores/selectors";

export function GuessExplanation() {
  const { t } = useTranslation("guess");
  const { date } = useSelect(selectDateWording);
  const { cycles, prediction } = useSelect(selectHistory);
  const current = cycles.at(-1);

  return (
    <BunnyCard>
      {prediction && current ? (
        <Text>
          <Trans
            t={t}
            i18nKey={
              prediction.basedOnCycles === 0 ? "startingGuess" : "counted"
            }
            count={prediction.basedOnCycles}
            values={{
              start: date(current.startDate),
              days: prediction.avgLength,
              guess: date(prediction.nextStart),
            }}
            components={{ b: <Text variant="titleSmall" /> }}
          />
        </Text>
      ) : (
        <PredictionLine />
      )}
    </BunnyCard>
  );
}
