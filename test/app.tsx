import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { LaunchProvider } from "@/components/launch/LaunchProvider";
import { DAY } from "@/constants/time";
import { fakeBilling } from "@/dev/fakeBilling";
import { createAskClient } from "@/platform/askClient";
import { hashCode } from "@/platform/codeHash";
import { NO_ENTITLEMENT } from "@/services/access";
import { FIRST_SETTINGS } from "@/services/settings";
import { FakeReminders } from "@/test/fakeReminders";
import { clockShows, wait } from "@/test/phone";

export const platform = {
  askClient: createAskClient("http://localhost"),
  billing: fakeBilling,
  reminders: new FakeReminders(),
};

beforeEach(() => {
  platform.reminders = new FakeReminders();
});

/** Starts the real routes over whatever is in storage. */
export async function launch(initialUrl = "/") {
  const wrapper = ({ children }) => (
    <LaunchProvider platform={platform}>{children}</LaunchProvider>
  );
  renderRouter("app", { initialUrl, wrapper });
  await wait();
}

export async function restart(url) {
  screen.unmount();
  await launch(url);
}

/** Starts the app as someone who finished Welcome `daysIn` days before `now`. */
export async function openApp(url, { now, daysIn = 0, code, ...saved } = {}) {
  if (now) clockShows(now);
  const began = Date.now() - daysIn * DAY;
  const lock = code && {
    lockSalt: "salt",
    lockHash: await hashCode(code, "salt"),
  };
  const kinds = {
    ...saved,
    settings: {
      ...FIRST_SETTINGS,
      onboardedAt: began,
      ...lock,
      ...saved.settings,
    },
    entitlement: {
      ...NO_ENTITLEMENT,
      trialStartedAt: began,
      ...saved.entitlement,
    },
  };
  for (const [kind, data] of Object.entries(kinds)) {
    await AsyncStorage.setItem(
      `petalhop.${kind}`,
      JSON.stringify({ version: 1, data }),
    );
  }
  await launch(url);
}

export const button = (name) => screen.getByRole("button", { name });
export const radio = (name) => screen.getByRole("radio", { name });
export const checkbox = (name) => screen.getByRole("checkbox", { name });
export const heading = (name) => screen.queryByRole("heading", { name });
export const picture = (name) => screen.queryByRole("img", { name });
export const text = (words) => screen.queryByText(words);

export async function press(element) {
  await userEvent.press(element);
  await wait();
}

export const tap = (name) => press(button(name));
export const choose = (name) => press(radio(name));
export const openTab = (name) => press(screen.getByLabelText(name));

export async function typeInto(label, words) {
  await userEvent.paste(screen.getByLabelText(label), words);
}

export async function enterCode(...codes) {
  for (const digit of codes.join("")) await tap(digit);
}
