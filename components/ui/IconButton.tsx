import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TOUCH_TARGET } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const ICON_COLORS = {
  plain: "onSurface",
  accent: "primary",
  filled: "onPrimary",
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof ICON_COLORS;
};

export function IconButton({ icon, label, onPress, look = "plain" }: Props) {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      style={[
        styles.button,
        look === "filled" && { backgroundColor: colors.primary },
      ]}
    >
      <Icon name={icon} size={26} color={ICON_COLORS[look]} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
