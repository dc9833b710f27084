import { StyleSheet, View, type ViewProps } from "react-native";
import { Heading } from "@/components/ui/Text";
import { CARD_RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export type CardProps = ViewProps & { title?: string; tone?: "plain" | "warm" };

export function Card({
  title,
  tone = "plain",
  style,
  children,
  ...props
}: CardProps) {
  const colors = useColors();
  const backgroundColor =
    tone === "warm" ? colors.tertiaryContainer : colors.surface;

  return (
    <View style={[styles.card, { backgroundColor }, style]} {...props}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 16, gap: 12 },
});
