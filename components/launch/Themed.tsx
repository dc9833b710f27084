import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { darkTheme, lightTheme } from "@/constants/theme";

export function Themed({ children }: PropsWithChildren) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      <View
        style={[styles.ground, { backgroundColor: theme.colors.background }]}
      >
        {children}
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
