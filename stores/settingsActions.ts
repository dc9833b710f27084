import type { LanguageSetting } from "@/constants/languages";
import type { ReminderScheduler } from "@/platform/reminderScheduler";
import type { ReminderLead } from "@/services/settings";
import { changeLogs } from "@/stores/logActions";
import { changeSettings, type Store, stateNow } from "@/stores/state";
import type { Day } from "@/utils/days";

export function createSettingsActions(
  store: Store,
  reminders: ReminderScheduler,
) {
  return {
    /** Starts the trial, and logs her latest start if she gave one. */
    finishWelcome(latestStart: Day | null) {
      const { now, entitlement } = stateNow(store);
      store.setState({ entitlement: { ...entitlement, trialStartedAt: now } });
      changeSettings(store, { onboardedAt: now });
      if (latestStart) changeLogs(store, [latestStart], { flow: "medium" });
    },

    setLanguage: (language: LanguageSetting) =>
      changeSettings(store, { language }),

    setReminderLead: (reminderDaysBefore: ReminderLead) =>
      changeSettings(store, { reminderDaysBefore }),

    async setRemindersOn(wanted: boolean) {
      try {
        const denied = wanted && !(await reminders.requestPermission());
        store.setState({ reminderProblem: denied ? "denied" : null });
        changeSettings(store, { remindersOn: wanted && !denied });
      } catch {
        store.setState({ reminderProblem: "failed" });
      }
    },
  };
}
