import type { DayLog } from "@/services/dayLog";
import { findPeriods, type Period } from "@/services/periods";
import { type Day, daysFrom, plusDays } from "@/utils/days";

/** From one start to the day before the next. The current one has no end. */
export type Cycle = {
  startDate: Day;
  endDate: Day | null;
  lengthDays: number | null;
};

/** Logs in any order, cycles oldest first. */
export function findCycles(logs: readonly DayLog[]): Cycle[] {
  return cyclesOf(findPeriods(logs));
}

export function cyclesOf(periods: readonly Period[]): Cycle[] {
  return periods.map(({ start }, index) => {
    const next = periods[index + 1];
    return {
      startDate: start,
      endDate: next ? plusDays(next.start, -1) : null,
      lengthDays: next ? daysFrom(start, next.start) : null,
    };
  });
}
