import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BunnyCard } from "@/components/bunny/BunnyCard";
import { PredictionLine } from "@/components/calendar/PredictionLine";
import { Button } from "@/components/ui/Button";
import { Heading, QuietText } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import { otherWindowMonth } from "@/services/outlook";
import {
  selectDateWording,
  selectOutlook,
  selectPrediction,
} from "@/stores/selectors";
import type { Month } from "@/utils/days";

type Props = { shownMonth: Month; onShowMonth: (month: Month) => void };

/** The Calendar's prediction card. */
export function GuessCard({ shownMonth, onShowMonth }: Props) {
  const { t } = useTranslation("prediction");
  const { date, month } = useSelect(selectDateWording);
  const prediction = useSelect(selectPrediction);
  const isPast = useSelect(selectOutlook).kind === "afterWindow";

  if (!prediction) {
    return (
      <BunnyCard>
        <Heading>{t("noGuessTitle")}</Heading>
        <PredictionLine />
        <QuietText>{t("noGuessHint")}</QuietText>
      </BunnyCard>
    );
  }

  const {
    nextStart,
    windowStart,
    windowEnd,
    avgLength: days,
    basedOnCycles: count,
  } = prediction;
  const otherMonth = otherWindowMonth(prediction, shownMonth);

  return (
    <BunnyCard>
      <Heading>
        {isPast ? t("afterWindowTitle") : t("title", { date: date(nextStart) })}
      </Heading>
      <PredictionLine />
      {!isPast && (
        <QuietText>
          {t("window", { from: date(windowStart), to: date(windowEnd) })}
        </QuietText>
      )}
      <QuietText>
        {count === 0
          ? t("startingGuess", { days })
          : t("average", { count, days })}
      </QuietText>
      <View style={styles.links}>
        <Button
          look="link"
          label={t("explain")}
          onPress={() => router.navigate("/guess")}
        />
        {otherMonth !== undefined && (
          <Button
            look="link"
            label={t("showMonth", { month: month(otherMonth) })}
            onPress={() => onShowMonth(otherMonth)}
          />
        )}
      </View>
    </BunnyCard>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 16,
    marginBottom: -12,
  },
});
