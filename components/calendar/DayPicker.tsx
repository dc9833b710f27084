import { useState } from "react";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { useSelect } from "@/hooks/useApp";
import { type Day, monthOf } from "@/utils/days";

type Props = { picked?: Day | null; onPick: (day: Day) => void };

/** The month grid as a date picker, for today and earlier. */
export function DayPicker({ picked, onPick }: Props) {
  const today = useSelect((state) => state.today);
  const [month, setMonth] = useState(monthOf(picked ?? today));
  return (
    <MonthGrid
      pastOnly
      month={month}
      picked={picked}
      onShowMonth={setMonth}
      onPressDay={onPick}
    />
  );
}
