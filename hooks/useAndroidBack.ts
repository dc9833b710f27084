import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While mounted, Android's Back calls this instead of leaving the screen. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
