import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Legend } from "@/components/calendar/Legend";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { Day, Month } from "@/utils/days";

type Props = {
  month: Month;
  thisMonth: Month;
  onShowMonth: (month: Month) => void;
};

const openDay = (date: Day) =>
  router.navigate({ pathname: "/day/[date]", params: { date } });

export function MonthCard({ month, thisMonth, onShowMonth }: Props) {
  const { t } = useTranslation("calendar");
  return (
    <Card style={styles.card}>
      <MonthGrid month={month} onShowMonth={onShowMonth} onPressDay={openDay} />
      <Legend />
      {month !== thisMonth && (
        <Button
          look="link"
          icon="calendar-today"
          label={t("thisMonth")}
          onPress={() => onShowMonth(thisMonth)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 8, gap: 0 } });
