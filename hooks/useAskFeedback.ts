import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import type { AskObstacle } from "@/stores/askActions";

export type AskProblem = Exclude<
  AskObstacle,
  "needsSubscription" | "overLimit"
>;

/** Answers a try at sending: with a problem to show, or with the Paywall. */
export function useAskFeedback() {
  const navigation = useNavigation();
  const [problem, setProblem] = useState<AskProblem>(null);

  async function track(sending: Promise<AskObstacle>) {
    // The keyboard would hide the reply, which may be the help card.
    Keyboard.dismiss();
    setProblem(null);
    const obstacle = await sending;
    if (obstacle !== "needsSubscription" && obstacle !== "overLimit") {
      setProblem(obstacle);
    } else if (navigation.isFocused()) {
      router.navigate({ pathname: "/paywall", params: { reason: obstacle } });
    }
  }

  return { problem, track, clearProblem: () => setProblem(null) };
}
