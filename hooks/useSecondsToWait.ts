import { useEffect } from "react";
import { SECOND } from "@/constants/time";
import { useActions, useSelect } from "@/hooks/useApp";
import { waitEnd } from "@/services/lock";

/** Counts down the wait after too many wrong codes. 0 when there is none. */
export function useSecondsToWait(): number {
  const { tickWait } = useActions();
  const seconds = useSelect(({ settings, now }) => {
    const end = waitEnd(settings.lockUntil, now) ?? now;
    return Math.ceil((end - now) / SECOND);
  });
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    tickWait();
    const timer = setInterval(tickWait, SECOND);
    return () => clearInterval(timer);
  }, [isWaiting, tickWait]);

  return seconds;
}
