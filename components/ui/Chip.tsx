import { StyleSheet, View, type ViewProps } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { CARD_RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

type Props = {
  role: "radio" | "checkbox";
  label: string;
  checked: boolean;
  onPress: () => void;
};

export function Chip({ role, label, checked, onPress }: Props) {
  const colors = useColors();
  const backgroundColor = checked ? colors.primary : colors.secondaryContainer;

  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={checked}
      borderless
      onPress={onPress}
      style={[styles.chip, { backgroundColor }]}
    >
      <View style={[styles.content, checked && styles.withTick]}>
        {checked && <Icon name="check" size={16} color="onPrimary" />}
        <Text color={checked ? "onPrimary" : "onSurface"}>{label}</Text>
      </View>
    </TouchableRipple>
  );
}

export function ChipGroup(props: ViewProps) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    borderRadius: CARD_RADIUS,
    justifyContent: "center",
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 20,
  },
  // The tick takes its room from the padding, so no chip moves under her thumb.
  withTick: { paddingLeft: 8, paddingRight: 12 },
});
