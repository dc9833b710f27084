import { registerRootComponent } from "expo";
import { Petalhop } from "@/Petalhop";
import { createAskClient } from "@/platform/askClient";
import type { PlatformParts } from "@/platform/parts";
import { createPhoneReminders } from "@/platform/phoneReminders";
import { storeBilling } from "@/platform/storeBilling";

const platform: PlatformParts = {
  askClient: createAskClient(process.env.EXPO_PUBLIC_ASK_URL),
  billing: storeBilling,
  reminders: createPhoneReminders(),
};

registerRootComponent(() => <Petalhop platform={platform} />);
