import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform, StyleSheet, View } from "react-native";
import { DEV_ASK_PORT } from "@/dev/askPort";
import { fakeBilling } from "@/dev/fakeBilling";
import { StoreSwitch } from "@/dev/StoreSwitch";
import { Petalhop } from "@/Petalhop";
import { createAskClient } from "@/platform/askClient";
import type { PlatformParts } from "@/platform/parts";
import { createPhoneReminders } from "@/platform/phoneReminders";
import { FakeReminders } from "@/test/fakeReminders";

const isPreview = Platform.OS === "web";

// On a phone, `localhost` is the phone. The Ask server is where the bundle came from.
const devHost = isPreview
  ? location.hostname
  : Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");

const platform: PlatformParts = {
  askClient: createAskClient(`http://${devHost}:${DEV_ASK_PORT}`),
  billing: fakeBilling,
  reminders: isPreview ? new FakeReminders() : createPhoneReminders(),
};

registerRootComponent(() => (
  <View style={StyleSheet.absoluteFill}>
    <Petalhop platform={platform} />
    <StoreSwitch />
  </View>
));
