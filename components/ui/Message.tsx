import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/hooks/useColors";

/** The answer to something she just did. A screen reader says it at once. */
export function Message({ text }: { text: string }) {
  const colors = useColors();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View
      accessible
      role="alert"
      style={[styles.message, { backgroundColor: colors.tertiaryContainer }]}
    >
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { borderRadius: 16, paddingHorizontal: 16, paddingVertical: 12 },
});
