import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import {
  choose,
  heading,
  launch,
  openApp,
  radio,
  restart,
  tap,
  text,
} from "@/test/app";
import { flows } from "@/test/logs";
import { awayFor, holdNextCall, storedData, wholeStorage } from "@/test/phone";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

const UNREADABLE = "Bloom can't open your logs";
const UNSAVED = /isn't saved yet/;
const version1 = (data) => JSON.stringify({ version: 1, data });

test("nothing is shown until storage has been read", async () => {
  const finishReading = holdNextCall(AsyncStorage.multiGet);
  await launch();
  expect(screen.queryAllByText(/./)).toEqual([]);
  await finishReading();
  expect(heading("Hi, I'm Bloom!")).toBeOnTheScreen();
});

test("the splash screen stays until storage has been read", async () => {
  const finishReading = holdNextCall(AsyncStorage.multiGet);
  await launch();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await finishReading();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
  ["cut-off JSON", "logs", '{"version":1,"data":[{"da', UNREADABLE],
  ["no version", "logs", "[]", UNREADABLE],
  [
    "an impossible date",
    "logs",
    version1([{ ...flows("M")[0], date: "2027-02-30" }]),
    UNREADABLE,
  ],
  [
    "an unknown field",
    "logs",
    version1([{ ...flows("M")[0], note: "hi" }]),
    UNREADABLE,
  ],
  ["broken settings", "settings", version1({}), UNREADABLE],
  [
    "a newer version",
    "logs",
    '{"version":2,"data":{}}',
    "Petalhop needs an update",
  ],
])(
  "with %s the app stays shut, and storage untouched",
  async (_, kind, json, title) => {
    await AsyncStorage.setItem(`petalhop.${kind}`, json);
    await launch();
    await awayFor(0);
    await tap("Try again");
    expect(heading(title)).toBeOnTheScreen();
    expect(await wholeStorage()).toEqual({ [`petalhop.${kind}`]: json });
  },
);

test("after a failed read, Try again opens her logs", async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("busy"));
  await openApp("/", { logs: flows("M") });
  await tap("Try again");
  expect(radio("Medium")).toBeChecked();
});

test("logs that vanish after a failed read are not taken for no logs", async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error("busy"));
  await openApp("/", { logs: flows("M") });
  await AsyncStorage.removeItem("petalhop.logs");
  await tap("Try again");
  expect(heading(UNREADABLE)).toBeOnTheScreen();
});

test("unreadable data can be erased, once she confirms", async () => {
  await AsyncStorage.setItem("petalhop.logs", "{");
  await launch();
  await tap("Erase all data");
  await tap("Yes, erase everything");
  expect(heading("Hi, I'm Bloom!")).toBeOnTheScreen();
});

describe("when a save fails", () => {
  beforeEach(async () => {
    await openApp("/day/2027-01-03");
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("full"));
    await choose("Light");
  });

  test("it is shown", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(UNSAVED);
  });

  test("Try again saves it", async () => {
    await tap("Try again");
    expect(text(UNSAVED)).toBeNull();
    expect(await storedData("logs")).toMatchObject([{ flow: "light" }]);
  });

  test("the next tap saves it too", async () => {
    await choose("Calm");
    expect(await storedData("logs")).toMatchObject([
      { flow: "light", mood: "calm" },
    ]);
  });
});

test("with quick taps during a slow write, the last tap is stored", async () => {
  await openApp("/");
  const finishWriting = holdNextCall(AsyncStorage.multiSet);
  await choose("Light");
  await choose("Medium");
  await choose("Heavy");
  await finishWriting();
  await restart();
  expect(radio("Heavy")).toBeChecked();
});
