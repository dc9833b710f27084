import { createContext, use, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import type { DateData } from "react-native-calendars/src/types";
import { DayCell } from "@/components/calendar/DayCell";
import { MonthHeading } from "@/components/calendar/MonthHeading";
import { useSelect } from "@/hooks/useApp";
import { useSwipe } from "@/hooks/useSwipe";
import { selectWeekStart } from "@/stores/selectors";
import { type Day, type Month, plusMonths } from "@/utils/days";

type CellOptions = {
  /** Keep it the same between renders, or every day is redrawn. */
  onPressDay: (day: Day) => void;
  pastOnly?: boolean;
  picked?: Day | null;
};

type Props = CellOptions & {
  month: Month;
  onShowMonth: (month: Month) => void;
};

const CellOptionsContext = createContext<CellOptions | null>(null);
const GRID_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };

/**
 * The library lays the days out. The heading and the days are our own, because
 * the library's speak English and ignore the phone's text size.
 */
export function MonthGrid({
  month,
  onShowMonth,
  onPressDay,
  pastOnly,
  picked,
}: Props) {
  const weekStart = useSelect(selectWeekStart);
  const options = useMemo(
    () => ({ onPressDay, pastOnly, picked }),
    [onPressDay, pastOnly, picked],
  );
  const turn = useCallback(
    (step: number) => onShowMonth(plusMonths(month, step)),
    [month, onShowMonth],
  );
  const swipe = useSwipe(turn);

  return (
    <View {...swipe}>
      <MonthHeading month={month} onTurn={turn} />
      <CellOptionsContext value={options}>
        {/* A new grid for each month: a turned one announces itself in English. */}
        <Calendar
          key={month}
          current={month}
          firstDay={weekStart}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={GridDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CellOptionsContext>
    </View>
  );
}

function NoHeader() {
  return null;
}

function GridDay({ date }: { date?: DateData }) {
  const options = use(CellOptionsContext);
  if (!date || !options) return null;
  return (
    <DayCell
      day={date.dateString}
      pastOnly={options.pastOnly ?? false}
      picked={date.dateString === options.picked}
      onPress={options.onPressDay}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
});
