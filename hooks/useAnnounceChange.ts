import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the text whenever it turns into a new one. */
export function useAnnounceChange(text: string | undefined): void {
  const said = useRef(text);

  useEffect(() => {
    if (text && text !== said.current)
      AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);
}
