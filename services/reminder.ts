import type { Prediction } from "@/services/prediction";
import type { Settings } from "@/services/settings";
import { instantAt, plusDays } from "@/utils/days";

/** When the next reminder comes, or why none does. */
export type ReminderPlan =
  | { kind: "due"; fireAt: number }
  | { kind: "off" | "noPrediction" | "timePassed"; fireAt: null };

const REMINDER_HOUR = 18;

export function planReminder(
  settings: Settings,
  prediction: Prediction | null,
  now: number,
): ReminderPlan {
  if (!settings.remindersOn) return { kind: "off", fireAt: null };
  if (!prediction) return { kind: "noPrediction", fireAt: null };

  const day = plusDays(prediction.nextStart, -settings.reminderDaysBefore);
  const fireAt = instantAt(day, REMINDER_HOUR);
  return fireAt > now
    ? { kind: "due", fireAt }
    : { kind: "timePassed", fireAt: null };
}
