import { usePreventScreenCapture } from "expo-screen-capture";
import type { PropsWithChildren } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Bunny } from "@/components/bunny/Bunny";
import { LockScreen } from "@/components/lock/LockScreen";
import { useSelect } from "@/hooks/useApp";
import { useColors } from "@/hooks/useColors";
import { selectHasCode } from "@/stores/selectors";

/**
 * While the app is locked its screens are not mounted at all, so no link,
 * notification or screen reader can reach them.
 */
export function LockGate({ children }: PropsWithChildren) {
  const colors = useColors();
  const hasCode = useSelect(selectHasCode);
  const locked = useSelect((state) => state.locked);
  const covered = useSelect((state) => hasCode && !state.inForeground);

  return (
    <>
      <View aria-hidden={covered} collapsable={false} style={styles.fill}>
        {locked ? <LockScreen /> : children}
      </View>
      {covered && (
        <View style={[styles.cover, { backgroundColor: colors.background }]}>
          <Bunny width={120} mood="sleepy" label="Petalhop" />
        </View>
      )}
      {hasCode && Platform.OS === "android" && <BlankInRecentApps />}
    </>
  );
}

/** Android can take its picture for recent apps before the cover is drawn. */
function BlankInRecentApps() {
  usePreventScreenCapture();
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
