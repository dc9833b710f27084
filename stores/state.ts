import { createStore, type StoreApi } from "zustand/vanilla";
import { afterRestart } from "@/services/chat";
import type { PhoneLocale } from "@/services/language";
import type { Settings } from "@/services/settings";
import type { ConfettiSize } from "@/services/streak";
import type { SavedData } from "@/storage/formats";
import { type Day, dayAt } from "@/utils/days";

/** What is saved, and what lasts only while the app runs. */
export type State = SavedData & {
  now: number;
  /** The one source of the current day. */
  today: Day;
  phoneLocale: PhoneLocale;
  inForeground: boolean;
  locked: boolean;
  saveFailed: boolean;
  reminderProblem: "denied" | "failed" | null;
  confetti: ConfettiSize | null;
  /** The question being typed. It outlives the Paywall and the lock. */
  draft: string;
};

export type Store = StoreApi<State>;

export function createAppStore(
  saved: SavedData,
  phoneLocale: PhoneLocale,
): Store {
  return createStore<State>(() => ({
    ...saved,
    ...readClock(),
    chat: afterRestart(saved.chat),
    phoneLocale,
    inForeground: true,
    locked: saved.settings.lockHash !== null,
    saveFailed: false,
    reminderProblem: null,
    confetti: null,
    draft: "",
  }));
}

export function readClock(): Pick<State, "now" | "today"> {
  const now = Date.now();
  return { now, today: dayAt(now) };
}

/** The state with its clock brought up to this instant, for an action to judge by. */
export function stateNow(store: Store): State {
  store.setState(readClock());
  return store.getState();
}

export function changeSettings(store: Store, change: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...change } }));
}
