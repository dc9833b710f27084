import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bunny } from "@/components/bunny/Bunny";
import { PredictionLine } from "@/components/calendar/PredictionLine";
import { Icon } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import type { BunnyMood } from "@/hooks/useBunnyMood";
import { useColors } from "@/hooks/useColors";
import { streakOn } from "@/services/streak";

export function Greeting({ mood }: { mood: BunnyMood }) {
  const { t } = useTranslation("today");
  const colors = useColors();
  const streak = useSelect((state) => streakOn(state.today, state.streak));

  return (
    <View style={styles.greeting}>
      <Bunny width={84} mood={mood} label={t(`bunny.${mood}`)} />
      <View style={styles.words}>
        <Heading>{t(`greeting.${mood}`)}</Heading>
        <PredictionLine />
        {streak > 0 && (
          <View
            style={[
              styles.streak,
              { backgroundColor: colors.tertiaryContainer },
            ]}
          >
            <Icon name="star-four-points" size={14} />
            <Text variant="labelMedium">{t("streak", { count: streak })}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for the streak and a longer line, so a tap does not move the buttons.
  greeting: {
    minHeight: 128,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 4,
  },
  words: { flex: 1, gap: 4 },
  streak: {
    flexDirection: "row",
    alignSelf: "flex-start",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 16,
  },
});
