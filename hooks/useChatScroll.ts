import { useRef } from "react";
import type { ScrollView } from "react-native";

/**
 * Keeps the chat at its end, or at the start of the latest reply, so that a
 * long answer never pushes the help card out of view.
 */
export function useChatScroll() {
  const ref = useRef<ScrollView>(null);
  const heldAt = useRef<number | "end">("end");

  function settle() {
    const y = heldAt.current;
    if (y === "end") ref.current?.scrollToEnd({ animated: false });
    else ref.current?.scrollTo({ y, animated: false });
  }

  return {
    scrollProps: { ref, onLayout: settle, onContentSizeChange: settle },
    holdAt(place: number | "end") {
      heldAt.current = place;
      settle();
    },
  };
}
