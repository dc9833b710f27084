import { useEffect, useState } from "react";
import { SECOND } from "@/constants/time";
import { useSelect } from "@/hooks/useApp";
import { selectLog } from "@/stores/selectors";

export type BunnyMood = "happy" | "cheering" | "sleepy";

const CHEER = 4 * SECOND;

export function useBunnyMood(): { mood: BunnyMood; cheer: () => void } {
  const loggedToday = useSelect(
    (state) => selectLog(state, state.today) !== undefined,
  );
  const [cheers, setCheers] = useState(0);

  useEffect(() => {
    if (cheers === 0) return;
    const timer = setTimeout(() => setCheers(0), CHEER);
    return () => clearTimeout(timer);
  }, [cheers]);

  const resting = loggedToday ? "happy" : "sleepy";
  return {
    mood: cheers > 0 ? "cheering" : resting,
    cheer: () => setCheers(cheers + 1),
  };
}
