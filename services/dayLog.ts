import type {
  BodyFeeling,
  Flow,
  Mood,
  PeriodFlow,
} from "@/constants/logOptions";
import type { Day } from "@/utils/days";

export type DayLog = {
  date: Day;
  flow: Flow | null;
  mood: Mood | null;
  body: BodyFeeling[];
  updatedAt: number;
};

/** The part of a log that she chooses. */
export type LogValues = Pick<DayLog, "flow" | "mood" | "body">;

export const NOTHING_LOGGED: LogValues = { flow: null, mood: null, body: [] };

export function isPeriodFlow(
  flow: Flow | null | undefined,
): flow is PeriodFlow {
  return flow === "light" || flow === "medium" || flow === "heavy";
}

export function isBlank({ flow, mood, body }: Partial<LogValues>): boolean {
  return !flow && !mood && !body?.length;
}

/** Applies a change to one day. A day with nothing left on it is removed. */
export function withChange(
  logs: readonly DayLog[],
  date: Day,
  change: Partial<LogValues>,
  now: number,
): DayLog[] {
  const before = logs.find((log) => log.date === date) ?? NOTHING_LOGGED;
  const after = { ...before, ...change, date, updatedAt: now };
  const others = logs.filter((log) => log.date !== date);
  return isBlank(after) ? others : [...others, after];
}
