import "expo-router/testing-library";
import { resetPhone } from "@/test/phone";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The stock mock gives every code the same digest, so any code would unlock.
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digestStringAsync: async (algorithm, text) =>
      createHash(algorithm).update(text).digest("hex"),
    randomUUID,
  };
});

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
  useLocales: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  usePreventScreenCapture: jest.fn(),
}));

// Hermes, the phones' JavaScript engine, lacks these.
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;

const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];

beforeEach(async () => {
  jest.clearAllMocks();
  await resetPhone();
});

afterEach(() => {
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
