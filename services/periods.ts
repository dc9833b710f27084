import { type DayLog, isPeriodFlow } from "@/services/dayLog";
import { type Day, daysFrom } from "@/utils/days";

/** The bleeding that opens a cycle. */
export type Period = {
  start: Day;
  /** The last day that belongs to it, trailing spotting included. */
  lastDay: Day;
  /** How many of its days have light, medium or heavy flow. */
  periodDays: number;
};

/** A day joins a period when one of this many days before it belongs to it. */
const LOOK_BACK_DAYS = 2;
const OPENING_DAYS = 10;

/** Which day of a cycle this is: at least 1, as travel can put a start in tomorrow. */
export function dayOfCycle(start: Day, day: Day): number {
  return Math.max(1, daysFrom(start, day) + 1);
}

export function isInOpeningDays(start: Day, day: Day): boolean {
  return dayOfCycle(start, day) <= OPENING_DAYS;
}

/**
 * Groups logs, in any order, into periods, oldest first. Spotting never starts
 * a period, and extends one only during the cycle's opening days.
 */
export function findPeriods(logs: readonly DayLog[]): Period[] {
  const bleeding = logs
    .filter(({ flow }) => flow === "spotting" || isPeriodFlow(flow))
    .sort((a, b) => (a.date < b.date ? -1 : 1));

  const periods: Period[] = [];
  for (const { date, flow } of bleeding) {
    const latest = periods.at(-1);
    const trailsLatest =
      latest && daysFrom(latest.lastDay, date) <= LOOK_BACK_DAYS;

    if (flow === "spotting") {
      if (trailsLatest && isInOpeningDays(latest.start, date)) {
        latest.lastDay = date;
      }
    } else if (trailsLatest) {
      latest.lastDay = date;
      latest.periodDays += 1;
    } else {
      periods.push({ start: date, lastDay: date, periodDays: 1 });
    }
  }
  return periods;
}

/** Which day of its period a log is, or null when it is no period day. */
export function dayOfPeriod(
  periods: readonly Period[],
  log: DayLog | undefined,
): number | null {
  if (!log || !isPeriodFlow(log.flow)) return null;
  const period = periods.findLast(({ start }) => start <= log.date);
  return period ? dayOfCycle(period.start, log.date) : null;
}
