import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the text whenever it, or what it is about, changes. */
export function useAnnounceChange(
  text: string | undefined,
  about?: string,
): void {
  const said = useRef({ text, about });

  useEffect(() => {
    const isNew = text !== said.current.text || about !== said.current.about;
    if (text && isNew) AccessibilityInfo.announceForAccessibility(text);
    said.current = { text, about };
  }, [text, about]);
}
