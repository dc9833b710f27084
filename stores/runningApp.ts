import type { PlatformParts } from "@/platform/parts";
import { readPhoneLocale } from "@/platform/phoneLocale";
import type { SavedData } from "@/storage/formats";
import { createAskActions } from "@/stores/askActions";
import { createBillingActions } from "@/stores/billingActions";
import { createLockActions } from "@/stores/lockActions";
import { createLogActions } from "@/stores/logActions";
import { watchClock, watchForeground } from "@/stores/phoneEvents";
import { keepReminderInStep } from "@/stores/reminderSync";
import { keepSaved } from "@/stores/saving";
import { createSettingsActions } from "@/stores/settingsActions";
import { createAppStore } from "@/stores/state";

export type RunningApp = ReturnType<typeof runApp>;

/** Builds a store over data that has been read, and connects it to the phone. */
export function runApp(saved: SavedData, platform: PlatformParts) {
  const store = createAppStore(saved, readPhoneLocale());
  const saving = keepSaved(store);
  const reminderSync = keepReminderInStep(store, platform.reminders);

  const actions = {
    ...createLogActions(store),
    ...createSettingsActions(store, platform.reminders),
    ...createLockActions(store),
    ...createBillingActions(store, platform.billing),
    ...createAskActions(store, platform.askClient),
    retrySave: saving.run,
    endConfetti: () => store.setState({ confetti: null }),
  };

  const stopClock = watchClock(store);
  const stopForeground = watchForeground(store, actions.verifySubscription);
  // Not awaited: launch never waits for the store.
  actions.verifySubscription();

  return {
    store,
    actions,
    /** Afterwards, nothing that happens to this store reaches the phone. */
    async stop() {
      stopClock();
      stopForeground();
      await Promise.all([saving.stop(), reminderSync.stop()]);
      // No longer saved. It keeps a question that awaits its turn from being sent.
      actions.clearChat();
    },
  };
}
