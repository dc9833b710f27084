import type { BodyFeeling, Flow, Mood } from "@/constants/logOptions";
import {
  isBlank,
  type LogValues,
  NOTHING_LOGGED,
  withChange,
} from "@/services/dayLog";
import { confettiFor, extendStreak } from "@/services/streak";
import { selectAccess, selectHistory, selectLog } from "@/stores/selectors";
import { type Store, stateNow } from "@/stores/state";
import type { Day } from "@/utils/days";

export type LogResult =
  "logged" | "removed" | "futureDay" | "needsSubscription";

export function createLogActions(store: Store) {
  const valuesOn = (day: Day) =>
    selectLog(store.getState(), day) ?? NOTHING_LOGGED;

  return {
    toggleFlow: (day: Day, flow: Flow) =>
      changeLogs(store, [day], {
        flow: valuesOn(day).flow === flow ? null : flow,
      }),

    toggleMood: (day: Day, mood: Mood) =>
      changeLogs(store, [day], {
        mood: valuesOn(day).mood === mood ? null : mood,
      }),

    toggleBodyFeeling(day: Day, feeling: BodyFeeling) {
      const { body } = valuesOn(day);
      return changeLogs(store, [day], {
        body: body.includes(feeling)
          ? body.filter((other) => other !== feeling)
          : [...body, feeling],
      });
    },

    clearDay: (day: Day) => changeLogs(store, [day], NOTHING_LOGGED),

    answerForgottenDays(werePeriodDays: boolean) {
      const { forgottenDays } = selectHistory(store.getState());
      return changeLogs(store, forgottenDays, {
        flow: werePeriodDays ? "light" : "none",
      });
    },
  };
}

/** Every change to a log passes through here. */
export function changeLogs(
  store: Store,
  days: readonly Day[],
  change: Partial<LogValues>,
): LogResult {
  const state = stateNow(store);
  const { now, today } = state;
  const result = isBlank(change) ? "removed" : "logged";
  // Travel or a wrong clock can leave a log in the future. It can be removed.
  if (result === "logged" && days.some((day) => day > today))
    return "futureDay";
  if (!selectAccess(state).mayLog) return "needsSubscription";

  const logs = days.reduce(
    (all, day) => withChange(all, day, change, now),
    state.logs,
  );
  const loggedToday = result === "logged" && days.includes(today);
  const streak = loggedToday ? extendStreak(today, state.streak) : null;

  store.setState(
    streak ? { logs, streak, confetti: confettiFor(streak) } : { logs },
  );
  return result;
}
