import memoizeOne from "memoize-one";
import { accessAt } from "@/services/access";
import {
  careReason,
  findForgottenDays,
  isOnlySpotting,
} from "@/services/calendarNotes";
import { cyclesOf } from "@/services/cycles";
import type { DayLog } from "@/services/dayLog";
import { marksFor } from "@/services/dayMarks";
import { chooseLanguage, chooseWeekStart } from "@/services/language";
import { outlookOn } from "@/services/outlook";
import { dayOfPeriod, findPeriods } from "@/services/periods";
import { predict } from "@/services/prediction";
import { planReminder } from "@/services/reminder";
import type { State } from "@/stores/state";
import { createDateWording } from "@/utils/dateWording";
import type { Day } from "@/utils/days";

const historyOf = memoizeOne((logs: readonly DayLog[]) => {
  const logsByDay = new Map(logs.map((log) => [log.date, log]));
  const periods = findPeriods(logs);
  const cycles = cyclesOf(periods);
  return {
    logsByDay,
    periods,
    cycles,
    prediction: predict(cycles),
    forgottenDays: findForgottenDays(periods, logsByDay),
    onlySpotting: isOnlySpotting(periods, logs),
  };
});

const dateWordingOf = memoizeOne(createDateWording);

/** All that follows from the logs alone, worked out once for each change. */
export const selectHistory = (state: State) => historyOf(state.logs);

export const selectPrediction = (state: State) =>
  selectHistory(state).prediction;

export const selectLog = (state: State, day: Day) =>
  selectHistory(state).logsByDay.get(day);

export const selectPeriodDay = (state: State, day: Day) =>
  dayOfPeriod(selectHistory(state).periods, selectLog(state, day));

export const selectMarks = (state: State, day: Day) =>
  marksFor(day, state.today, selectLog(state, day), selectPrediction(state));

export const selectOutlook = (state: State) =>
  outlookOn(
    state.today,
    selectPrediction(state),
    selectPeriodDay(state, state.today),
  );

export const selectCareReason = (state: State) =>
  careReason(selectHistory(state).periods, state.today);

export const selectAccess = (state: State) =>
  accessAt(state.now, state.entitlement);

export const selectReminderPlan = (state: State) =>
  planReminder(state.settings, selectPrediction(state), state.now);

export const selectHasCode = (state: State) => state.settings.lockHash !== null;

export const selectOnboarded = (state: State) =>
  state.settings.onboardedAt !== null;

export const selectLanguage = (state: State) =>
  chooseLanguage(state.settings.language, state.phoneLocale.languageCode);

export const selectWeekStart = (state: State) =>
  chooseWeekStart(selectLanguage(state), state.phoneLocale);

export const selectDateWording = (state: State) =>
  dateWordingOf(
    selectLanguage(state),
    state.phoneLocale.languageTag,
    state.today,
  );
