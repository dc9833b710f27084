import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { getCalendars, getLocales, useLocales } from "expo-localization";
import { AppState, BackHandler } from "react-native";

/** Stands in for a module's `addEventListener`, and returns its listeners. */
function listenersOf(module) {
  const listeners = new Set();
  module.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = listenersOf(AppState);
const backListeners = listenersOf(BackHandler);

/** An empty phone in British English, at noon on Monday 4 January 2027. */
export async function resetPhone() {
  jest.useFakeTimers();
  clockShows("2027-01-04T12:00");
  phoneSpeaks("en-GB");
  await AsyncStorage.clear();
}

/** Sets the clock, in local time, without any time passing. */
export function clockShows(time) {
  jest.setSystemTime(new Date(time));
}

/** `firstWeekday` counts Sunday as 1. */
export function phoneSpeaks(languageTag, firstWeekday = 2) {
  const [languageCode, regionCode = null] = languageTag.split("-");
  const locales = [{ languageTag, languageCode, regionCode }];
  getLocales.mockReturnValue(locales);
  useLocales.mockReturnValue(locales);
  getCalendars.mockReturnValue([{ firstWeekday }]);
}

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function appBecomes(status) {
  await act(async () => {
    for (const listener of appStateListeners) listener(status);
  });
}

/** The app sleeps in the background, where no timer runs, until this time. */
export async function awayUntil(time) {
  await appBecomes("background");
  clockShows(time);
  await appBecomes("active");
}

export const awayFor = (ms) => awayUntil(Date.now() + ms);

export async function pressAndroidBack() {
  await act(async () =>
    [...backListeners].reverse().some((listener) => listener()),
  );
}

export async function storedData(kind) {
  return JSON.parse(await AsyncStorage.getItem(`petalhop.${kind}`))?.data;
}

export async function wholeStorage() {
  return Object.fromEntries(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

/** Holds a mock's next call until the returned function is called. */
export function holdNextCall(mock, result = mock.getMockImplementation()) {
  let release = () => {};
  const released = new Promise((resolve) => {
    release = resolve;
  });
  mock.mockImplementationOnce((...args) =>
    released.then(() => result(...args)),
  );
  return async () => {
    await act(async () => release());
    await wait();
  };
}
