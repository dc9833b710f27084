import { configureFonts, DefaultTheme } from "react-native-paper";

export const FONT = {
  regular: "Nunito_500Medium",
  bold: "Nunito_800ExtraBold",
} as const;
export const CARD_RADIUS = 24;
export const TOUCH_TARGET = 44;

/** Bloom looks the same in light and dark. */
export const BUNNY_COLORS = {
  fur: "#FFFFFF",
  outline: "#CDBBD3",
  blush: "#FBC9D9",
  petal: "#F3A5BF",
  pollen: "#FFD66B",
  face: "#3A2A3F",
};

export const CONFETTI_COLORS = ["#F3A5BF", "#A98FE8", "#FFD66B", "#7FD1B9"];

// The weight is in the family. Naming it again makes Android use its own font.
const type = (fontFamily: string, fontSize: number, lineHeight: number) =>
  ({
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: "normal",
    letterSpacing: 0,
  }) as const;

const fonts = configureFonts({
  config: {
    headlineMedium: type(FONT.bold, 28, 36),
    titleLarge: type(FONT.bold, 20, 28),
    titleMedium: type(FONT.bold, 17, 24),
    titleSmall: type(FONT.bold, 15, 21),
    labelLarge: type(FONT.bold, 15, 21),
    labelMedium: type(FONT.bold, 13, 18),
    bodyLarge: type(FONT.regular, 16, 24),
    bodyMedium: type(FONT.regular, 15, 21),
    bodySmall: type(FONT.regular, 13, 18),
  },
});

const light = {
  background: "#FFF6F2",
  backgroundEnd: "#F4EEFF",
  surface: "#FFFFFF",
  onSurface: "#3A2A3F",
  onSurfaceVariant: "#6B5A72",
  primary: "#B23A63",
  onPrimary: "#FFFFFF",
  inversePrimary: "#F3A5BF",
  primaryContainer: "#FBD9E4",
  secondary: "#7357B8",
  secondaryContainer: "#EFE8FD",
  tertiaryContainer: "#FFF1D6",
  outlineVariant: "#EFE8FD",
  outline: "#8A7A91",
  backdrop: "rgba(58, 42, 63, 0.4)",
};

export type Colors = typeof light;

const dark: Colors = {
  background: "#241B29",
  backgroundEnd: "#1D1A2E",
  surface: "#31263A",
  onSurface: "#F7ECF4",
  onSurfaceVariant: "#CDBBD3",
  primary: "#FFA9C6",
  onPrimary: "#3A1024",
  inversePrimary: "#944567",
  primaryContainer: "#5C3548",
  secondary: "#C9B5FF",
  secondaryContainer: "#40345C",
  tertiaryContainer: "#463A26",
  outlineVariant: "#40345C",
  outline: "#9887A0",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

// Both build on `DefaultTheme`. Paper's Babel plugin cannot map `MD3DarkTheme`
// or `MD3LightTheme`, so importing either one bundles all of Paper.
const themeOf = (colors: Colors) => ({
  ...DefaultTheme,
  fonts,
  dark: colors === dark,
  colors: { ...DefaultTheme.colors, ...colors },
});

export const lightTheme = themeOf(light);
export const darkTheme = themeOf(dark);
