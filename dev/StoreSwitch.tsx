import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import {
  getStoreMode,
  STORE_MODES,
  type StoreMode,
  setStoreMode,
} from "@/dev/fakeBilling";

/** A strip under Settings and the Paywall. Each tap tells the test store to behave the next way. */
export function StoreSwitch() {
  const pathname = usePathname();
  if (pathname !== "/settings" && pathname !== "/paywall") return null;
  // A purchase can change the mode, so each screen reads it afresh.
  return <Strip key={pathname} />;
}

function Strip() {
  const [mode, setMode] = useState<StoreMode>("succeed");

  useEffect(() => {
    getStoreMode().then(setMode);
  }, []);

  async function chooseNext() {
    const next = STORE_MODES[STORE_MODES.indexOf(mode) + 1] ?? STORE_MODES[0];
    await setStoreMode(next);
    setMode(next);
  }

  return (
    <Pressable role="button" onPress={chooseNext} style={styles.strip}>
      <Text style={styles.text}>Test store: {mode} (tap to change)</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: "#222222",
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
  text: { color: "#FFFFFF", textAlign: "center", padding: 8 },
});
