import type { ReminderScheduler } from "@/platform/reminderScheduler";
import { translators } from "@/services/translators";
import { type Follower, follow } from "@/stores/follow";
import {
  selectLanguage,
  selectPrediction,
  selectReminderPlan,
} from "@/stores/selectors";
import {
  changeSettings,
  type State,
  type Store,
  stateNow,
} from "@/stores/state";

/** There is only this id, so there is never more than one reminder. */
const REMINDER_ID = "heads-up";

/** The one place that schedules or cancels the reminder. */
export function keepReminderInStep(
  store: Store,
  reminders: ReminderScheduler,
): Follower {
  async function sync() {
    if (
      store.getState().settings.remindersOn &&
      !(await reminders.hasPermission())
    ) {
      changeSettings(store, { remindersOn: false });
      store.setState({ reminderProblem: "denied" });
    }

    const state = stateNow(store);
    const { fireAt } = selectReminderPlan(state);
    if (fireAt === null) return reminders.cancel(REMINDER_ID);

    const t = translators[selectLanguage(state)].getFixedT(null, "reminder");
    await reminders.schedule(
      REMINDER_ID,
      fireAt,
      t("notification.title"),
      t("notification.body"),
    );
    store.setState({ reminderProblem: null });
  }

  // Kept, because asking the selectors about the earlier state would redo their work.
  let guess = selectPrediction(store.getState())?.nextStart;

  /** Coming to the foreground covers a new time zone and a lost permission. */
  function affectsReminder(state: State, before: State): boolean {
    const guessBefore = guess;
    guess = selectPrediction(state)?.nextStart;
    return (
      guess !== guessBefore ||
      state.settings !== before.settings ||
      (state.inForeground && !before.inForeground)
    );
  }

  const follower = follow(store, affectsReminder, () =>
    sync().catch(() => store.setState({ reminderProblem: "failed" })),
  );
  follower.run();
  return follower;
}
