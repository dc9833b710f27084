import { type Day, plusDays } from "@/utils/days";

export type Streak = { current: number; best: number; lastLogDate: Day | null };
export type ConfettiSize = "little" | "shower";

export const NO_STREAK: Streak = { current: 0, best: 0, lastLogDate: null };

const MILESTONES = [3, 7, 14, 30];

/** The streak as she sees it: 0 once a whole day has passed without a log. */
export function streakOn(today: Day, { current, lastLogDate }: Streak): number {
  return lastLogDate && lastLogDate >= plusDays(today, -1) ? current : 0;
}

/**
 * The streak after a log for today, or null when today is counted already.
 * After travel west, the last counted day can be later than today.
 */
export function extendStreak(today: Day, streak: Streak): Streak | null {
  if (streak.lastLogDate && streak.lastLogDate >= today) return null;
  const current = streakOn(today, streak) + 1;
  return { current, best: Math.max(current, streak.best), lastLogDate: today };
}

export function confettiFor({ current }: Streak): ConfettiSize {
  return MILESTONES.includes(current) ? "shower" : "little";
}
