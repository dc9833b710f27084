import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, type ScreenProps } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";

type Props = Omit<ScreenProps, "header" | "aboveTabBar"> & {
  title: string;
  action?: ReactNode;
};

export function TabScreen({ title, action, ...props }: Props) {
  const { t } = useTranslation("settings");
  return (
    <Screen
      aboveTabBar
      header={
        <TitleBar title={title}>
          {action}
          <IconButton
            icon="cog-outline"
            label={t("title")}
            onPress={() => router.navigate("/settings")}
          />
        </TitleBar>
      }
      {...props}
    />
  );
}
