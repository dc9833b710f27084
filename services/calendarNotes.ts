import type { DayLog } from "@/services/dayLog";
import { isInOpeningDays, type Period } from "@/services/periods";
import { type Day, daysFrom, plusDays } from "@/utils/days";

const MOST_USUAL_PERIOD_DAYS = 7;
const LONG_GAP_DAYS = 90;

/**
 * The days to ask about when a break looks like forgotten logging rather than
 * a new cycle: those without a flow, in the latest such break.
 */
export function findForgottenDays(
  periods: readonly Period[],
  logsByDay: ReadonlyMap<Day, DayLog>,
): Day[] {
  const flowOn = (day: Day) => logsByDay.get(day)?.flow;
  const latest = earlyBreaks(periods).findLast((days) =>
    days.every((day) => flowOn(day) !== "none"),
  );
  return latest?.filter((day) => !flowOn(day)) ?? [];
}

/** Why it is worth telling an adult, if it is. */
export function careReason(
  periods: readonly Period[],
  today: Day,
): "longGap" | "longPeriod" | null {
  const latest = periods.at(-1);
  if (!latest) return null;
  if (daysFrom(latest.start, today) >= LONG_GAP_DAYS) return "longGap";
  if (latest.periodDays > MOST_USUAL_PERIOD_DAYS) return "longPeriod";
  return null;
}

export function isOnlySpotting(
  periods: readonly Period[],
  logs: readonly DayLog[],
): boolean {
  return periods.length === 0 && logs.some(({ flow }) => flow === "spotting");
}

/** Each break that ends with a start in the opening days of the cycle before. */
function earlyBreaks(periods: readonly Period[]): Day[][] {
  return periods.flatMap((period, index) => {
    const next = periods[index + 1];
    return next && isInOpeningDays(period.start, next.start)
      ? [daysInside(period.lastDay, next.start)]
      : [];
  });
}

function daysInside(after: Day, before: Day): Day[] {
  const length = daysFrom(after, before) - 1;
  return Array.from({ length }, (_, index) => plusDays(after, index + 1));
}
