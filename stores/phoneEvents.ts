import { AppState, type AppStateStatus } from "react-native";
import { MINUTE } from "@/constants/time";
import { readPhoneLocale } from "@/platform/phoneLocale";
import { locksOnReturn, type Moment } from "@/services/lock";
import { selectHasCode } from "@/stores/selectors";
import { readClock, type Store } from "@/stores/state";

/**
 * Moves the clock on at each whole minute, which covers midnight, the end of
 * the trial and a change of time zone. Returns a function that stops it.
 */
export function watchClock(store: Store): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function tick() {
    store.setState(readClock());
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  }

  tick();
  return () => clearTimeout(timer);
}

/** Follows the app out of the foreground and back. Returns a function that stops it. */
export function watchForeground(
  store: Store,
  onReturn: () => void,
): () => void {
  let left: Moment | null = null;

  function handleChange(status: AppStateStatus) {
    const moment = { clock: Date.now(), steady: performance.now() };
    if (status !== "active") {
      // "inactive" is a system sheet or the app switcher, not time away.
      if (status === "background") left ??= moment;
      store.setState({ inForeground: false });
      return;
    }

    const wasLongAway = left !== null && locksOnReturn(left, moment);
    left = null;
    // One update, so that the cover never lifts before the lock is up.
    store.setState((state) => ({
      ...readClock(),
      phoneLocale: readPhoneLocale(),
      inForeground: true,
      locked: state.locked || (wasLongAway && selectHasCode(state)),
    }));
    onReturn();
  }

  const subscription = AppState.addEventListener("change", handleChange);
  return () => subscription.remove();
}
