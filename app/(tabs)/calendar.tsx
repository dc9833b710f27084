import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { CalendarNotes } from "@/components/calendar/CalendarNotes";
import { GuessCard } from "@/components/calendar/GuessCard";
import { MonthCard } from "@/components/calendar/MonthCard";
import { TabScreen } from "@/components/ui/TabScreen";
import { useShownMonth } from "@/hooks/useShownMonth";
import type { Month } from "@/utils/days";

export default function CalendarTab() {
  const { t } = useTranslation();
  const { month, thisMonth, showMonth } = useShownMonth();
  const scroll = useRef<ScrollView>(null);

  function bringIntoView(windowMonth: Month) {
    showMonth(windowMonth);
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <TabScreen title={t("tabs.calendar")} scrollProps={{ ref: scroll }}>
      <MonthCard month={month} thisMonth={thisMonth} onShowMonth={showMonth} />
      <GuessCard shownMonth={month} onShowMonth={bringIntoView} />
      <CalendarNotes />
    </TabScreen>
  );
}
