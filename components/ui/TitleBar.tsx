import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { leaveScreen } from "@/components/ui/leaveScreen";
import { Heading } from "@/components/ui/Text";

type Props = {
  title: string;
  /** How she leaves the screen. A tab has no way out, and a larger title. */
  exit?: "back" | "close";
  onExit?: () => void;
  children?: ReactNode;
};

/** The bar never scrolls away, so its already large title grows less. */
const MOST_TITLE_GROWTH = 1.4;

export function TitleBar({
  title,
  exit,
  onExit = leaveScreen,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, !exit && styles.indented]}>
      {exit && (
        <IconButton
          icon={exit === "back" ? "arrow-left" : "close"}
          label={t(exit)}
          onPress={onExit}
        />
      )}
      <Heading
        variant={exit ? "titleLarge" : "headlineMedium"}
        maxFontSizeMultiplier={MOST_TITLE_GROWTH}
        style={styles.title}
      >
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    minHeight: 68,
  },
  indented: { paddingLeft: 20 },
  title: { flex: 1 },
});
