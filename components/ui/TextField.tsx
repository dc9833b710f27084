import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { CARD_RADIUS, FONT } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

export function TextField({
  label,
  style,
  ...props
}: TextInputProps & { label: string }) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={colors.onSurfaceVariant}
      style={[
        styles.field,
        {
          color: colors.onSurface,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
});
