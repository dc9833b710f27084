import { type Day, daysFrom } from "@/utils/days";

export type Streak = { current: number; best: number; lastLogDate: Day | null };
export type ConfettiSize = "little" | "shower";

export const NO_STREAK: Streak = { current: 0, best: 0, lastLogDate: null };

const MILESTONES = [3, 7, 14, 30];
/** A last log further ahead than travel explains came from a wrong clock. */
const MOST_DAYS_AHEAD = 2;

/** The streak as she sees it: 0 once a whole day has passed without a log. */
export function streakOn(today: Day, { current, lastLogDate }: Streak): number {
  if (!lastLogDate) return 0;
  const daysAgo = daysFrom(lastLogDate, today);
  return daysAgo <= 1 && daysAgo >= -MOST_DAYS_AHEAD ? current : 0;
}

/**
 * The streak after a log for today, or null when today is counted already.
 * After travel west, the last counted day can be later than today.
 */
export function extendStreak(today: Day, streak: Streak): Streak | null {
  const before = streakOn(today, streak);
  if (before > 0 && streak.lastLogDate && streak.lastLogDate >= today)
    return null;
  const current = before + 1;
  return { current, best: Math.max(current, streak.best), lastLogDate: today };
}

export function confettiFor({ current }: Streak): ConfettiSize {
  return MILESTONES.includes(current) ? "shower" : "little";
}
