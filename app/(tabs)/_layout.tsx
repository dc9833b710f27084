import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { FONT } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const BAR_HEIGHT = 60;

export default function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        // Four labels share the width, and would be cut if they grew.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.bar,
          { backgroundColor: colors.surface, height: BAR_HEIGHT + bottom },
        ],
      }}
    >
      <Tabs.Screen
        name="index"
        options={tab(t("tabs.today"), "white-balance-sunny")}
      />
      <Tabs.Screen
        name="calendar"
        options={tab(t("tabs.calendar"), "calendar-heart")}
      />
      <Tabs.Screen
        name="ask"
        options={tab(t("tabs.ask"), "chat-question-outline")}
      />
      <Tabs.Screen
        name="learn"
        options={tab(t("tabs.learn"), "book-open-page-variant")}
      />
    </Tabs>
  );
}

function tab(title: string, icon: IconName) {
  return {
    title,
    // Without it, iOS reads an English "tab, 1 of 4".
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} color={focused ? "primary" : "onSurfaceVariant"} />
    ),
  };
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, paddingTop: 4 },
  label: {
    fontFamily: FONT.bold,
    fontWeight: "normal",
    fontSize: 11,
    lineHeight: 16,
  },
});
