import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { QuietText, Text } from "@/components/ui/Text";

const BENEFITS = ["logging", "guesses", "asking"] as const;

export function Benefits() {
  const { t } = useTranslation("paywall");
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={20} color="secondary" />
          <Text>{t(`benefits.${benefit}`)}</Text>
        </View>
      ))}
      <QuietText>{t("reassurance")}</QuietText>
    </Card>
  );
}

const styles = StyleSheet.create({ benefit: { flexDirection: "row", gap: 8 } });
