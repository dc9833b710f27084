import { useCallback, useState } from "react";
import { useSelect } from "@/hooks/useApp";
import { type Month, monthOf } from "@/utils/days";

/** The Calendar's month. It follows today unless she has turned to another. */
export function useShownMonth() {
  const thisMonth = useSelect((state) => monthOf(state.today));
  const [turnedTo, setTurnedTo] = useState<Month | null>(null);

  // Stable, so that a redraw in mid-swipe keeps the grid's gesture.
  const showMonth = useCallback(
    (month: Month) => setTurnedTo(month === thisMonth ? null : month),
    [thisMonth],
  );

  return { thisMonth, month: turnedTo ?? thisMonth, showMonth };
}
