import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { CARD_RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

type Props = {
  label: string;
  onPress: () => void;
  look?: "filled" | "outlined" | "link";
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Unlike Paper's own button, it wraps a long label instead of cutting it. */
export function Button({
  label,
  onPress,
  look = "outlined",
  icon,
  disabled,
  style,
}: Props) {
  const colors = useColors();
  const color = look === "filled" ? "onPrimary" : "primary";

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        look === "link"
          ? styles.link
          : [styles.pill, { borderColor: colors.primary }],
        look === "filled" && { backgroundColor: colors.primary },
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text variant="labelLarge" color={color} centered={look !== "link"}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", maxWidth: "100%" },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, borderRadius: 8 },
  pill: {
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  disabled: { opacity: 0.5 },
});
