import { LinearGradient } from "expo-linear-gradient";
import type { ComponentPropsWithRef, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/useColors";

export type ScreenProps = {
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The tab bar keeps clear of the home bar by itself. */
  aboveTabBar?: boolean;
  scrollProps?: ComponentPropsWithRef<typeof ScrollView>;
  children: ReactNode;
};

/** The ground of every screen: gradient, safe areas, scrolling and keyboard. */
export function Screen({
  header,
  footer,
  aboveTabBar,
  scrollProps,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundEnd]}
      style={[styles.fill, safeArea]}
    >
      {/* Android draws edge to edge, so it too needs padding for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          {...scrollProps}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: 600, alignSelf: "center" },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
});
