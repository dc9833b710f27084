import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColors } from "@/hooks/useColors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?:
    | "onSurface"
    | "onSurfaceVariant"
    | "primary"
    | "onPrimary"
    | "secondary";
};

/** Decoration only: a screen reader passes over it. */
export function Icon({ name, size = 24, color = "onSurface" }: Props) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
