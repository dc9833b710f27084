import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";

/** Ends the chat, so that it stands right above the box while she types. */
export function Banner() {
  const { t } = useTranslation("ask");
  return (
    <Card tone="warm" style={styles.banner}>
      <Text variant="bodySmall">{t("banner")}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: "auto", borderRadius: 16, paddingVertical: 8 },
});
