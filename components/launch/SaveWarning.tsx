import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { useActions, useSelect } from "@/hooks/useApp";
import { useColors } from "@/hooks/useColors";

/** Stands above every screen for as long as a change is unsaved. */
export function SaveWarning() {
  const { t } = useTranslation(["storage", "common"]);
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const saveFailed = useSelect((state) => state.saveFailed);
  const { retrySave } = useActions();

  if (!saveFailed) return null;

  // It takes over the room that the screen below keeps for the status bar.
  const safeArea = { paddingTop: top, marginBottom: -top };

  return (
    <View
      style={[
        styles.warning,
        safeArea,
        { backgroundColor: colors.tertiaryContainer },
      ]}
    >
      <View style={styles.words}>
        <Message text={t("saveFailed")} />
      </View>
      <Button look="link" label={t("common:tryAgain")} onPress={retrySave} />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 16,
  },
  words: { flex: 1 },
});
