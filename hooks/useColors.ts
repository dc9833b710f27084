import { useTheme } from "react-native-paper";
import type { Theme } from "@/constants/theme";

export function useColors(): Theme["colors"] {
  return useTheme<Theme>().colors;
}
