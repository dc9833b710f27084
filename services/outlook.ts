import type { Prediction } from "@/services/prediction";
import { type Day, daysFrom, type Month, monthOf } from "@/utils/days";

/** Where today stands towards the prediction. A count is always positive. */
export type Outlook =
  | { kind: "noStart" | "insideWindow" }
  | { kind: "periodDay"; day: number; daysToNext: number | null }
  | { kind: "beforeWindow"; daysToNext: number }
  | { kind: "afterWindow"; guessed: Day };

export function outlookOn(
  today: Day,
  prediction: Prediction | null,
  periodDay: number | null,
): Outlook {
  if (!prediction) return { kind: "noStart" };

  const { nextStart, windowStart, windowEnd } = prediction;
  const daysToNext = today < windowStart ? daysFrom(today, nextStart) : null;

  if (periodDay) return { kind: "periodDay", day: periodDay, daysToNext };
  if (daysToNext) return { kind: "beforeWindow", daysToNext };
  if (today <= windowEnd) return { kind: "insideWindow" };
  return { kind: "afterWindow", guessed: nextStart };
}

/** Another month that holds part of the window, the likeliest day's first. */
export function otherWindowMonth(
  prediction: Prediction,
  shown: Month,
): Month | undefined {
  return [prediction.nextStart, prediction.windowStart, prediction.windowEnd]
    .map(monthOf)
    .find((month) => month !== shown);
}
