import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { Heading, QuietText } from "@/components/ui/Text";
import { useAnnounceChange } from "@/hooks/useAnnounceChange";
import { useSelect } from "@/hooks/useApp";
import { selectDateWording, selectWeekStart } from "@/stores/selectors";
import type { Month } from "@/utils/days";

/** Seven names still fit side by side at this size. */
const MOST_WEEKDAY_GROWTH = 1.3;

export function MonthHeading({
  month,
  onTurn,
}: {
  month: Month;
  onTurn: (step: number) => void;
}) {
  const { t } = useTranslation("calendar");
  const wording = useSelect(selectDateWording);
  const weekStart = useSelect(selectWeekStart);
  const title = wording.monthTitle(month);
  useAnnounceChange(title);

  return (
    <>
      <View style={styles.row}>
        <IconButton
          look="accent"
          icon="chevron-left"
          label={t("previousMonth")}
          onPress={() => onTurn(-1)}
        />
        <Heading variant="titleLarge" centered style={styles.share}>
          {title}
        </Heading>
        <IconButton
          look="accent"
          icon="chevron-right"
          label={t("nextMonth")}
          onPress={() => onTurn(1)}
        />
      </View>
      {/* Each day speaks its own weekday. */}
      <View aria-hidden style={styles.row}>
        {wording.weekdays(weekStart).map((weekday) => (
          <QuietText
            key={weekday}
            variant="bodySmall"
            centered
            maxFontSizeMultiplier={MOST_WEEKDAY_GROWTH}
            style={styles.share}
          >
            {weekday}
          </QuietText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginBottom: 4 },
  share: { flex: 1 },
});
