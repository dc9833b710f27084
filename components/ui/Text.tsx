import { StyleSheet, type TextProps } from "react-native";
import { type MD3TypescaleKey, Text as PaperText } from "react-native-paper";
import { useColors } from "@/hooks/useColors";

type Props = TextProps & {
  variant?: `${MD3TypescaleKey}`;
  color?: "onSurface" | "onSurfaceVariant" | "primary" | "onPrimary";
  centered?: boolean;
};

export function Text({
  variant = "bodyMedium",
  color = "onSurface",
  centered,
  style,
  children,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      style={[
        styles.text,
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    >
      {children}
    </PaperText>
  );
}

export function Heading(props: Props) {
  return <Text role="heading" variant="titleMedium" {...props} />;
}

export function QuietText(props: Props) {
  return <Text color="onSurfaceVariant" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
