import { useMemo } from "react";
import { PanResponder } from "react-native";

const CLAIM_DISTANCE = 16;
const SWIPE_DISTANCE = 32;

/**
 * Props for a view that turns pages: 1 for a swipe to the left, -1 for one to
 * the right. A mostly vertical drag is left to the scroll view.
 */
export function useSwipe(onTurn: (step: number) => void) {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > CLAIM_DISTANCE && Math.abs(dx) > Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => {
          if (Math.abs(dx) > SWIPE_DISTANCE) onTurn(dx < 0 ? 1 : -1);
        },
      }).panHandlers,
    [onTurn],
  );
}
