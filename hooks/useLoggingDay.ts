import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useSelect } from "@/hooks/useApp";
import type { Day } from "@/utils/days";

type Choice = { isPicking: boolean; earlier: Day | null };

const ON_TODAY: Choice = { isPicking: false, earlier: null };

/** The day that Today logs: today, or an earlier one until she leaves. */
export function useLoggingDay() {
  const today = useSelect((state) => state.today);
  const inForeground = useSelect((state) => state.inForeground);
  const isFocused = useIsFocused();
  const [choice, setChoice] = useState(ON_TODAY);

  const hasLeft = !isFocused || !inForeground;
  if (hasLeft && choice !== ON_TODAY) setChoice(ON_TODAY);

  return {
    day: choice.earlier ?? today,
    isEarlier: choice.earlier !== null,
    isPicking: choice.isPicking,
    startPicking: () => setChoice({ isPicking: true, earlier: null }),
    pick: (day: Day) =>
      setChoice(day < today ? { isPicking: false, earlier: day } : ON_TODAY),
    backToToday: () => setChoice(ON_TODAY),
  };
}
