import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { LaunchProvider } from "@/components/launch/LaunchProvider";
import type { PlatformParts } from "@/platform/parts";

// `LaunchGate` hides it once storage has been read.
SplashScreen.preventAutoHideAsync();

const routes = require.context("./app");

/** The whole app. The release entry and the dev entry both register it. */
export function Petalhop({ platform }: { platform: PlatformParts }) {
  return (
    <LaunchProvider platform={platform}>
      <ExpoRoot context={routes} />
    </LaunchProvider>
  );
}
