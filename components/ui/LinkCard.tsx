import { type Href, router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon, type IconName } from "@/components/ui/Icon";
import { QuietText, Text } from "@/components/ui/Text";
import { CARD_RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

type Props = { icon: IconName; title: string; text: string; href: Href };

export function LinkCard({ icon, title, text, href }: Props) {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      aria-label={`${title}, ${text}`}
      borderless
      onPress={() => router.navigate(href)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.row}>
        <View
          style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}
        >
          <Icon name={icon} color="secondary" />
        </View>
        <View style={styles.words}>
          <Text variant="titleMedium">{title}</Text>
          <QuietText>{text}</QuietText>
        </View>
        <Icon name="chevron-right" color="primary" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  badge: { padding: 12, borderRadius: 24 },
  words: { flex: 1 },
});
