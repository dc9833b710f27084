import type { Flow } from "@/constants/logOptions";
import { type DayLog, isPeriodFlow } from "@/services/dayLog";
import type { Prediction } from "@/services/prediction";
import type { Day } from "@/utils/days";

/** All that one day of the month grid shows and says. */
export type DayMarks = {
  isToday: boolean;
  isFuture: boolean;
  flow: Flow | null;
  hasFeelings: boolean;
  guess: "likeliest" | "maybe" | null;
};

export function marksFor(
  day: Day,
  today: Day,
  log: DayLog | undefined,
  prediction: Prediction | null,
): DayMarks {
  return {
    isToday: day === today,
    isFuture: day > today,
    flow: log?.flow ?? null,
    hasFeelings: Boolean(log?.mood || log?.body.length),
    // What she logged wins over what Bloom guessed.
    guess: isPeriodFlow(log?.flow) ? null : guessFor(day, prediction),
  };
}

function guessFor(day: Day, prediction: Prediction | null): DayMarks["guess"] {
  if (!prediction) return null;
  if (day < prediction.windowStart || day > prediction.windowEnd) return null;
  return day === prediction.nextStart ? "likeliest" : "maybe";
}
