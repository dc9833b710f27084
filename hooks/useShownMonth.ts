import { useState } from "react";
import { useSelect } from "@/hooks/useApp";
import { type Month, monthOf } from "@/utils/days";

/** The Calendar's month. It follows today unless she has turned to another. */
export function useShownMonth() {
  const thisMonth = useSelect((state) => monthOf(state.today));
  const [turnedTo, setTurnedTo] = useState<Month | null>(null);

  return {
    thisMonth,
    month: turnedTo ?? thisMonth,
    showMonth: (month: Month) =>
      setTurnedTo(month === thisMonth ? null : month),
  };
}
