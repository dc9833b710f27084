import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bunny } from "@/components/bunny/Bunny";
import { Text } from "@/components/ui/Text";
import { useColors } from "@/hooks/useColors";
import type { AskMessage } from "@/services/chat";

type Props = { from: AskMessage["role"]; text: string };

export function Bubble({ from, text }: Props) {
  const { t } = useTranslation("ask");
  const colors = useColors();
  const isHers = from === "user";

  return (
    <View
      accessible
      aria-label={`${t(`speaker.${from}`)}: ${text}`}
      style={[styles.row, isHers && styles.hers]}
    >
      {!isHers && <Bunny width={32} />}
      <View
        style={[
          styles.bubble,
          { backgroundColor: isHers ? colors.primary : colors.surface },
        ]}
      >
        <Text variant="bodyLarge" color={isHers ? "onPrimary" : "onSurface"}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  hers: { justifyContent: "flex-end", paddingLeft: 40 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 20,
  },
});
