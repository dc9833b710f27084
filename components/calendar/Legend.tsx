import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DayCircle } from "@/components/calendar/DayCircle";
import { SmallMark } from "@/components/calendar/SmallMark";
import { QuietText } from "@/components/ui/Text";

export function Legend() {
  const { t } = useTranslation("calendar");
  return (
    <View style={styles.legend}>
      <Entry label={t("legend.period")}>
        <View style={styles.circle}>
          <DayCircle flow="medium" />
        </View>
      </Entry>
      <Entry label={t("legend.spotting")}>
        <SmallMark spotting />
      </Entry>
      <Entry label={t("legend.maybe")}>
        <View style={styles.circle}>
          <DayCircle miniature guess="maybe" />
        </View>
      </Entry>
      <Entry label={t("legend.feelings")}>
        <SmallMark spotting={false} />
      </Entry>
    </View>
  );
}

function Entry({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.entry}>
      {children}
      <QuietText variant="bodySmall">{label}</QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 12,
    rowGap: 4,
    padding: 8,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
  circle: { width: 16, height: 16 },
});
