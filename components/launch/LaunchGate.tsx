import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { type PropsWithChildren, useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { TroubleScreen } from "@/components/launch/TroubleScreen";
import { FONT } from "@/constants/theme";
import { RunningAppContext, useSelect } from "@/hooks/useApp";
import { useLauncher } from "@/hooks/useLauncher";
import { chooseLanguage } from "@/services/language";
import { translators } from "@/services/translators";
import { selectLanguage } from "@/stores/selectors";

const FONTS = {
  [FONT.regular]: Nunito_500Medium,
  [FONT.bold]: Nunito_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Shows nothing until storage has been read, then the app or what went wrong. */
export function LaunchGate({ children }: PropsWithChildren) {
  const launch = useStore(useLauncher().launch);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const isReady =
    launch.status !== "closed" && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  if (launch.status !== "running") {
    return (
      <InPhoneLanguage>
        <TroubleScreen trouble={launch.status} />
      </InPhoneLanguage>
    );
  }

  return (
    <RunningAppContext value={launch.app}>
      <InHerLanguage>{children}</InHerLanguage>
    </RunningAppContext>
  );
}

function InHerLanguage({ children }: PropsWithChildren) {
  const language = useSelect(selectLanguage);
  return (
    <I18nextProvider i18n={translators[language]}>{children}</I18nextProvider>
  );
}

function InPhoneLanguage({ children }: PropsWithChildren) {
  const [{ languageCode }] = useLocales();
  return (
    <I18nextProvider i18n={translators[chooseLanguage("auto", languageCode)]}>
      {children}
    </I18nextProvider>
  );
}
