import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { QuietText, Text } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import { useColors } from "@/hooks/useColors";
import { dayOfCycle } from "@/services/periods";
import { withStandings } from "@/services/prediction";
import { selectDateWording, selectHistory } from "@/stores/selectors";

/** Her cycles, newest first. */
export function CycleList() {
  const { t } = useTranslation(["guess", "common"]);
  const { date } = useSelect(selectDateWording);
  const { cycles } = useSelect(selectHistory);
  const today = useSelect((state) => state.today);

  if (cycles.length === 0) return null;

  return (
    <Card title={t("cycles")}>
      <QuietText>{t("whatACycleIs")}</QuietText>
      {withStandings(cycles)
        .reverse()
        .map(({ startDate, lengthDays, standing }) => (
          <CycleRow
            key={startDate}
            start={date(startDate)}
            standing={t(`standing.${standing}`)}
            length={
              lengthDays === null
                ? t("cycleDay", { day: dayOfCycle(startDate, today) })
                : t("common:days", { count: lengthDays })
            }
          />
        ))}
    </Card>
  );
}

function CycleRow({
  start,
  standing,
  length,
}: Record<"start" | "standing" | "length", string>) {
  const colors = useColors();
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${start}, ${length}, ${standing}`}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.words}>
        <Text variant="titleSmall">{start}</Text>
        <QuietText>{standing}</QuietText>
      </View>
      <Text variant="bodyLarge">{length}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingTop: 12,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
