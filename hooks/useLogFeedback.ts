import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";
import type { LogResult } from "@/stores/logActions";

/** Answers a change to a log: with a small haptic, or with the Paywall. */
export function useLogFeedback(onLogged?: () => void) {
  return (result: LogResult) => {
    if (result === "needsSubscription") router.navigate("/paywall");
    if (result === "logged" || result === "removed") selectionAsync();
    if (result === "logged") onLogged?.();
  };
}
